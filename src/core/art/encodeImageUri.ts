import { base64 } from '@scure/base';
import { encode } from 'fast-png';
import type { RgbaImage } from './image';

/** Returns a PNG data URI, for small images. It is not compressed, because deflating is slow without a JIT. */
export function encodeImageUri(image: RgbaImage): string {
  return `data:image/png;base64,${base64.encode(encode(image, { zlib: { level: 0 } }))}`;
}
