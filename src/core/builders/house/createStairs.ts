import { type HorizontalDirection, STAIR_DIRECTIONS } from '../../geometry/direction';
import type { Box } from '../../geometry/box';
import { createFill, type FillOperation } from '../Blueprint';

/** Fills `box` with stairs that rise towards `highSide`. */
export function createStairs(box: Box, id: string, highSide: HorizontalDirection): FillOperation {
  return createFill(box, id, { weirdo_direction: STAIR_DIRECTIONS.indexOf(highSide) });
}

/** Fills `box` with upside-down stairs whose full side is `supportSide`. */
export function createBracket(box: Box, id: string, supportSide: HorizontalDirection): FillOperation {
  return createFill(box, id, {
    weirdo_direction: STAIR_DIRECTIONS.indexOf(supportSide),
    upside_down_bit: true,
  });
}
