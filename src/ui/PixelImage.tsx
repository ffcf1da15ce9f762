import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { encodeImageUri, type RgbaImage } from '../core/art';

export interface PixelImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** Memoize it: each new object is encoded during render. */
  readonly image: RgbaImage;
}

/** Shows a small decorative image that was drawn in code. */
export function PixelImage({ image, style, contentFit }: PixelImageProps): ReactNode {
  const uri = useMemo(() => encodeImageUri(image), [image]);
  return <Image source={uri} alt="" cachePolicy="memory" contentFit={contentFit} style={style} />;
}
