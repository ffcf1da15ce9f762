import type { Shape } from '../blockArt';
import { HORIZONTAL_DIRECTIONS, OPPOSITE_DIRECTIONS } from '../../geometry/direction';
import { transposePattern } from '../patterns/pattern';
import { defineUprightShape } from './basicShapes';
import { createCuboidFaces, type Cuboid, FULL_TEXTURE } from './cuboid';

const WALL_PLANE: Cuboid = [0, 0, 1, 16, 16, 1];
const FLOOR_PLANE: Cuboid = [0, 1, 0, 16, 1, 16];

/** Each starts one face, which runs to the opposite corner: two diagonal planes, seen from both sides. */
const CROSS_CORNERS = [
  { x: 2, y: 0, z: 2 },
  { x: 14, y: 0, z: 14 },
  { x: 2, y: 0, z: 14 },
  { x: 14, y: 0, z: 2 },
];

const EAST_WEST_RAIL_DIRECTIONS = [1, 2, 3];

export const CROSS: Shape = {
  createFaces: ({ side }) =>
    CROSS_CORNERS.map((corner) => ({
      corner,
      edgeU: { x: 16 - 2 * corner.x, y: 0, z: 16 - 2 * corner.z },
      edgeV: { x: 0, y: 16, z: 0 },
      pattern: side,
      textureRegion: FULL_TEXTURE,
      direction: 'up',
      isOnBoundary: false,
    })),
};

/** Variant 1 is a lower half under its upper half, and shows the skin's `bottom`. */
export const TALL_PLANT: Shape = {
  getVariant: ({ art }, getNeighbor) => Number(getNeighbor('up').art === art),
  createFaces: ({ side, bottom = side }, states, variant) =>
    CROSS.createFaces({ side: variant === 1 ? bottom : side }, states, 0),
};

export const WALL_DECAL = defineUprightShape(WALL_PLANE);
export const FLOOR_DECAL = defineUprightShape(FLOOR_PLANE);

export const VINE: Shape = {
  createFaces: (skin, states) => {
    const sideMask = Number(states.vine_direction_bits) || 1;
    return HORIZONTAL_DIRECTIONS.filter((_side, index) => sideMask & (1 << index)).flatMap((side) =>
      createCuboidFaces([WALL_PLANE], skin, OPPOSITE_DIRECTIONS[side]),
    );
  },
};

/** Slopes and curves are drawn flat and straight. */
export const RAIL: Shape = {
  createFaces: ({ side }, states) => {
    const isEastWest = EAST_WEST_RAIL_DIRECTIONS.includes(Number(states.rail_direction));
    return createCuboidFaces([FLOOR_PLANE], { side: isEastWest ? transposePattern(side) : side });
  },
};
