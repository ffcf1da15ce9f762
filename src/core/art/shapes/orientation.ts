import type { BlockStateValue } from '../../catalog/block';
import type { BlockStates } from '../blockArt';
import {
  type Direction,
  DIRECTIONS,
  HORIZONTAL_DIRECTIONS,
  type HorizontalDirection,
  isHorizontal,
  STAIR_DIRECTIONS,
} from '../../geometry/direction';

/** Reads whichever of the game's orientation states a block has. */
export function getFacing(states: BlockStates, defaultFacing: Direction = 'south'): Direction {
  return (
    parseDirection(states['minecraft:cardinal_direction'] ?? states['minecraft:facing_direction']) ??
    DIRECTIONS[Number(states.facing_direction)] ??
    HORIZONTAL_DIRECTIONS[Number(states.direction)] ??
    defaultFacing
  );
}

export function getHorizontalFacing(states: BlockStates): HorizontalDirection {
  const facing = getFacing(states);
  return isHorizontal(facing) ? facing : 'south';
}

/** Decodes the numbering that stairs and trapdoors share. */
export function parseStairDirection(value: BlockStateValue | undefined): HorizontalDirection {
  return STAIR_DIRECTIONS[Number(value)] ?? 'east';
}

export function parseDirection(value: BlockStateValue | undefined): Direction | undefined {
  return DIRECTIONS.find((direction) => direction === value);
}
