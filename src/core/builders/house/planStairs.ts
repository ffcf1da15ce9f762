import { getBoxSize, type Box } from '../../geometry/box';
import { createFill, type Operation } from '../Blueprint';
import { createStairs } from './createStairs';
import { listFloorLevels, type HouseLayout } from './HouseLayout';

/** The free blocks that a player needs above a step to climb to the next. */
const STAIR_HEADROOM = 3;
/** The flight, a corridor beside it, and a row that keeps the lights off the flight. */
const MIN_INTERIOR_DEPTH_FOR_STAIRS = 3;
const LADDER_FACING_EAST = 5;

/** Connects all floors, and a battlement roof, with stairs along the north wall, or a ladder where they do not fit. */
export function planStairs(layout: HouseLayout): Operation[] {
  const floorLevels = listFloorLevels(layout);
  const startLevels = layout.roof === 'battlement' ? floorLevels : floorLevels.slice(0, -1);
  if (startLevels.length === 0) return [];
  if (hasRoomForStairs(layout)) return startLevels.flatMap((startY) => planFlight(layout, startY));
  return planLadder(layout, startLevels.length * layout.floorHeight - 1);
}

/** A flight has one step for each layer of the floor, and a landing at both ends. */
function hasRoomForStairs({ interior, floorHeight }: HouseLayout): boolean {
  const size = getBoxSize(interior);
  return floorHeight > STAIR_HEADROOM && size.x >= floorHeight + 2 && size.z >= MIN_INTERIOR_DEPTH_FOR_STAIRS;
}

function planFlight({ interior: { min }, materials, floorHeight }: HouseLayout, startY: number): Operation[] {
  const getRow = (firstStep: number, lastStep: number, y: number): Box => ({
    min: { x: min.x + 1 + firstStep, y, z: min.z },
    max: { x: min.x + 1 + lastStep, y, z: min.z },
  });
  const topStep = floorHeight - 1;
  const ceilingOpening = createFill(getRow(topStep - STAIR_HEADROOM, topStep - 1, startY + topStep), 'air');
  const steps = Array.from({ length: floorHeight }, (_, step) =>
    createStairs(getRow(step, step, startY + step), `${materials.woodFamily}_stairs`, 'east'),
  );
  return [ceilingOpening, ...steps];
}

function planLadder({ interior: { min }, materials }: HouseLayout, topY: number): Operation[] {
  const getColumn = (x: number): Box => ({ min: { x, y: 0, z: min.z }, max: { x, y: topY, z: min.z } });
  return [
    // The wall behind the ladder must have no window.
    createFill(getColumn(min.x - 1), materials.frame),
    createFill(getColumn(min.x), 'ladder', { facing_direction: LADDER_FACING_EAST }),
  ];
}
