import type { Vector3 } from '../../../core/geometry/box';
import { addScaledVector, getDotProduct } from '../../../core/geometry/vector';
import { sortTranslucentQuads, type ChunkMesh } from '../../../core/mesh';
import type { Task } from '../../../core/scheduler';
import { CHUNK_SIZE } from '../../../core/simulator';
import { batchQuads, type QuadBatch } from './batchQuads';

/** Batches the translucent quads from back to front, for every view in `octant`. */
export function* batchTranslucentQuads(chunks: readonly ChunkMesh[], octant: Vector3): Task<QuadBatch[]> {
  const compareDepths = (first: { origin: Vector3 }, second: { origin: Vector3 }): number =>
    getDotProduct(second.origin, octant) - getDotProduct(first.origin, octant);
  const translucentChunks = chunks.filter((chunk) => chunk.translucentQuads.length > 0);
  const sortedChunks: QuadBatch[] = [];
  for (const chunk of translucentChunks.sort(compareDepths)) {
    const viewpoint = addScaledVector(chunk.origin, octant, -CHUNK_SIZE);
    const quads = chunk.needsSorting ? sortTranslucentQuads(chunk, viewpoint) : chunk.translucentQuads;
    sortedChunks.push({ origin: chunk.origin, quads });
    yield;
  }
  return (yield* batchQuads(sortedChunks)).sort(compareDepths);
}

/** Returns the signs of a view direction. On a grid, they alone decide the order of an orthographic view. */
export function getViewOctant({ x, y, z }: Vector3): Vector3 {
  return { x: x < 0 ? -1 : 1, y: y < 0 ? -1 : 1, z: z < 0 ? -1 : 1 };
}
