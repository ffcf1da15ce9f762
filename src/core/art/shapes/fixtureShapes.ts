import type { Shape, Skin } from '../blockArt';
import { HORIZONTAL_DIRECTIONS, OPPOSITE_DIRECTIONS } from '../../geometry/direction';
import { paintGrain, paintWool } from '../patterns/terrainPatterns';
import { paintBark } from '../patterns/woodPatterns';
import { createCuboidFaces, type Cuboid } from './cuboid';
import { CROSS } from './flatShapes';
import { getHorizontalFacing, parseDirection } from './orientation';

// A fixture's skin covers its main part. The other parts use these.
const WOOD: Skin = { side: paintBark(0x8a6538, 0.08) };
const IRON: Skin = { side: paintGrain(0x454a58) };
const SILVER: Skin = { side: paintGrain(0xdfe2e8) };
const LINEN: Skin = { side: paintWool(0xf2f0ea) };

export const TORCH: Shape = {
  createFaces: (flame, states) => {
    const wallSide = parseDirection(states.torch_facing_direction);
    const facing = wallSide && OPPOSITE_DIRECTIONS[wallSide];
    const [y, z] = wallSide ? [3, 2] : [0, 7];
    return [
      ...createCuboidFaces([[7, y, z, 9, y + 8, z + 2]], WOOD, facing),
      ...createCuboidFaces([[6, y + 8, z - 1, 10, y + 12, z + 3]], flame, facing),
      ...(wallSide ? createCuboidFaces([[7, 5, 0, 9, 7, 2]], IRON, facing) : []),
    ];
  },
};

export const LANTERN: Shape = {
  createFaces: (light, states) => {
    const y = states.hanging ? 2 : 0;
    const ironParts: Cuboid[] = [
      [4, y, 4, 12, y + 1, 12],
      [4, y + 7, 4, 12, y + 8, 12],
      [6, y + 8, 6, 10, y + 10, 10],
      [7, y + 10, 7, 9, states.hanging ? 16 : 12, 9],
    ];
    return [
      ...createCuboidFaces([[5, y + 1, 5, 11, y + 7, 11]], light),
      ...createCuboidFaces(ironParts, IRON),
    ];
  },
};

export const CHEST: Shape = {
  createFaces: (skin, states) => [
    ...createCuboidFaces([[1, 0, 1, 15, 14, 15]], skin),
    ...createCuboidFaces([[7, 7, 15, 9, 11, 16]], SILVER, getHorizontalFacing(states)),
  ],
};

export const BED: Shape = {
  createFaces: (blanket, states) => {
    const facing = getHorizontalFacing(states);
    const legZ = states.head_piece_bit ? 13 : 0;
    const frame: Cuboid[] = [
      [0, 3, 0, 16, 5, 16],
      [0, 0, legZ, 3, 3, legZ + 3],
      [13, 0, legZ, 16, 3, legZ + 3],
    ];
    return [
      ...createCuboidFaces(frame, WOOD, facing),
      ...createCuboidFaces([[0, 5, 0, 16, 9, states.head_piece_bit ? 8 : 16]], blanket, facing),
      ...(states.head_piece_bit ? createCuboidFaces([[0, 5, 8, 16, 10, 16]], LINEN, facing) : []),
    ];
  },
};

export const CAMPFIRE: Shape = {
  createFaces: (flame) => {
    const logs = [1, 11].flatMap((offset): Cuboid[] => [
      [offset, 0, 0, offset + 4, 3, 16],
      [0, 3, offset, 16, 6, offset + 4],
    ]);
    const flames = CROSS.createFaces(flame, {}, 0).map((face) => ({
      ...face,
      corner: { ...face.corner, y: 3 },
    }));
    return [...createCuboidFaces(logs, WOOD), ...flames];
  },
};

export const LEVER: Shape = {
  createFaces: (base, states) => {
    // The values are the four sides, and `up_` or `down_` followed by an axis.
    const facing = parseDirection(String(states.lever_direction).split('_')[0]) ?? 'down';
    return [
      ...createCuboidFaces([[5, 4, 0, 11, 12, 3]], base, facing),
      ...createCuboidFaces([[7, 7, 3, 9, 9, 11]], WOOD, facing),
    ];
  },
};

export const CHAIN: Shape = {
  createFaces: (skin, states) => {
    const links = [0, 8].flatMap((z): Cuboid[] => [
      [6, 7, z, 10, 9, z + 4],
      [7, 6, z + 4, 9, 10, z + 8],
    ]);
    const horizontalFacing = states.pillar_axis === 'x' ? 'east' : 'south';
    return createCuboidFaces(links, skin, (states.pillar_axis ?? 'y') === 'y' ? 'up' : horizontalFacing);
  },
};

/** Defines a sign or banner on a post. Its 16 rotations are rounded to the nearest side. */
export function defineBoardOnPost(board: Cuboid): Shape {
  const [, boardMinY] = board;
  return {
    createFaces: (skin, states) => {
      const facing = HORIZONTAL_DIRECTIONS[Math.round(Number(states.ground_sign_direction ?? 0) / 4) % 4];
      return [
        ...createCuboidFaces([board], skin, facing),
        ...createCuboidFaces([[7, 0, 7, 9, boardMinY, 9]], WOOD),
      ];
    },
  };
}
