import { createBox, getBoxUnion, type Box, type Vector3 } from '../../geometry/box';
import type { Task } from '../../scheduler';
import { AIR_PALETTE_INDEX, CHUNK_SIZE, getCellIndex, World, type Chunk } from '../../simulator';

/** The positions at which two worlds differ. */
export interface WorldDiff {
  blockCount: number;
  bounds: Box;
  readonly firstPosition: Vector3;
  /** The bounds of those positions, by the block that the second world has there. */
  readonly boundsById: Map<string, Box>;
}

/** Returns undefined when the worlds are equal. */
export function* diffWorlds(oldWorld: World, newWorld: World): Task<WorldDiff | undefined> {
  // Equal blocks get equal indexes in a palette that both worlds share.
  const paletteWorld = new World();
  const oldIndexes = oldWorld.palette.map((block) => paletteWorld.addToPalette(block));
  const newIndexes = newWorld.palette.map((block) => paletteWorld.addToPalette(block));

  let diff: WorldDiff | undefined;
  const recordPosition = (position: Vector3): void => {
    const bounds = createBox(position, position);
    diff ??= { blockCount: 0, bounds, firstPosition: position, boundsById: new Map() };
    diff.blockCount++;
    diff.bounds = getBoxUnion(diff.bounds, bounds);
    const { id } = newWorld.getBlock(position);
    diff.boundsById.set(id, getBoxUnion(diff.boundsById.get(id) ?? bounds, bounds));
  };

  for (const { chunkX, chunkY, chunkZ } of listChunksOfEither(oldWorld, newWorld)) {
    const oldChunk = oldWorld.getChunk(chunkX, chunkY, chunkZ);
    const newChunk = newWorld.getChunk(chunkX, chunkY, chunkZ);
    for (let rowIndex = 0; rowIndex < CHUNK_SIZE * CHUNK_SIZE; rowIndex++) {
      if (!oldChunk?.rowMasks[rowIndex] && !newChunk?.rowMasks[rowIndex]) continue;
      const y = chunkY * CHUNK_SIZE + Math.floor(rowIndex / CHUNK_SIZE);
      const z = chunkZ * CHUNK_SIZE + (rowIndex % CHUNK_SIZE);
      for (let x = chunkX * CHUNK_SIZE; x < (chunkX + 1) * CHUNK_SIZE; x++) {
        const cellIndex = getCellIndex(x, y, z);
        const oldIndex = oldIndexes[oldChunk?.paletteIndexes[cellIndex] ?? AIR_PALETTE_INDEX];
        const newIndex = newIndexes[newChunk?.paletteIndexes[cellIndex] ?? AIR_PALETTE_INDEX];
        if (oldIndex !== newIndex) recordPosition({ x, y, z });
      }
      yield;
    }
  }
  return diff;
}

function listChunksOfEither(first: World, second: World): Chunk[] {
  const isOnlyInSecond = ({ chunkX, chunkY, chunkZ }: Chunk): boolean =>
    !first.getChunk(chunkX, chunkY, chunkZ);
  return [...first.getChunks(), ...second.getChunks().filter(isOnlyInSecond)];
}
