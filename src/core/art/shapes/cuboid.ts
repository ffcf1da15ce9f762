import type { Vector3 } from '../../geometry/box';
import { getDotProduct, scaleVector } from '../../geometry/vector';
import type { Skin } from '../blockArt';
import { type Direction, DIRECTIONS, FACE_AXES, NORMALS } from '../../geometry/direction';
import type { Pattern } from '../patterns/pattern';

/** In texels; a block spans [0, 16] on each axis. */
export type Cuboid = readonly [
  minX: number,
  minY: number,
  minZ: number,
  maxX: number,
  maxY: number,
  maxZ: number,
];

/** A textured parallelogram in texels, with the meaning that QUAD_OFFSETS documents. */
export interface Face {
  readonly corner: Vector3;
  readonly edgeU: Vector3;
  readonly edgeV: Vector3;
  readonly pattern: Pattern;
  readonly textureRegion: TextureRegion;
  /** Selects the directional shading. */
  readonly direction: Direction;
  /** True when the face lies on the block's boundary, where the neighbor in `direction` can hide it. */
  readonly isOnBoundary: boolean;
  /** True when the face rises from another part of its block, which occludes its lower edge. */
  readonly isRiser?: boolean;
}

interface TextureRegion {
  readonly column: number;
  readonly row: number;
  readonly width: number;
  readonly height: number;
}

export const FULL_CUBOID: Cuboid = [0, 0, 0, 16, 16, 16];
export const FULL_TEXTURE: TextureRegion = { column: 0, row: 16, width: 16, height: -16 };

/**
 * Creates the faces of cuboids that are modeled facing south, turned to `facing`. Each face shows the part of
 * its texture that a full block would show there. A cuboid without thickness yields two faces.
 */
export function createCuboidFaces(
  cuboids: readonly Cuboid[],
  skin: Skin,
  facing: Direction = 'south',
): Face[] {
  return cuboids
    .map((cuboid) => rotateCuboid(cuboid, facing))
    .flatMap((cuboid) =>
      DIRECTIONS.map((direction) => createFace(cuboid, direction, getPattern(skin, direction, facing))),
    )
    .filter(({ textureRegion }) => textureRegion.width !== 0 && textureRegion.height !== 0);
}

function getPattern(skin: Skin, direction: Direction, facing: Direction): Pattern {
  if (direction === facing && skin.front) return skin.front;
  if (direction === 'up') return skin.top ?? skin.side;
  if (direction === 'down') return skin.bottom ?? skin.top ?? skin.side;
  return skin.side;
}

function rotateCuboid(cuboid: Cuboid, facing: Direction): Cuboid {
  const [minX, minY, minZ, maxX, maxY, maxZ] = cuboid;
  switch (facing) {
    case 'south':
      return cuboid;
    case 'north':
      return [16 - maxX, minY, 16 - maxZ, 16 - minX, maxY, 16 - minZ];
    case 'east':
      return [minZ, minY, 16 - maxX, maxZ, maxY, 16 - minX];
    case 'west':
      return [16 - maxZ, minY, minX, 16 - minZ, maxY, maxX];
    case 'up':
      return [minX, minZ, 16 - maxY, maxX, maxZ, 16 - minY];
    case 'down':
      return [minX, 16 - maxZ, minY, maxX, 16 - minZ, maxY];
  }
}

export function createFace(cuboid: Cuboid, direction: Direction, pattern: Pattern): Face {
  const [minX, minY, minZ, maxX, maxY, maxZ] = cuboid;
  const normal = NORMALS[direction];
  const { u, v } = FACE_AXES[direction];
  const size = { x: maxX - minX, y: maxY - minY, z: maxZ - minZ };
  const corner = {
    x: normal.x > 0 || u.x < 0 ? maxX : minX,
    y: normal.y > 0 ? maxY : minY,
    z: normal.z > 0 || u.z < 0 || v.z < 0 ? maxZ : minZ,
  };
  const width = Math.abs(getDotProduct(size, u));
  const height = Math.abs(getDotProduct(size, v));
  return {
    corner,
    edgeU: scaleVector(u, width),
    edgeV: scaleVector(v, height),
    pattern,
    textureRegion: {
      column: getOffsetAlong(corner, u),
      row: 16 - getOffsetAlong(corner, v),
      width,
      height: -height,
    },
    direction,
    isOnBoundary: getOffsetAlong(corner, normal) === 16,
  };
}

/** Returns the distance of `point` from the side of the block at which the unit vector `axis` enters it. */
function getOffsetAlong(point: Vector3, axis: Vector3): number {
  return getDotProduct(point, axis) + (axis.x + axis.y + axis.z < 0 ? 16 : 0);
}
