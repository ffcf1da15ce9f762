import { useCallback } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { encodeImageUri } from '../../../core/art';
import { resizeImage } from '../../../core/art/resizeImage';
import type { EncodedPicture } from '../../../core/builders/image/encodedPicture';
import { extractSubject } from '../../../core/builders/image/extractSubject';
import type { ImageParameters } from '../../../core/builders/image/imageParameters';
import { scaleToFit, type PixelSize } from '../../../core/geometry/pixelGeometry';
import type { Task } from '../../../core/scheduler';
import { useTaskResult } from '../../../ui';

/** The part of the form's picture that becomes blocks. */
export type Subject =
  | { readonly kind: 'loading' }
  | { readonly kind: 'empty' }
  | { readonly kind: 'found'; readonly size: PixelSize; readonly thumbnailUri: string };

const THUMBNAIL_SIZE: PixelSize = { width: 128, height: 128 };

export function useSubject(): Subject {
  const { control } = useFormContext<ImageParameters>();
  // The form clones objects, so only primitive values keep their identity when another field changes.
  const [width, height, pixels, removesBackground] = useWatch({
    control,
    name: ['picture.width', 'picture.height', 'picture.pixels', 'removesBackground'],
  });
  const createTask = useCallback(
    () => findSubject({ width, height, pixels }, removesBackground),
    [width, height, pixels, removesBackground],
  );
  return useTaskResult(createTask).result ?? { kind: 'loading' };
}

function* findSubject(picture: EncodedPicture, removesBackground: boolean): Task<Subject> {
  const image = yield* extractSubject(picture, removesBackground);
  if (!image) return { kind: 'empty' };
  const size = { width: image.width, height: image.height };
  const thumbnail = yield* resizeImage(image, scaleToFit(size, THUMBNAIL_SIZE));
  return { kind: 'found', size, thumbnailUri: encodeImageUri(thumbnail) };
}
