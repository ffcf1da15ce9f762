import { encode } from 'fast-png';
import { formatPngUri } from './formatPngUri';
import type { RgbaImage } from './image';

/** Returns a PNG data URI, for small images. It is not compressed, because deflating is slow without a JIT. */
export function encodeImageUri(image: RgbaImage): string {
  return formatPngUri(encode(image, { zlib: { level: 0 } }));
}
