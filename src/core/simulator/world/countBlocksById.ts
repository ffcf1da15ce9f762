import { AIR_PALETTE_INDEX } from './Chunk';
import type { World } from './World';

/** Counts the blocks of each identifier. Air is left out. */
export function countBlocksById(world: World): Map<string, number> {
  const countByPaletteIndex = new Uint32Array(world.palette.length);
  for (const { paletteIndexes } of world.getChunks()) {
    for (let cellIndex = 0; cellIndex < paletteIndexes.length; cellIndex++) {
      countByPaletteIndex[paletteIndexes[cellIndex]!]!++;
    }
  }
  const countById = new Map<string, number>();
  world.palette.forEach(({ id }, paletteIndex) => {
    const count = countByPaletteIndex[paletteIndex] ?? 0;
    if (paletteIndex !== AIR_PALETTE_INDEX && count > 0) countById.set(id, (countById.get(id) ?? 0) + count);
  });
  return countById;
}
