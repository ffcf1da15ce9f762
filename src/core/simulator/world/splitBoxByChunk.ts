import type { Box } from '../../geometry/box';

/** Splits `box` into the parts that lie in one chunk each, lowest first. */
export function splitBoxByChunk({ min, max }: Box): Box[] {
  const parts: Box[] = [];
  // `coordinate | 15` is the last coordinate of the chunk that contains `coordinate`.
  for (let y = min.y; y <= max.y; y = (y | 15) + 1) {
    for (let z = min.z; z <= max.z; z = (z | 15) + 1) {
      for (let x = min.x; x <= max.x; x = (x | 15) + 1) {
        parts.push({
          min: { x, y, z },
          max: { x: Math.min(x | 15, max.x), y: Math.min(y | 15, max.y), z: Math.min(z | 15, max.z) },
        });
      }
    }
  }
  return parts;
}
