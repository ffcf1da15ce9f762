import type { BlockAppearance, NeighborLookup, Shape } from '../blockArt';
import { type HorizontalDirection, OPPOSITE_DIRECTIONS } from '../../geometry/direction';
import { createCuboidFaces, type Cuboid } from './cuboid';
import { parseStairDirection } from './orientation';

// The variant has one bit for each quarter that the upper step covers.
const NORTH_WEST = 1;
const NORTH_EAST = 2;
const SOUTH_WEST = 4;
const SOUTH_EAST = 8;

const QUARTERS_BY_SIDE: Readonly<Record<HorizontalDirection, number>> = {
  north: NORTH_WEST | NORTH_EAST,
  south: SOUTH_WEST | SOUTH_EAST,
  west: NORTH_WEST | SOUTH_WEST,
  east: NORTH_EAST | SOUTH_EAST,
};

/** Halves come before quarters, so that a step uses the fewest cuboids. */
const STEP_FOOTPRINTS = [
  { quarters: QUARTERS_BY_SIDE.north, minX: 0, minZ: 0, maxX: 16, maxZ: 8 },
  { quarters: QUARTERS_BY_SIDE.south, minX: 0, minZ: 8, maxX: 16, maxZ: 16 },
  { quarters: QUARTERS_BY_SIDE.west, minX: 0, minZ: 0, maxX: 8, maxZ: 16 },
  { quarters: QUARTERS_BY_SIDE.east, minX: 8, minZ: 0, maxX: 16, maxZ: 16 },
  { quarters: NORTH_WEST, minX: 0, minZ: 0, maxX: 8, maxZ: 8 },
  { quarters: NORTH_EAST, minX: 8, minZ: 0, maxX: 16, maxZ: 8 },
  { quarters: SOUTH_WEST, minX: 0, minZ: 8, maxX: 8, maxZ: 16 },
  { quarters: SOUTH_EAST, minX: 8, minZ: 8, maxX: 16, maxZ: 16 },
];

export const STAIRS: Shape = {
  getVariant: getStepQuarters,
  createFaces: (skin, states, stepQuarters) => {
    const baseY = states.upside_down_bit ? 8 : 0;
    const stepY = 8 - baseY;
    const steps: Cuboid[] = [];
    let remainingQuarters = stepQuarters;
    for (const { quarters, minX, minZ, maxX, maxZ } of STEP_FOOTPRINTS) {
      if ((remainingQuarters & quarters) !== quarters) continue;
      remainingQuarters -= quarters;
      steps.push([minX, stepY, minZ, maxX, stepY + 8, maxZ]);
    }
    const hiddenDirection = states.upside_down_bit ? 'up' : 'down';
    return [
      ...createCuboidFaces([[0, baseY, 0, 16, baseY + 8, 16]], skin),
      ...createCuboidFaces(steps, skin)
        .filter((face) => face.direction !== hiddenDirection)
        .map((face) => ({ ...face, isRiser: !face.isOnBoundary && !states.upside_down_bit })),
    ];
  },
};

/** Stairs form a corner with perpendicular stairs behind or ahead, unless that would break a straight run. */
function getStepQuarters({ states }: BlockAppearance, getNeighbor: NeighborLookup): number {
  const highSide = parseStairDirection(states.weirdo_direction);
  const lowSide = OPPOSITE_DIRECTIONS[highSide];
  const getNeighborHighSide = (direction: HorizontalDirection): HorizontalDirection | undefined => {
    const neighbor = getNeighbor(direction);
    const isSameHalf = Boolean(neighbor.states.upside_down_bit) === Boolean(states.upside_down_bit);
    return neighbor.art.shape === STAIRS && isSameHalf
      ? parseStairDirection(neighbor.states.weirdo_direction)
      : undefined;
  };
  const getTurn = (direction: HorizontalDirection): HorizontalDirection | undefined => {
    const side = getNeighborHighSide(direction);
    return side === highSide || side === lowSide ? undefined : side;
  };

  const outerTurn = getTurn(highSide);
  if (outerTurn && getNeighborHighSide(OPPOSITE_DIRECTIONS[outerTurn]) !== highSide) {
    return QUARTERS_BY_SIDE[highSide] & QUARTERS_BY_SIDE[outerTurn];
  }
  const innerTurn = getTurn(lowSide);
  if (innerTurn && getNeighborHighSide(innerTurn) !== highSide) {
    return QUARTERS_BY_SIDE[highSide] | QUARTERS_BY_SIDE[innerTurn];
  }
  return QUARTERS_BY_SIDE[highSide];
}
