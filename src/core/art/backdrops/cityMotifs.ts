import { createSeededRandom } from '../../random/seededRandom';
import type { Rectangle } from '../patterns/pattern';
import type { Motif, MotifCanvas } from './backdrop';
import type { Landform } from './landMotifs';

const WINDOW_SIZE = 1.5;
const WINDOW_SPACING = 3;
const LIT_WINDOW_SHARE = 0.4;

export function defineTowers(skyline: Landform): Motif {
  return (canvas) =>
    planTowers(skyline, canvas).flatMap(([left, top, width, height]): Rectangle[] => [
      [left, top, width, height],
      [left + 2, top - 1.5, width - 4, 2],
      [left + width / 2, top - 7 * canvas.getRandom() ** 2, 0.6, 7],
    ]);
}

/** The lit windows of the towers that `defineTowers` draws for the same skyline. */
export function defineWindows(skyline: Landform): Motif {
  return (canvas) => {
    const windows: Rectangle[] = [];
    for (const [left, top, width] of planTowers(skyline, canvas)) {
      for (let y = top + WINDOW_SIZE; y < canvas.height; y += WINDOW_SPACING) {
        for (let offsetX = WINDOW_SIZE; offsetX < width; offsetX += WINDOW_SPACING) {
          if (canvas.getRandom() < LIT_WINDOW_SHARE)
            windows.push([left + offsetX, y, WINDOW_SIZE, WINDOW_SIZE]);
        }
      }
    }
    return windows;
  };
}

/** Has its own generator, so that both motifs get the same towers. */
function planTowers({ horizon, maxHeight }: Landform, canvas: MotifCanvas): Rectangle[] {
  const getRandom = createSeededRandom(maxHeight);
  const towers: Rectangle[] = [];
  let left = -WINDOW_SPACING;
  while (left < canvas.width) {
    const windowCount = 3 + Math.floor(getRandom() * 3);
    const width = windowCount * WINDOW_SPACING + WINDOW_SIZE;
    towers.push([left, horizon * canvas.height - maxHeight * getRandom(), width, canvas.height]);
    left += width + WINDOW_SIZE;
  }
  return towers;
}
