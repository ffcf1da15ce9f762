import type { Shape } from '../blockArt';
import { NORMALS } from '../../geometry/direction';
import { transposePattern } from '../patterns/pattern';
import { createCuboidFaces, type Cuboid, FULL_CUBOID } from './cuboid';
import { getFacing, getHorizontalFacing } from './orientation';

export const CUBE: Shape = {
  isCube: true,
  createFaces: (skin, states) => {
    const faces = createCuboidFaces([FULL_CUBOID], skin, getFacing(states));
    const axis = states.pillar_axis;
    if (axis !== 'x' && axis !== 'z') return faces;
    const horizontalGrain = transposePattern(skin.side);
    return faces.map((face) => {
      if (NORMALS[face.direction][axis] !== 0) return { ...face, pattern: skin.top ?? skin.side };
      return { ...face, pattern: face.edgeU[axis] === 0 ? skin.side : horizontalGrain };
    });
  },
};

export const INVISIBLE: Shape = { createFaces: () => [] };

export const SLAB: Shape = {
  createFaces: (skin, states) => {
    const minY = states['minecraft:vertical_half'] === 'top' ? 8 : 0;
    return createCuboidFaces([[0, minY, 0, 16, minY + 8, 16]], skin);
  },
};

export const SNOW_LAYER: Shape = {
  createFaces: (skin, states) =>
    createCuboidFaces([[0, 0, 0, 16, 2 + 2 * Number(states.height ?? 0), 16]], skin),
};

export const PORTAL: Shape = {
  createFaces: (skin, states) =>
    createCuboidFaces([[0, 0, 6, 16, 16, 10]], skin, states.portal_axis === 'z' ? 'east' : 'south'),
};

export const CARPET = defineUprightShape([0, 0, 0, 16, 1, 16]);
export const PRESSURE_PLATE = defineUprightShape([1, 0, 1, 15, 1, 15]);
export const BUTTON = defineMountedShape([5, 6, 0, 11, 10, 2]);

/** Defines a shape that stands on the floor and turns about the vertical axis. */
export function defineUprightShape(...cuboids: Cuboid[]): Shape {
  return { createFaces: (skin, states) => createCuboidFaces(cuboids, skin, getHorizontalFacing(states)) };
}

/** Defines a shape that points away from any of the six sides. It is modeled on the north wall. */
export function defineMountedShape(...cuboids: Cuboid[]): Shape {
  return { createFaces: (skin, states) => createCuboidFaces(cuboids, skin, getFacing(states, 'down')) };
}
