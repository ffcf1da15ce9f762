import { encodeDrawing } from '../art/icons/encodeDrawing';
import { PACK_ICON_SIZE } from './packIcon';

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
