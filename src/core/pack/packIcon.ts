import { encodePng } from '../art/encodePng';
import type { RgbaImage } from '../art/image';
import type { Task } from '../scheduler';

export const PACK_ICON_SIZE = 256;

/**
 * Encodes `image` as a 256×256 PNG. Nearest-neighbour scaling keeps pixel art crisp, and an image
 * that is not square is centred on a transparent background.
 */
export function* encodePackIcon({ width, height, data }: RgbaImage): Task<Uint8Array> {
  const sourceColors = new Uint32Array(new Uint8Array(data).buffer);
  const colors = new Uint32Array(PACK_ICON_SIZE * PACK_ICON_SIZE);
  const sourceSize = Math.max(width, height);
  const scale = sourceSize / PACK_ICON_SIZE;
  for (let y = 0; y < PACK_ICON_SIZE; y++) {
    const sourceY = Math.floor((y + 0.5) * scale - (sourceSize - height) / 2);
    if (sourceY < 0 || sourceY >= height) continue;
    const sourceRow = sourceColors.subarray(sourceY * width, (sourceY + 1) * width);
    for (let x = 0; x < PACK_ICON_SIZE; x++) {
      colors[y * PACK_ICON_SIZE + x] =
        sourceRow[Math.floor((x + 0.5) * scale - (sourceSize - width) / 2)] ?? 0;
    }
    yield;
  }
  return yield* encodePng({
    width: PACK_ICON_SIZE,
    height: PACK_ICON_SIZE,
    data: new Uint8Array(colors.buffer),
  });
}
