import type { BlockAppearance, BlockStates, NeighborLookup, Shape } from '../blockArt';
import { HORIZONTAL_DIRECTIONS } from '../../geometry/direction';
import { createCuboidFaces, type Cuboid } from './cuboid';
import { getHorizontalFacing, parseStairDirection } from './orientation';

const UPRIGHT_PANEL: Cuboid = [0, 0, 0, 16, 16, 3];

const GATE_POSTS: readonly Cuboid[] = [
  [0, 5, 7, 2, 16, 9],
  [14, 5, 7, 16, 16, 9],
];
const CLOSED_GATE: readonly Cuboid[] = [
  [2, 6, 7, 14, 9, 9],
  [2, 12, 7, 14, 15, 9],
  [6, 9, 7, 10, 12, 9],
];
const OPEN_GATE = [0, 14].flatMap((x): Cuboid[] => [
  [x, 6, 9, x + 2, 9, 15],
  [x, 12, 9, x + 2, 15, 15],
  [x, 9, 13, x + 2, 12, 15],
]);

/** The skin's `top` is the upper half. The variant indexes HORIZONTAL_DIRECTIONS. */
export const DOOR: Shape = {
  getVariant: getDoorFacingIndex,
  createFaces: ({ side, top = side }, states, facingIndex) =>
    createCuboidFaces(
      [UPRIGHT_PANEL],
      { side: states.upper_block_bit ? top : side },
      HORIZONTAL_DIRECTIONS[facingIndex],
    ),
};

export const TRAPDOOR: Shape = {
  createFaces: (skin, states) => {
    if (states.open_bit)
      return createCuboidFaces([UPRIGHT_PANEL], skin, parseStairDirection(states.direction));
    const minY = states.upside_down_bit ? 13 : 0;
    return createCuboidFaces([[0, minY, 0, 16, minY + 3, 16]], skin);
  },
};

export const FENCE_GATE: Shape = {
  createFaces: (skin, states) =>
    createCuboidFaces(
      [...GATE_POSTS, ...(states.open_bit ? OPEN_GATE : CLOSED_GATE)],
      skin,
      getHorizontalFacing(states),
    ),
};

/** As in the game, the lower half decides the direction and whether the door is open; the upper, the hinge. */
function getDoorFacingIndex({ states }: BlockAppearance, getNeighbor: NeighborLookup): number {
  const getHalfStates = (direction: 'up' | 'down'): BlockStates => {
    const neighbor = getNeighbor(direction);
    return neighbor.art.shape === DOOR ? neighbor.states : states;
  };
  const lowerStates = states.upper_block_bit ? getHalfStates('down') : states;
  const upperStates = states.upper_block_bit ? states : getHalfStates('up');
  // A door's direction state is a quarter turn clockwise from the way that it faces.
  const closedIndex = HORIZONTAL_DIRECTIONS.indexOf(getHorizontalFacing(lowerStates)) + 3;
  const swingTurnCount = upperStates.door_hinge_bit ? 3 : 1;
  return (closedIndex + (lowerStates.open_bit ? swingTurnCount : 0)) % 4;
}
