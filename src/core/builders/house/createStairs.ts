import type { HorizontalDirection } from '../../art/direction';
import type { Box } from '../../geometry/box';
import { createFill, type FillOperation } from '../Blueprint';

const DIRECTION_STATES: Readonly<Record<HorizontalDirection, number>> = {
  east: 0,
  west: 1,
  south: 2,
  north: 3,
};

/** Fills `box` with stairs that rise towards `highSide`. */
export function createStairs(box: Box, id: string, highSide: HorizontalDirection): FillOperation {
  return createFill(box, id, { weirdo_direction: DIRECTION_STATES[highSide] });
}

/** Fills `box` with upside-down stairs whose full side is `supportSide`. */
export function createBracket(box: Box, id: string, supportSide: HorizontalDirection): FillOperation {
  return createFill(box, id, { weirdo_direction: DIRECTION_STATES[supportSide], upside_down_bit: true });
}
