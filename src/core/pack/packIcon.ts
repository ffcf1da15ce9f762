import { hasPngSignature } from 'fast-png';
import { encodePng } from '../art/encodePng';
import { encodeDrawing } from '../art/icons/encodeDrawing';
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

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Reads the size from a PNG's header. Returns undefined when `bytes` is not a PNG. */
export function readPngSize(bytes: Uint8Array): { width: number; height: number } | undefined {
  if (bytes.length < PNG_HEIGHT_OFFSET + 4 || !hasPngSignature(bytes)) return undefined;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return { width: view.getUint32(PNG_WIDTH_OFFSET), height: view.getUint32(PNG_HEIGHT_OFFSET) };
}

/** A slash and a caret on a bevelled block. Each digit is an index into DEFAULT_ICON_PALETTE. */
const DEFAULT_ICON_ROWS = [
  '0000000000000001',
  '0111111111111112',
  '0113333333333112',
  '0134444444444312',
  '0134444455444312',
  '0134444455444312',
  '0134444554444312',
  '0134444554444312',
  '0134445544444312',
  '0134445544444312',
  '0134455444444312',
  '0134455440004312',
  '0134444444444312',
  '0113333333333112',
  '0111111111111112',
  '1222222222222222',
];
const DEFAULT_ICON_PALETTE = [0x8ce8a4, 0x48be6c, 0x238646, 0x17542e, 0x102a1b, 0xf0faf2];

export function createDefaultPackIcon(): Uint8Array {
  const cellSize = PACK_ICON_SIZE / DEFAULT_ICON_ROWS.length;
  const cells = DEFAULT_ICON_ROWS.flatMap((row, y) =>
    [...row].map((digit, x) => ({
      digit,
      x: x * cellSize,
      y: y * cellSize,
      width: cellSize,
      height: cellSize,
    })),
  );
  const layers = DEFAULT_ICON_PALETTE.map((color, paletteIndex) => ({
    color,
    rectangles: cells.filter(({ digit }) => Number(digit) === paletteIndex),
  }));
  return encodeDrawing({ width: PACK_ICON_SIZE, height: PACK_ICON_SIZE, layers });
}
