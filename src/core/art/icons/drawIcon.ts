import type { PixelSize } from '../../geometry/pixelGeometry';
import { createColor, getChannels, type Color } from '../color';
import type { IconGrid } from './createSprite';
import type { Drawing, Layer } from './drawing';
import { createDiscLayer, createSpriteLayers, type Placement } from './layers';

/** The height of an icon: the largest sprite, and a margin that keeps it clear of rounded corners. */
const ICON_CELL_COUNT = 23;
/** The width of a cover, in cells of its middle icon and in cells of its side icons. */
const COVER_CELL_COUNTS = { middle: 48, side: 78 };
/** From the center of a cover to that of a side icon, as a fraction of the width. */
const SIDE_ICON_OFFSET = 0.33;

/** The discs behind a sprite: a radius in cells, and what is added to each channel of the background. */
const GLOW_DISCS = [
  { radius: 17, brightness: 9 },
  { radius: 10, brightness: 22 },
];

/** Draws one icon in the middle of its background. */
export function drawIcon(grid: IconGrid, backgroundColor: Color, size: PixelSize): Drawing {
  const placement = createPlacement(size, size.height / ICON_CELL_COUNT);
  const layers = [
    ...createBackgroundLayers(backgroundColor, size, placement),
    ...createSpriteLayers(grid, backgroundColor, placement),
  ];
  return { ...size, layers };
}

/** Draws an icon pack's cover: the first of `grids` large, between the next two. */
export function drawCover(grids: readonly IconGrid[], backgroundColor: Color, size: PixelSize): Drawing {
  const middle = createPlacement(size, size.width / COVER_CELL_COUNTS.middle);
  const sides = [-1, 1].map((direction) => ({
    ...createPlacement(size, size.width / COVER_CELL_COUNTS.side),
    centerX: middle.centerX + direction * SIDE_ICON_OFFSET * size.width,
  }));
  const spriteLayers = [middle, ...sides].flatMap((placement, index) => {
    const grid = grids[index];
    return grid === undefined ? [] : createSpriteLayers(grid, backgroundColor, placement);
  });
  return { ...size, layers: [...createBackgroundLayers(backgroundColor, size, middle), ...spriteLayers] };
}

/** Rounds `cellSize` to whole pixels, which keeps edges sharp and leaves no seam between two colors. */
function createPlacement({ width, height }: PixelSize, cellSize: number): Placement {
  return { centerX: width / 2, centerY: height / 2, cellSize: Math.max(1, Math.round(cellSize)) };
}

function createBackgroundLayers(color: Color, size: PixelSize, glowPlacement: Placement): Layer[] {
  const glowLayers = GLOW_DISCS.map(({ radius, brightness }) =>
    createDiscLayer(radius, brightenColor(color, brightness), glowPlacement),
  );
  return [{ color, rectangles: [{ x: 0, y: 0, ...size }] }, ...glowLayers];
}

/** Unlike a mix with white, this keeps a dark color saturated. */
function brightenColor(color: Color, brightness: number): Color {
  const [red, green, blue] = getChannels(color);
  const brightenChannel = (channel: number): number => Math.min(255, channel + brightness);
  return createColor(brightenChannel(red), brightenChannel(green), brightenChannel(blue));
}
