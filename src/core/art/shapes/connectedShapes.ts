import type { BlockAppearance, NeighborLookup, Shape, Skin } from '../blockArt';
import {
  HORIZONTAL_DIRECTIONS,
  type HorizontalDirection,
  isHorizontal,
  OPPOSITE_DIRECTIONS,
} from '../../geometry/direction';
import { createCuboidFaces, type Cuboid, type Face } from './cuboid';
import { FENCE_GATE } from './hingedShapes';

const FENCE_RAILS: readonly Cuboid[] = [
  [7, 6, 10, 9, 9, 16],
  [7, 12, 10, 9, 15, 16],
];

export const FENCE: Shape = {
  getVariant: getConnectionMask,
  createFaces: (skin, _states, connectionMask) => [
    ...createCuboidFaces([[6, 0, 6, 10, 16, 10]], skin),
    ...getConnectedSides(connectionMask).flatMap((side) => createArmFaces(FENCE_RAILS, skin, side)),
  ],
};

export const WALL: Shape = {
  getVariant: (block, getNeighbor) =>
    getConnectionMask(block, getNeighbor) + (isWallExtendedBy(getNeighbor('up')) ? TALL_WALL_BIT : 0),
  createFaces: (skin, _states, variant) => {
    const sides = getConnectedSides(variant);
    const height = variant & TALL_WALL_BIT ? 16 : 14;
    const isStraight = sides.length === 2 && sides.every((side) => sides.includes(OPPOSITE_DIRECTIONS[side]));
    if (isStraight) return createCuboidFaces([[5, 0, 0, 11, height, 16]], skin, sides[0]);
    return [
      ...createCuboidFaces([[4, 0, 4, 12, 16, 12]], skin),
      ...sides.flatMap((side) => createArmFaces([[5, 0, 12, 11, height, 16]], skin, side)),
    ];
  },
};

export const PANE: Shape = {
  getVariant: getConnectionMask,
  createFaces: (skin, _states, connectionMask) => {
    const sides = getConnectedSides(connectionMask);
    const getReach = (side: HorizontalDirection): number => (sides.includes(side) ? 8 : 1);
    // One sheet per axis, because the inner faces of a post with arms would show through glass.
    const sheetAlongX: Cuboid = [8 - getReach('west'), 0, 7, 8 + getReach('east'), 16, 9];
    const sheetAlongZ: Cuboid = [7, 0, 8 - getReach('north'), 9, 16, 8 + getReach('south')];
    const sheets = sides.includes('north') || sides.includes('south') ? [sheetAlongZ] : [];
    if (sides.includes('west') || sides.includes('east') || sides.length === 0) sheets.push(sheetAlongX);
    return createCuboidFaces(sheets, skin).filter(
      (face) => !(face.isOnBoundary && isHorizontal(face.direction)),
    );
  },
};

const TALL_WALL_BIT = 1 << HORIZONTAL_DIRECTIONS.length;

const CONNECTING_SHAPES = new Map([
  [FENCE, [FENCE, FENCE_GATE]],
  [WALL, [WALL, PANE, FENCE_GATE]],
  [PANE, [PANE, WALL]],
]);

/** Returns one bit for each of HORIZONTAL_DIRECTIONS in which the block joins its neighbor. */
function getConnectionMask({ art }: BlockAppearance, getNeighbor: NeighborLookup): number {
  const connectingShapes = CONNECTING_SHAPES.get(art.shape);
  return HORIZONTAL_DIRECTIONS.reduce((mask, side, index) => {
    const { shape } = getNeighbor(side).art;
    return shape.isCube || connectingShapes?.includes(shape) ? mask | (1 << index) : mask;
  }, 0);
}

function getConnectedSides(connectionMask: number): HorizontalDirection[] {
  return HORIZONTAL_DIRECTIONS.filter((_side, index) => connectionMask & (1 << index));
}

function isWallExtendedBy({ art }: BlockAppearance): boolean {
  return art.shape === WALL || art.shape.isCube === true;
}

/** Omits the end of each arm that touches the post. */
function createArmFaces(arms: readonly Cuboid[], skin: Skin, side: HorizontalDirection): Face[] {
  return createCuboidFaces(arms, skin, side).filter((face) => face.direction !== OPPOSITE_DIRECTIONS[side]);
}
