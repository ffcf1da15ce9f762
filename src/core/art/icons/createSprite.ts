import { shadeColor, type Color } from '../color';
import { EFFECT_PALETTE, ICON_PALETTE } from './iconPalette';

/** Rows of palette symbols, separated by whitespace. `.` is transparent. */
export type IconGrid = string;

/** Rows of cells, of which the undefined ones are transparent. */
export type CellColors = readonly (readonly (Color | undefined)[])[];

export const MAX_GRID_SIZE = 16;
export const OUTLINE_COLOR: Color = 0x2a2140;

const TRANSPARENT_SYMBOL = '.';
const HIGHLIGHT_AMOUNT = 0.24;

/** Colors `grid`, lights its edges from the top left, and adds an outline of one cell on every side. */
export function createSprite(grid: IconGrid): CellColors {
  const rows = splitGrid(grid);
  const width = rows[0]?.length ?? 0;

  function getSymbol(x: number, y: number): string {
    return rows[y]?.[x] ?? TRANSPARENT_SYMBOL;
  }

  function findSolidSymbol(x: number, y: number): string | undefined {
    const symbol = getSymbol(x, y);
    return symbol === TRANSPARENT_SYMBOL || EFFECT_PALETTE.has(symbol) ? undefined : symbol;
  }

  function getCellColor(x: number, y: number): Color | undefined {
    const symbol = findSolidSymbol(x, y);
    const above = findSolidSymbol(x, y - 1);
    const below = findSolidSymbol(x, y + 1);
    const left = findSolidSymbol(x - 1, y);
    const right = findSolidSymbol(x + 1, y);
    if (!symbol) return above || below || left || right ? OUTLINE_COLOR : EFFECT_PALETTE.get(getSymbol(x, y));
    if (!above) return shadeColor(getSymbolColor(symbol), HIGHLIGHT_AMOUNT);
    const isInShadow = !below || (left && !right);
    return getSymbolColor(isInShadow ? symbol.toUpperCase() : symbol);
  }

  return Array.from({ length: rows.length + 2 }, (_, y) =>
    Array.from({ length: width + 2 }, (_, x) => getCellColor(x - 1, y - 1)),
  );
}

export function splitGrid(grid: IconGrid): string[] {
  return grid.trim().split(/\s+/);
}

function getSymbolColor(symbol: string): Color {
  const color = ICON_PALETTE.get(symbol);
  if (color === undefined) throw new RangeError(`symbol must be in ICON_PALETTE, got "${symbol}"`);
  return color;
}
