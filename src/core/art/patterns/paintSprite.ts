import { type Color, shadeColor, TRANSPARENT } from '../color';
import { TEXTURE_SIZE } from '../texture';
import type { Pattern } from './pattern';

/**
 * A pixel grid of at most 16 × 16, one row per line. `a` to `d` select a palette color, `A` to `D` its darker
 * shade, `+` and `-` a highlight and a deep shadow of the first color, and `.` is transparent.
 */
export type Sprite = string;

const PALETTE_SYMBOLS = 'abcd';

/** Draws `sprite` centered horizontally. */
export function paintSprite(
  sprite: Sprite,
  palette: readonly Color[],
  alignment: 'center' | 'bottom' = 'center',
): Pattern {
  let rows: string[] | undefined;
  return (x, y) => {
    rows ??= sprite.trim().split(/\s+/);
    const spareRowCount = TEXTURE_SIZE - rows.length;
    const row = rows[y - (alignment === 'bottom' ? spareRowCount : spareRowCount >> 1)];
    return getSymbolColor(row?.[x - ((TEXTURE_SIZE - row.length) >> 1)] ?? '.', palette);
  };
}

function getSymbolColor(symbol: string, palette: readonly Color[]): Color {
  if (symbol === '.') return TRANSPARENT;
  if (symbol === '+') return shadeColor(getSymbolColor('a', palette), 0.35);
  if (symbol === '-') return shadeColor(getSymbolColor('a', palette), -0.36);
  const lowerCaseSymbol = symbol.toLowerCase();
  const color = palette[PALETTE_SYMBOLS.indexOf(lowerCaseSymbol)];
  if (color === undefined) {
    throw new RangeError(`palette has ${palette.length} colors, none for sprite symbol "${symbol}"`);
  }
  return symbol === lowerCaseSymbol ? color : shadeColor(color, -0.2);
}
