import type { Box } from '../../geometry/box';

export const CHUNK_SIZE = 16;
export const AIR_PALETTE_INDEX = 0;

const ROW_COUNT = CHUNK_SIZE * CHUNK_SIZE;
const CELL_COUNT = ROW_COUNT * CHUNK_SIZE;

/** A cube of 16×16×16 blocks whose minimum corner is at 16 times its chunk coordinates. */
export class Chunk {
  /** Indexes into `World.palette`, addressed by `getCellIndex`: x varies fastest, then z, then y. */
  readonly paletteIndexes = new Uint16Array(CELL_COUNT);
  /** For each cell, the index of the simulation step that last wrote it. */
  readonly stepIndexes = new Int32Array(CELL_COUNT);
  /** One mask per row along x, addressed by `(y << 4) | z`. Bit x is set when that cell is not air. */
  readonly rowMasks = new Uint16Array(ROW_COUNT);
  /** The number of cells that are not air. */
  blockCount = 0;

  constructor(
    readonly chunkX: number,
    readonly chunkY: number,
    readonly chunkZ: number,
  ) {}

  /** Returns the change in `blockCount`. */
  writeCell(cellIndex: number, paletteIndex: number, stepIndex: number): number {
    const wasAir = this.paletteIndexes[cellIndex] === AIR_PALETTE_INDEX;
    this.paletteIndexes[cellIndex] = paletteIndex;
    this.stepIndexes[cellIndex] = stepIndex;
    if (wasAir === (paletteIndex === AIR_PALETTE_INDEX)) return 0;

    const countChange = wasAir ? 1 : -1;
    this.rowMasks[cellIndex >> 4]! ^= 1 << (cellIndex & 15);
    this.blockCount += countChange;
    return countChange;
  }

  /** Writes `length` cells of one row from `cellIndex` on. Returns the change in `blockCount`. */
  writeRow(cellIndex: number, length: number, paletteIndex: number, stepIndex: number): number {
    this.paletteIndexes.fill(paletteIndex, cellIndex, cellIndex + length);
    this.stepIndexes.fill(stepIndex, cellIndex, cellIndex + length);

    const rowIndex = cellIndex >> 4;
    const writtenMask = ((1 << length) - 1) << (cellIndex & 15);
    const oldMask = this.rowMasks[rowIndex]!;
    const newMask = paletteIndex === AIR_PALETTE_INDEX ? oldMask & ~writtenMask : oldMask | writtenMask;
    if (newMask === oldMask) return 0;

    const countChange = countSetBits(newMask) - countSetBits(oldMask);
    this.rowMasks[rowIndex] = newMask;
    this.blockCount += countChange;
    return countChange;
  }

  /** Returns the smallest box around the blocks, in world coordinates. Requires `blockCount > 0`. */
  getBounds(): Box {
    let xMask = 0;
    let yMask = 0;
    let zMask = 0;
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
      const rowMask = this.rowMasks[rowIndex]!;
      if (rowMask === 0) continue;
      xMask |= rowMask;
      yMask |= 1 << (rowIndex >> 4);
      zMask |= 1 << (rowIndex & 15);
    }
    const getCorner = (getBitIndex: (mask: number) => number): Box['min'] => ({
      x: this.chunkX * CHUNK_SIZE + getBitIndex(xMask),
      y: this.chunkY * CHUNK_SIZE + getBitIndex(yMask),
      z: this.chunkZ * CHUNK_SIZE + getBitIndex(zMask),
    });
    return { min: getCorner(getLowestBitIndex), max: getCorner(getHighestBitIndex) };
  }
}

/** Accepts world coordinates or coordinates within the chunk. */
export function getCellIndex(x: number, y: number, z: number): number {
  return ((y & 15) << 8) | ((z & 15) << 4) | (x & 15);
}

/** Population count of a 16-bit mask. */
function countSetBits(mask: number): number {
  const pairCounts = mask - ((mask >> 1) & 0x5555);
  const nibbleCounts = (pairCounts & 0x3333) + ((pairCounts >> 2) & 0x3333);
  const byteCounts = (nibbleCounts + (nibbleCounts >> 4)) & 0x0f0f;
  return (byteCounts + (byteCounts >> 8)) & 0x1f;
}

function getHighestBitIndex(mask: number): number {
  return 31 - Math.clz32(mask);
}

function getLowestBitIndex(mask: number): number {
  return getHighestBitIndex(mask & -mask);
}
