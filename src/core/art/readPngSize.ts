import { hasPngSignature } from 'fast-png';
import type { PixelSize } from '../geometry/pixelGeometry';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Reads the size from a PNG's header. Returns undefined when `bytes` is not a PNG. */
export function readPngSize(bytes: Uint8Array): PixelSize | undefined {
  if (bytes.length < PNG_HEIGHT_OFFSET + 4 || !hasPngSignature(bytes)) return undefined;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return { width: view.getUint32(PNG_WIDTH_OFFSET), height: view.getUint32(PNG_HEIGHT_OFFSET) };
}
