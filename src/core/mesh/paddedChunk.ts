import type { Vector3 } from '../geometry/box';
import { scaleVector } from '../geometry/vector';
import { AIR_PALETTE_INDEX, type Chunk, CHUNK_SIZE } from '../simulator/world/Chunk';
import { type World } from '../simulator/world/World';

// A padded chunk holds the palette indexes of a chunk and of the one-block shell around it, so that every
// neighbor of a cell is a fixed offset away.

const PADDED_SIZE = CHUNK_SIZE + 2;
const LAYER_CELL_COUNT = PADDED_SIZE * PADDED_SIZE;

export const PADDED_CELL_COUNT = LAYER_CELL_COUNT * PADDED_SIZE;

const FIRST_INNER_CELL = LAYER_CELL_COUNT + PADDED_SIZE + 1;

/** Returns the change in cell index for a step of `x`, `y` and `z` blocks. */
export function getCellOffset({ x, y, z }: Vector3): number {
  return y * LAYER_CELL_COUNT + z * PADDED_SIZE + x;
}

/** Returns a cell's position within its chunk. */
export function getCellPosition(cell: number): Vector3 {
  return {
    x: (cell % PADDED_SIZE) - 1,
    y: ((cell / LAYER_CELL_COUNT) | 0) - 1,
    z: (((cell / PADDED_SIZE) | 0) % PADDED_SIZE) - 1,
  };
}

/** Returns the cell at x = 0 of a row. `y` and `z` are in [-1, 16]. */
export function getRowStartCell(y: number, z: number): number {
  return FIRST_INNER_CELL + y * LAYER_CELL_COUNT + z * PADDED_SIZE;
}

/** Fills `cells` from `chunk` and its 26 neighbors. Blocks above `maxY` become air. */
export function loadPaddedChunk(cells: Uint16Array, world: World, chunk: Chunk, maxY: number): void {
  cells.fill(AIR_PALETTE_INDEX);
  for (let y = -1; y <= 1; y++) {
    for (let z = -1; z <= 1; z++) {
      for (let x = -1; x <= 1; x++) {
        const source = world.getChunk(chunk.chunkX + x, chunk.chunkY + y, chunk.chunkZ + z);
        if (source) copyOverlap(cells, source, scaleVector({ x, y, z }, CHUNK_SIZE), maxY);
      }
    }
  }
}

/** `shift` is the position of `source` relative to the central chunk, in blocks. */
function copyOverlap(cells: Uint16Array, source: Chunk, shift: Vector3, maxY: number): void {
  const { paletteIndexes, rowMasks } = source;
  const [firstX] = getOverlapRange(shift.x);
  const [firstY, lastY] = getOverlapRange(shift.y);
  const [firstZ, lastZ] = getOverlapRange(shift.z);
  const lastVisibleY = Math.min(lastY, maxY - source.chunkY * CHUNK_SIZE);
  for (let y = firstY; y <= lastVisibleY; y++) {
    for (let z = firstZ; z <= lastZ; z++) {
      const rowIndex = y * CHUNK_SIZE + z;
      if (rowMasks[rowIndex] === 0) continue;
      const sourceCell = rowIndex * CHUNK_SIZE + firstX;
      const cell = getRowStartCell(y + shift.y, z + shift.z) + firstX + shift.x;
      if (shift.x === 0) cells.set(paletteIndexes.subarray(sourceCell, sourceCell + CHUNK_SIZE), cell);
      else cells[cell] = paletteIndexes[sourceCell]!;
    }
  }
}

function getOverlapRange(shift: number): [first: number, last: number] {
  return [shift < 0 ? CHUNK_SIZE - 1 : 0, shift > 0 ? 0 : CHUNK_SIZE - 1];
}
