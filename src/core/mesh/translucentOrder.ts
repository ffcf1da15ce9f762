import type { Vector3 } from '../geometry/box';
import { addVectors, type Axis, getManhattanDistance } from '../geometry/vector';
import { clampValue } from '../math/clampValue';
import { CHUNK_SIZE } from '../simulator/world/Chunk';
import { getQuadCenter, splitQuads } from './quads';
import { type ChunkMesh, QUAD_STRIDE } from './sceneMesh';

// Along any ray from the camera, the Manhattan distance between grid cells and the camera's cell only grows.
// That distance therefore orders chunks, and the faces of single blocks, exactly and for every view direction.

/** Chunks with a greater distance are drawn first. */
export function getChunkDistance({ origin }: ChunkMesh, camera: Vector3): number {
  const getAxisDistance = (axis: Axis): number =>
    Math.abs(Math.floor((camera[axis] - origin[axis]) / CHUNK_SIZE));
  return getAxisDistance('x') + getAxisDistance('y') + getAxisDistance('z');
}

/** Returns the chunk's translucent quads from back to front. */
export function sortTranslucentQuads(chunk: ChunkMesh, camera: Vector3): Int16Array {
  const viewpoint = addVectors(getCameraCell(chunk, camera), { x: 0.5, y: 0.5, z: 0.5 });
  const sortedQuads = new Int16Array(chunk.translucentQuads.length);
  splitQuads(chunk.translucentQuads)
    .map((quad) => ({ quad, distance: getManhattanDistance(getQuadCenter(quad), viewpoint) }))
    .sort((first, second) => second.distance - first.distance)
    .forEach(({ quad }, index) => sortedQuads.set(quad, index * QUAD_STRIDE));
  return sortedQuads;
}

/** Moving further than one cell outside the chunk adds the same distance to every face, so the cell is clamped. */
function getCameraCell({ origin }: ChunkMesh, camera: Vector3): Vector3 {
  const getCoordinate = (axis: Axis): number =>
    clampValue(Math.floor(camera[axis] - origin[axis]), -1, CHUNK_SIZE);
  return { x: getCoordinate('x'), y: getCoordinate('y'), z: getCoordinate('z') };
}
