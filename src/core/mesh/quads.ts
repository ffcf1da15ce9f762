import type { Vector3 } from '../geometry/box';
import { type ChunkMesh, QUAD_OFFSETS, QUAD_STRIDE, UNITS_PER_BLOCK } from './sceneMesh';

export function createOpaqueChunk(origin: Vector3, opaqueQuads: Int16Array): ChunkMesh {
  return { origin, opaqueQuads, translucentQuads: new Int16Array(0), needsSorting: false };
}

export function countQuads({ opaqueQuads, translucentQuads }: ChunkMesh): number {
  return (opaqueQuads.length + translucentQuads.length) / QUAD_STRIDE;
}

/** Returns a view of each quad in `quads`. */
export function splitQuads(quads: Int16Array): Int16Array[] {
  return Array.from({ length: quads.length / QUAD_STRIDE }, (_, index) =>
    quads.subarray(index * QUAD_STRIDE, (index + 1) * QUAD_STRIDE),
  );
}

/** Returns a quad's corner or one of its edges, in blocks. */
export function getQuadVector(quad: Int16Array, field: 'corner' | 'edgeU' | 'edgeV'): Vector3 {
  const offset = QUAD_OFFSETS[field];
  return {
    x: quad[offset]! / UNITS_PER_BLOCK,
    y: quad[offset + 1]! / UNITS_PER_BLOCK,
    z: quad[offset + 2]! / UNITS_PER_BLOCK,
  };
}

/** Returns a quad's center relative to its chunk, in blocks. */
export function getQuadCenter(quad: Int16Array): Vector3 {
  const { corner, edgeU, edgeV } = QUAD_OFFSETS;
  const getCoordinate = (axis: number): number =>
    (quad[corner + axis]! + (quad[edgeU + axis]! + quad[edgeV + axis]!) / 2) / UNITS_PER_BLOCK;
  return { x: getCoordinate(0), y: getCoordinate(1), z: getCoordinate(2) };
}
