import { createColor, getChannels, type Color } from '../color';
import type { IconGrid } from './createSprite';
import type { Drawing, Layer } from './drawing';
import { createDiscLayer, createSpriteLayers, type Placement } from './layers';

/** The largest sprite with its outline, and a margin that keeps it clear of rounded corners. */
const ICON_CELL_COUNT = 23;
const COVER_CELL_COUNT = 46;
/** Of a cover's side icons: their size against the middle one, and their distance from it against the width. */
const SIDE_ICON_SCALE = 0.62;
const SIDE_ICON_OFFSET = 0.34;

/** The discs behind a sprite: a radius in cells, and what each adds to the background's color channels. */
const INNER_GLOW = { radius: 10, brightness: 20 };
const OUTER_GLOW = { radius: 18, brightness: 10 };

/** Draws one icon on its background, in a square of `size` pixels. */
export function drawIcon(grid: IconGrid, backgroundColor: Color, size: number): Drawing {
  const placement = { centerX: size / 2, centerY: size / 2, cellSize: roundCellSize(size / ICON_CELL_COUNT) };
  const layers = [
    { color: backgroundColor, rectangles: [{ x: 0, y: 0, width: size, height: size }] },
    createGlowLayer(INNER_GLOW, backgroundColor, placement),
    ...createSpriteLayers(grid, backgroundColor, placement),
  ];
  return { width: size, height: size, layers };
}

/** Draws an icon pack's cover: one large icon between two small ones. `width` and `height` are in pixels. */
export function drawCover(
  [middleGrid, leftGrid, rightGrid]: readonly [IconGrid, IconGrid, IconGrid],
  backgroundColor: Color,
  width: number,
  height: number,
): Drawing {
  const middle = { centerX: width / 2, centerY: height / 2, cellSize: roundCellSize(width / COVER_CELL_COUNT) };
  const getSidePlacement = (direction: -1 | 1): Placement => ({
    centerX: middle.centerX + direction * SIDE_ICON_OFFSET * width,
    centerY: middle.centerY + 2 * middle.cellSize,
    cellSize: roundCellSize((SIDE_ICON_SCALE * width) / COVER_CELL_COUNT),
  });
  const layers = [
    { color: backgroundColor, rectangles: [{ x: 0, y: 0, width, height }] },
    createGlowLayer(OUTER_GLOW, backgroundColor, middle),
    createGlowLayer(INNER_GLOW, backgroundColor, middle),
    ...createSpriteLayers(leftGrid, backgroundColor, getSidePlacement(-1)),
    ...createSpriteLayers(rightGrid, backgroundColor, getSidePlacement(1)),
    ...createSpriteLayers(middleGrid, backgroundColor, middle),
  ];
  return { width, height, layers };
}

function createGlowLayer({ radius, brightness }: typeof INNER_GLOW, backgroundColor: Color, placement: Placement): Layer {
  const [red, green, blue] = getChannels(backgroundColor);
  const brightenChannel = (channel: number): number => Math.min(255, channel + brightness);
  const color = createColor(brightenChannel(red), brightenChannel(green), brightenChannel(blue));
  return createDiscLayer(radius, color, placement);
}

/** Cells of whole pixels stay sharp, and leave no seams between colors. */
function roundCellSize(cellSize: number): number {
  return Math.max(1, Math.round(cellSize));
}
