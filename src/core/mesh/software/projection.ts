import type { Vector3 } from '../../geometry/box';
import { addVectors } from '../../geometry/vector';
import { getQuadVector } from '../quads';

/** A quad as the camera sees it: x grows to the right, y downwards and z towards the camera. */
export interface ProjectedQuad {
  readonly corner: Vector3;
  readonly edgeU: Vector3;
  readonly edgeV: Vector3;
}

const PITCH = Math.PI / 6;
const SIN_PITCH = Math.sin(PITCH);
const COS_PITCH = Math.cos(PITCH);

/** Far enough to the south-east and above for every build to lie in one octant. */
export const CAMERA_POSITION: Vector3 = { x: 1e8, y: 1e8, z: 1e8 };

/** Projects a quad of the chunk at `origin`, in blocks. Returns undefined when it faces away. */
export function projectQuad(quad: Int16Array, origin: Vector3): ProjectedQuad | undefined {
  const edgeU = projectVector(getQuadVector(quad, 'edgeU'));
  const edgeV = projectVector(getQuadVector(quad, 'edgeV'));
  const isFrontFacing = edgeU.y * edgeV.x - edgeU.x * edgeV.y > 1e-9;
  if (!isFrontFacing) return undefined;
  return { corner: projectVector(addVectors(origin, getQuadVector(quad, 'corner'))), edgeU, edgeV };
}

/** An orthographic three-quarter view from the south-east. */
function projectVector({ x, y, z }: Vector3): Vector3 {
  const forward = (x + z) * Math.SQRT1_2;
  return {
    x: (x - z) * Math.SQRT1_2,
    y: forward * SIN_PITCH - y * COS_PITCH,
    z: forward * COS_PITCH + y * SIN_PITCH,
  };
}
