import type { RgbaImage } from '../../art/image';
import type { PixelRectangle } from '../../geometry/pixelGeometry';
import type { Task } from '../../scheduler';
import { isPixelOpaque } from './pixelOpacity';

export function* findOpaqueBounds(image: RgbaImage): Task<PixelRectangle | undefined> {
  const { width, height } = image;
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!isPixelOpaque(image, y * width + x)) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
    yield;
  }
  return right < 0 ? undefined : { left, top, width: right - left + 1, height: bottom - top + 1 };
}
