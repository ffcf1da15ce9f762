import { shadeColor, type Color } from '../color';
import { createSprite, OUTLINE_COLOR, type IconGrid } from './createSprite';
import type { Layer, Rectangle } from './drawing';

/** Where a shape's center is, and how large its cells are. `cellSize` is a whole number of pixels. */
export interface Placement {
  readonly centerX: number;
  readonly centerY: number;
  readonly cellSize: number;
}

const SHADOW_AMOUNT = -0.1;

/** Returns a drop shadow, then one layer for each color of the sprite. */
export function createSpriteLayers(grid: IconGrid, backgroundColor: Color, placement: Placement): Layer[] {
  const { centerX, centerY, cellSize } = placement;
  const sprite = createSprite(grid);
  const top = Math.round(centerY - (sprite.length * cellSize) / 2);
  const rectanglesByColor = new Map<Color, Rectangle[]>();

  sprite.forEach((row, rowIndex) => {
    const left = Math.round(centerX - (row.length * cellSize) / 2);
    let runStart = 0;
    row.forEach((color, columnIndex) => {
      if (color !== row[columnIndex - 1]) runStart = columnIndex;
      if (color === undefined || color === row[columnIndex + 1]) return;
      const rectangles = rectanglesByColor.get(color) ?? [];
      rectanglesByColor.set(color, rectangles);
      rectangles.push({
        x: left + runStart * cellSize,
        y: top + rowIndex * cellSize,
        width: (columnIndex + 1 - runStart) * cellSize,
        height: cellSize,
      });
    });
  });

  const outline = rectanglesByColor.get(OUTLINE_COLOR) ?? [];
  const shadowLayer = {
    color: shadeColor(backgroundColor, SHADOW_AMOUNT),
    rectangles: outline.map((rectangle) => ({ ...rectangle, y: rectangle.y + cellSize })),
  };
  return [shadowLayer, ...[...rectanglesByColor].map(([color, rectangles]) => ({ color, rectangles }))];
}

/** A stepped circle. `radius` is in cells. */
export function createDiscLayer(radius: number, color: Color, placement: Placement): Layer {
  const { centerX, centerY, cellSize } = placement;
  const rectangles = Array.from({ length: 2 * radius }, (_, rowIndex) => {
    const halfWidth = Math.round(Math.sqrt(radius ** 2 - (rowIndex + 0.5 - radius) ** 2));
    return {
      x: Math.round(centerX) - halfWidth * cellSize,
      y: Math.round(centerY) + (rowIndex - radius) * cellSize,
      width: 2 * halfWidth * cellSize,
      height: cellSize,
    };
  });
  return { color, rectangles };
}
