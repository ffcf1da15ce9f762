import { createImage, getMeanColor, setPixel, type RgbaImage } from './image';
import type { Task } from '../scheduler';
import type { PixelSize } from '../geometry/pixelGeometry';

interface SourceSpan {
  readonly start: number;
  readonly length: number;
}

/** Averages pixels when it shrinks, and repeats them when it enlarges, which keeps pixel art sharp. */
export function* resizeImage(source: RgbaImage, { width, height }: PixelSize): Task<RgbaImage> {
  const image = createImage(width, height);
  const columns = listSourceSpans(source.width, width);
  for (const [y, row] of listSourceSpans(source.height, height).entries()) {
    columns.forEach((column, x) => {
      setPixel(image, x, y, getMeanColor(source, column.start, row.start, column.length, row.length));
    });
    yield y / height;
  }
  return image;
}

function listSourceSpans(sourceLength: number, targetLength: number): SourceSpan[] {
  const scale = sourceLength / targetLength;
  return Array.from({ length: targetLength }, (_, index) => {
    if (scale < 1) return { start: Math.floor((index + 0.5) * scale), length: 1 };
    const start = Math.round(index * scale);
    return { start, length: Math.round((index + 1) * scale) - start };
  });
}
