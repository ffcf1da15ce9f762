import type { Block } from '../../catalog/block';
import type { Vector3 } from '../../geometry/box';
import { addVectors } from '../../geometry/vector';
import type { Task } from '../../scheduler';
import type { FillOperation } from '../Blueprint';

/** A box of blocks, one byte each. */
export interface VoxelGrid {
  /** The position of the first cell, relative to the player. */
  readonly origin: Vector3;
  readonly size: Vector3;
  /** Indexed by `getVoxelIndex`. 0 leaves the world unchanged, and n places `palette[n - 1]`. */
  readonly cells: Uint8Array;
  readonly palette: readonly Block[];
}

const EMPTY_CELL = 0;
const BLOCKED = -1;
const GROWTH_AXES = ['x', 'z', 'y'] as const;
/** A fill stops growing after this many consecutive slices without a cell of its own block. */
const MAX_GAP = 8;
const CELLS_PER_STEP = 16_384;
/** The fixed cost of one fill, in cells. */
const FILL_COST = 100;

export function getVoxelIndex(size: Vector3, x: number, y: number, z: number): number {
  return (y * size.z + z) * size.x + x;
}

/**
 * Covers the grid with few fills, which must run in order. The most frequent block goes first, and a fill may
 * cover cells that a later fill overwrites, so a background needs no cuts around the details on it.
 */
export function* mergeVoxels(grid: VoxelGrid): Task<FillOperation[]> {
  // A cell is cleared once it has its final block, after which no fill may cover it.
  const pendingGrid = { ...grid, cells: grid.cells.slice() };
  const counts = yield* countCellValues(grid.cells);
  const entries = grid.palette
    .map((block, index) => ({ block, value: index + 1 }))
    .sort((first, second) => counts[second.value]! - counts[first.value]!);

  const fills: FillOperation[] = [];
  let stepCost = 0;
  for (const [entryIndex, { block, value }] of entries.entries()) {
    let startIndex = pendingGrid.cells.indexOf(value);
    while (startIndex >= 0) {
      const extent = growFill(pendingGrid, startIndex, value);
      clearCells(pendingGrid, startIndex, extent, value);
      const min = addVectors(grid.origin, getVoxelPosition(grid.size, startIndex));
      const max = { x: min.x + extent.x - 1, y: min.y + extent.y - 1, z: min.z + extent.z - 1 };
      fills.push({ kind: 'fill', box: { min, max }, block });

      stepCost += FILL_COST + extent.x * extent.y * extent.z;
      if (stepCost >= CELLS_PER_STEP) {
        stepCost = 0;
        yield entryIndex / entries.length;
      }
      startIndex = pendingGrid.cells.indexOf(value, startIndex);
    }
  }
  return fills;
}

function* countCellValues(cells: Uint8Array): Task<Uint32Array> {
  const counts = new Uint32Array(256);
  for (let startIndex = 0; startIndex < cells.length; startIndex += CELLS_PER_STEP) {
    const endIndex = Math.min(cells.length, startIndex + CELLS_PER_STEP);
    for (let index = startIndex; index < endIndex; index++) counts[cells[index]!]!++;
    yield;
  }
  return counts;
}

/** Returns the size of a fill whose minimum corner is the cell at `startIndex`. */
function growFill(grid: VoxelGrid, startIndex: number, value: number): Vector3 {
  const { size } = grid;
  const start = getVoxelPosition(size, startIndex);
  const strides = { x: 1, y: size.x * size.z, z: size.x };
  const extent = { x: 1, y: 1, z: 1 };
  for (const axis of GROWTH_AXES) {
    const sliceExtent = { ...extent };
    const maxLength = size[axis] - start[axis];
    const stride = strides[axis];
    let length = 1;
    for (let offset = 1; offset < maxLength && offset - length < MAX_GAP; offset++) {
      const matchCount = countMatches(grid, startIndex + offset * stride, sliceExtent, value);
      if (matchCount === BLOCKED) break;
      if (matchCount > 0) length = offset + 1;
    }
    extent[axis] = length;
  }
  return extent;
}

/** Counts the cells of a box that hold `value`. Returns BLOCKED when the box has an empty cell. */
function countMatches(
  { cells, size }: VoxelGrid,
  startIndex: number,
  extent: Vector3,
  value: number,
): number {
  let matchCount = 0;
  for (let y = 0; y < extent.y; y++) {
    for (let z = 0; z < extent.z; z++) {
      const rowStart = startIndex + getVoxelIndex(size, 0, y, z);
      const rowEnd = rowStart + extent.x;
      for (let index = rowStart; index < rowEnd; index++) {
        if (cells[index] === value) matchCount++;
        else if (cells[index] === EMPTY_CELL) return BLOCKED;
      }
    }
  }
  return matchCount;
}

function clearCells({ cells, size }: VoxelGrid, startIndex: number, extent: Vector3, value: number): void {
  for (let y = 0; y < extent.y; y++) {
    for (let z = 0; z < extent.z; z++) {
      const rowStart = startIndex + getVoxelIndex(size, 0, y, z);
      const rowEnd = rowStart + extent.x;
      for (let index = rowStart; index < rowEnd; index++) {
        if (cells[index] === value) cells[index] = EMPTY_CELL;
      }
    }
  }
}

function getVoxelPosition(size: Vector3, index: number): Vector3 {
  const rowIndex = Math.floor(index / size.x);
  return { x: index % size.x, y: Math.floor(rowIndex / size.z), z: rowIndex % size.z };
}
