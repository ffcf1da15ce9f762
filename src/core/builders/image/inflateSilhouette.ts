import { scaleProgress, type Task } from '../../scheduler';
import { MAX_BLOCK_COUNT } from '../../simulator/previewLimits';
import type { Mosaic } from './createMosaic';

/**
 * Gives a silhouette depth, so that wide parts become thick and narrow parts stay thin. Returns a radius for each
 * cell: 0 is empty, and r is a column of 2r − 1 blocks through the picture plane. The depth is reduced where the
 * statue would exceed the preview's MAX_BLOCK_COUNT.
 */
export function* inflateSilhouette(mosaic: Mosaic, depthPercent: number): Task<Uint8Array> {
  const { width, height, cells } = mosaic;
  const squaredDepths = yield* scaleProgress(solvePoissonEquation(mosaic), 0, 0.9);

  const depths = new Float32Array(cells.length);
  let totalDepth = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const depth = Math.sqrt(Math.max(0, squaredDepths[getPaddedIndex(width, x, y)]!));
      depths[y * width + x] = depth;
      totalDepth += depth;
    }
    yield;
  }

  // Rounding adds less than one block to each column.
  const scale = Math.min(depthPercent / 100, (MAX_BLOCK_COUNT - cells.length) / (2 * totalDepth));
  const radii = new Uint8Array(cells.length);
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    if (cells[cellIndex] !== 0) radii[cellIndex] = Math.max(1, Math.round(depths[cellIndex]! * scale));
    if (cellIndex % width === 0) yield;
  }
  return radii;
}

/**
 * Solves ∇²u = −4 inside the silhouette, with u = 0 outside, by successive over-relaxation. For a circle of radius
 * R this gives u = R² − r², so √u is a sphere. The result has one cell of padding on every side.
 */
function* solvePoissonEquation(mosaic: Mosaic): Task<Float32Array> {
  const { width, height } = mosaic;
  const values = new Float32Array((width + 2) * (height + 2));
  // With the optimal relaxation factor, a grid of n cells across converges in about n sweeps.
  const sweepCount = Math.min(width, height) + 1;
  const relaxationFactor = 2 / (1 + Math.sin(Math.PI / sweepCount));

  for (let sweepIndex = 0; sweepIndex < sweepCount; sweepIndex++) {
    for (let y = 0; y < height; y++) relaxRow(values, mosaic, y, relaxationFactor);
    yield sweepIndex / sweepCount;
  }
  return values;
}

function relaxRow(values: Float32Array, { width, cells }: Mosaic, y: number, relaxationFactor: number): void {
  const stride = width + 2;
  const endCellIndex = (y + 1) * width;
  let index = getPaddedIndex(width, 0, y);
  // Without a JIT each read of a float allocates, so the values of this row are read once and carried along.
  let left = 0;
  let center = values[index]!;
  for (let cellIndex = y * width; cellIndex < endCellIndex; cellIndex++, index++) {
    const right = values[index + 1]!;
    if (cells[cellIndex] !== 0) {
      const neighborSum = left + right + values[index - stride]! + values[index + stride]!;
      center += relaxationFactor * (neighborSum / 4 + 1 - center);
      values[index] = center;
    }
    left = center;
    center = right;
  }
}

function getPaddedIndex(width: number, x: number, y: number): number {
  return (y + 1) * (width + 2) + x + 1;
}
