import type { PixelRectangle } from '../../geometry/pixelGeometry';

/** Greedily partitions the non-zero cells of a grid into rectangles that each hold one key. */
export function* findUniformRectangles(keys: Uint32Array, gridWidth: number): Generator<PixelRectangle> {
  const pendingKeys = keys.slice();
  for (let startIndex = 0; startIndex < pendingKeys.length; startIndex++) {
    const key = pendingKeys[startIndex]!;
    if (key === 0) continue;

    const left = startIndex % gridWidth;
    const width = getRunLength(pendingKeys, startIndex, key, gridWidth - left);
    let height = 0;
    for (let index = startIndex; getRunLength(pendingKeys, index, key, width) === width; index += gridWidth) {
      pendingKeys.fill(0, index, index + width);
      height++;
    }
    yield { left, top: Math.floor(startIndex / gridWidth), width, height };
  }
}

function getRunLength(keys: Uint32Array, startIndex: number, key: number, maxLength: number): number {
  let length = 0;
  while (length < maxLength && keys[startIndex + length] === key) length++;
  return length;
}
