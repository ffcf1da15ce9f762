import type { Vector3 } from '../geometry/box';
import { addVectors, type Axis, scaleVector } from '../geometry/vector';
import { clampValue } from '../math/clampValue';
import { CHUNK_SIZE } from '../simulator/world/Chunk';
import { type ChunkMesh, QUAD_OFFSETS, QUAD_STRIDE, UNITS_PER_BLOCK } from './sceneMesh';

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
  const quads = chunk.translucentQuads;
  const viewpoint = addVectors(getCameraCell(chunk, camera), { x: 0.5, y: 0.5, z: 0.5 });
  // A chunk has far fewer distinct distances than quads, so only the distances are sorted.
  const offsetsByDistance = groupQuadsByDistance(quads, scaleVector(viewpoint, UNITS_PER_BLOCK));
  const distances = [...offsetsByDistance.keys()].sort((first, second) => second - first);
  const sortedQuads = new Int16Array(quads.length);
  let sortedLength = 0;
  for (const distance of distances) {
    for (const offset of offsetsByDistance.get(distance)!) {
      sortedQuads.set(quads.subarray(offset, offset + QUAD_STRIDE), sortedLength);
      sortedLength += QUAD_STRIDE;
    }
  }
  return sortedQuads;
}

/** Groups quad offsets by twice the Manhattan distance, an integer, from their centers to `point`. */
function groupQuadsByDistance(quads: Int16Array, point: Vector3): Map<number, number[]> {
  const { corner, edgeU, edgeV } = QUAD_OFFSETS;
  const coordinates = Int16Array.of(point.x, point.y, point.z);
  const offsetsByDistance = new Map<number, number[]>();
  const { length } = quads;
  for (let offset = 0; offset < length; offset += QUAD_STRIDE) {
    let distance = 0;
    for (let axis = 0; axis < 3; axis++) {
      const index = offset + axis;
      const difference =
        2 * (quads[index + corner]! - coordinates[axis]!) + quads[index + edgeU]! + quads[index + edgeV]!;
      distance += difference < 0 ? -difference : difference;
    }
    const offsets = offsetsByDistance.get(distance);
    if (offsets) offsets.push(offset);
    else offsetsByDistance.set(distance, [offset]);
  }
  return offsetsByDistance;
}

/** Moving further than one cell outside the chunk adds the same distance to every face, so the cell is clamped. */
function getCameraCell({ origin }: ChunkMesh, camera: Vector3): Vector3 {
  const getCoordinate = (axis: Axis): number =>
    clampValue(Math.floor(camera[axis] - origin[axis]), -1, CHUNK_SIZE);
  return { x: getCoordinate('x'), y: getCoordinate('y'), z: getCoordinate('z') };
}
