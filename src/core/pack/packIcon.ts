import { encode, hasPngSignature } from 'fast-png';

export const PACK_ICON_SIZE = 256;

export interface IconImage {
  readonly width: number;
  readonly height: number;
  /** RGBA, row by row from the top. */
  readonly pixels: Uint8Array | Uint8ClampedArray;
}

/**
 * Encodes `image` as a 256×256 PNG. Nearest-neighbour scaling keeps pixel art crisp, and an image
 * that is not square is centred on a transparent background.
 */
export function encodePackIcon({ width, height, pixels }: IconImage): Uint8Array {
  const sourceColors = new Uint32Array(new Uint8Array(pixels).buffer);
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
  }
  return encode({ width: PACK_ICON_SIZE, height: PACK_ICON_SIZE, data: new Uint8Array(colors.buffer) });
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
const DEFAULT_ICON_PALETTE = [
  [140, 232, 164, 255],
  [72, 190, 108, 255],
  [35, 134, 70, 255],
  [23, 84, 46, 255],
  [16, 42, 27, 255],
  [240, 250, 242, 255],
];

export function createDefaultPackIcon(): Uint8Array {
  const size = DEFAULT_ICON_ROWS.length;
  const pixels = [...DEFAULT_ICON_ROWS.join('')].flatMap(
    (digit) => DEFAULT_ICON_PALETTE[Number(digit)] ?? [],
  );
  return encodePackIcon({ width: size, height: size, pixels: Uint8Array.from(pixels) });
}
