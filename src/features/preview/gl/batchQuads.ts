import type { Vector3 } from '../../../core/geometry/box';
import { subtractVectors } from '../../../core/geometry/vector';
import { QUAD_OFFSETS, QUAD_STRIDE, UNITS_PER_BLOCK } from '../../../core/mesh/sceneMesh';
import type { Task } from '../../../core/scheduler';

/** Quads in the layout of QUAD_OFFSETS, relative to `origin`. */
export interface QuadBatch {
  readonly origin: Vector3;
  readonly quads: Int16Array;
}

/** In blocks. Positions within a region fit in 16 bits. */
const REGION_SIZE = 256;

/**
 * Concatenates the chunks of each region, in the given order. Three.js spends JavaScript time on every
 * draw call, and a build can have thousands of chunks.
 */
export function* batchQuads(chunks: readonly QuadBatch[]): Task<QuadBatch[]> {
  const regions = new Map<string, { origin: Vector3; chunks: QuadBatch[] }>();
  for (const chunk of chunks) {
    if (chunk.quads.length === 0) continue;
    const origin = getRegionOrigin(chunk.origin);
    const key = `${origin.x},${origin.y},${origin.z}`;
    const region = regions.get(key) ?? { origin, chunks: [] };
    region.chunks.push(chunk);
    regions.set(key, region);
  }
  const batches: QuadBatch[] = [];
  for (const region of regions.values()) batches.push(yield* concatenateChunks(region.chunks, region.origin));
  return batches;
}

function getRegionOrigin({ x, y, z }: Vector3): Vector3 {
  const roundDown = (coordinate: number): number => Math.floor(coordinate / REGION_SIZE) * REGION_SIZE;
  return { x: roundDown(x), y: roundDown(y), z: roundDown(z) };
}

function* concatenateChunks(chunks: readonly QuadBatch[], origin: Vector3): Task<QuadBatch> {
  const quads = new Int16Array(chunks.reduce((length, chunk) => length + chunk.quads.length, 0));
  let startIndex = 0;
  for (const chunk of chunks) {
    const endIndex = startIndex + chunk.quads.length;
    quads.set(chunk.quads, startIndex);
    translateQuads(quads.subarray(startIndex, endIndex), subtractVectors(chunk.origin, origin));
    startIndex = endIndex;
    yield;
  }
  return { origin, quads };
}

function translateQuads(quads: Int16Array, { x, y, z }: Vector3): void {
  addToQuadField(quads, QUAD_OFFSETS.corner, x * UNITS_PER_BLOCK);
  addToQuadField(quads, QUAD_OFFSETS.corner + 1, y * UNITS_PER_BLOCK);
  addToQuadField(quads, QUAD_OFFSETS.corner + 2, z * UNITS_PER_BLOCK);
}

function addToQuadField(quads: Int16Array, fieldOffset: number, addend: number): void {
  if (addend === 0) return;
  // Without a JIT, a typed array's length is a getter call; under Metro, so is an imported constant.
  const { length } = quads;
  const stride = QUAD_STRIDE;
  for (let index = fieldOffset; index < length; index += stride) quads[index]! += addend;
}
