import { createFill, type Operation } from '../Blueprint';
import { listBays } from './bays';
import { Facade } from './Facade';
import { ENTRANCE_SIDE, type HouseLayout } from './HouseLayout';
import { MIN_FLOOR_HEIGHT_FOR_FIXTURES } from './planFloors';

/** Adds what only the ground floor has. It must follow the cloning of that floor. */
export function planEntrance(layout: HouseLayout): Operation[] {
  const entranceFacade = new Facade(ENTRANCE_SIDE, layout.footprint);
  return [...planBase(layout), ...planPorch(layout, entranceFacade), ...planDoor(layout, entranceFacade)];
}

/** The lowest layer of each bay: a hedge in place of the railing, or else a course of stone. */
function planBase({ facades, materials, hasBalconies }: HouseLayout): Operation[] {
  const id = hasBalconies ? materials.hedge : materials.foundation;
  const states = id.includes('leaves') ? { persistent_bit: true } : undefined;
  return facades.flatMap((facade) =>
    listBays(facade).map((bay) => createFill(facade.getBox({ ...bay, minY: 0 }), id, states)),
  );
}

function planPorch(
  { hasBalconies, hasLights, floorHeight, doorColumn }: HouseLayout,
  facade: Facade,
): Operation[] {
  if (!hasBalconies) return [];
  const [from, to] = [doorColumn - 1, doorColumn + 1];
  const opening = createFill(facade.getBox({ from, to, minY: 0 }), 'air');
  if (!hasLights || floorHeight < MIN_FLOOR_HEIGHT_FOR_FIXTURES) return [opening];
  const lanterns = [from, to].map((column) =>
    createFill(facade.getBox({ from: column, minY: floorHeight - 2 }), 'lantern', { hanging: true }),
  );
  return [opening, ...lanterns];
}

function planDoor(
  { materials, floorHeight, doorColumn, wallInset: inset }: HouseLayout,
  facade: Facade,
): Operation[] {
  const doorId = `${materials.woodFamily}_door`;
  const surround = { from: Math.max(1, doorColumn - 1), to: Math.min(facade.lastColumn - 1, doorColumn + 1) };
  const doorway = { from: doorColumn, inset };
  return [
    createFill(facade.getBox({ ...surround, minY: 0, maxY: floorHeight - 2, inset }), materials.foundation),
    createFill(facade.getBox({ ...doorway, minY: 0, maxY: 1 }), 'air'),
    createFill(facade.getBox({ ...doorway, minY: 0 }), doorId),
    createFill(facade.getBox({ ...doorway, minY: 1 }), doorId, { upper_block_bit: true }),
  ];
}
