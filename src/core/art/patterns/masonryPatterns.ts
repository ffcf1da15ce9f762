import { type Color, mixColors, setOpacity, shadeColor, TRANSPARENT, WHITE } from '../color';
import { TEXTURE_SIZE } from '../texture';
import { getNoise, getSmoothNoise, quantizeNoise } from './noise';
import { addBevel, getEdgeDistance, type Pattern } from './pattern';
import { paintGrain, paintStone } from './terrainPatterns';

interface BrickLayout {
  readonly width: number;
  readonly height: number;
  /** The horizontal shift of every second course. */
  readonly offset: number;
}

export const LARGE_BRICKS: BrickLayout = { width: 16, height: 8, offset: 8 };
export const SMALL_BRICKS: BrickLayout = { width: 8, height: 4, offset: 4 };
export const LARGE_TILES: BrickLayout = { width: 8, height: 8, offset: 0 };
export const SMALL_TILES: BrickLayout = { width: 4, height: 4, offset: 2 };

export function paintBricks(
  color: Color,
  layout: BrickLayout,
  mortarColor = shadeColor(color, -0.34),
): Pattern {
  const surface = paintStone(color, 0.06);
  const mortar = paintGrain(mortarColor, 0.04);
  return (x, y) => {
    const course = Math.floor(y / layout.height);
    const shiftedX = (x + (course % 2) * layout.offset) % TEXTURE_SIZE;
    const column = shiftedX % layout.width;
    const row = y % layout.height;
    if (column === layout.width - 1 || row === layout.height - 1) return mortar(x, y);
    const brickShade = quantizeNoise(getNoise(Math.floor(shiftedX / layout.width), course, 20)) * 0.07;
    return shadeColor(surface(x, y), brickShade + (row === 0 || column === 0 ? 0.1 : 0));
  };
}

export function paintPolished(color: Color, contrast = 0.05): Pattern {
  return addBevel(paintStone(color, contrast), 0.16);
}

export function paintChiseled(color: Color): Pattern {
  return addBevel(addBevel(paintPolished(color), -0.24, [2, 2, 12, 12]), 0.24, [5, 5, 6, 6]);
}

/** Vertical flutes. */
export function paintPillar(color: Color, depth = 0.14): Pattern {
  const grain = paintGrain(color, 0.03);
  const fluteShades = [depth * 0.7, 0, 0, -depth];
  return (x, y) => shadeColor(grain(x, y), fluteShades[x % 4]!);
}

/** A beveled plate with a diagonal sheen. */
export function paintMetal(color: Color): Pattern {
  const sheenDiagonals = new Set([7, 8, 9, 12, 21]);
  const plate: Pattern = (x, y) => shadeColor(color, sheenDiagonals.has(x + y) ? 0.32 : (12 - x - y) * 0.007);
  return addBevel(addBevel(plate, 0.28), -0.1, [2, 2, 12, 12]);
}

/** Quarter circles, which join into rings and waves as neighboring blocks repeat them. */
export function paintGlaze(color: Color, accentColor: Color): Pattern {
  const bands = [accentColor, shadeColor(color, 0.7), color, color, shadeColor(color, -0.3), color];
  return (x, y) => {
    const radius = Math.min(Math.hypot(x + 0.5, y + 0.5), Math.hypot(15.5 - x, 15.5 - y));
    return bands[Math.floor(radius / 2) % bands.length]!;
  };
}

export function paintGlass(color: Color, opacity: number): Pattern {
  const frameColor = setOpacity(mixColors(color, WHITE, 0.3), 0.85);
  const glintColor = setOpacity(mixColors(color, WHITE, 0.7), 0.72);
  return (x, y) => {
    if (getEdgeDistance(x, y) === 0) return frameColor;
    const isGlint = getEdgeDistance(x, y) >= 2 && (x + y === 6 || x + y === 9 || x + y === 24);
    return isGlint ? glintColor : setOpacity(color, opacity);
  };
}

export function paintGrate(color: Color): Pattern {
  const metal = paintPolished(color, 0.1);
  const isOpening = (coordinate: number): boolean => coordinate % 4 === 1 || coordinate % 4 === 2;
  return (x, y) => (isOpening(x) && isOpening(y) ? TRANSPARENT : metal(x, y));
}

export function paintBars(color: Color): Pattern {
  return (x, y) => {
    if (x % 4 === 3) return shadeColor(color, 0.2);
    if (x % 4 === 0) return shadeColor(color, -0.2);
    return y === 2 || y === 13 ? color : TRANSPARENT;
  };
}

export function addCracks(base: Pattern): Pattern {
  return (x, y) => shadeColor(base(x, y), Math.abs(getSmoothNoise(x, y, 4, 8, 21) - 0.5) < 0.035 ? -0.42 : 0);
}
