import type { ReactNode } from 'react';
import type { CropSource } from './CroppedPhoto';
import { ImageSizeFields } from './ImageSizeFields';
import { PhotoCard } from './PhotoCard';
import { ShapeFields } from './ShapeFields';
import { useSubject } from './useSubject';

export function PictureFields({
  initialSource,
}: {
  readonly initialSource: CropSource | undefined;
}): ReactNode {
  const subject = useSubject();
  return (
    <>
      <PhotoCard subject={subject} initialSource={initialSource} />
      <ShapeFields />
      <ImageSizeFields subject={subject} />
    </>
  );
}
