import { createFill, type BlueprintSection, type Operation } from '../Blueprint';
import { listBays, listPostColumns, listWindowSpans } from './bays';
import { createBracket } from './createStairs';
import type { Facade } from './Facade';
import { getLayers, listFloorLevels, type HouseLayout } from './HouseLayout';

/** The lowest floor height at which a player can walk under a bracket or a hanging lantern. */
export const MIN_FLOOR_HEIGHT_FOR_FIXTURES = 4;

/** Builds the shell of the ground floor, and clones it to every floor above. */
export function planFloors(layout: HouseLayout): BlueprintSection[] {
  const { facades } = layout;
  return [
    { comment: { code: 'walls' }, operations: planWalls(layout) },
    { comment: { code: 'windows' }, operations: facades.flatMap((facade) => planWindows(layout, facade)) },
    {
      comment: { code: 'trim' },
      operations: facades.flatMap((facade) => [
        ...planFrame(layout, facade),
        ...planBalconies(layout, facade),
      ]),
    },
    { comment: { code: 'upperFloors' }, operations: planUpperFloors(layout) },
  ];
}

function planWalls({ footprint, facades, materials, floorHeight, wallInset }: HouseLayout): Operation[] {
  const wallArea = { minY: 0, maxY: floorHeight - 2, inset: wallInset };
  return [
    createFill(getLayers(footprint, { minY: -1 }), materials.foundation),
    createFill(getLayers(footprint, { minY: -1, inset: wallInset + 1 }), `${materials.woodFamily}_planks`),
    ...facades.map((facade) =>
      createFill(facade.getBox({ ...facade.getSpan(wallInset), ...wallArea }), materials.wall),
    ),
    createFill(getLayers(footprint, { minY: floorHeight - 1, inset: 1 }), `${materials.woodFamily}_planks`),
  ];
}

function planWindows({ materials, floorHeight, wallInset }: HouseLayout, facade: Facade): Operation[] {
  // A low window reaches the ceiling. A taller one has a row of wall above it.
  const maxY = floorHeight <= 4 ? floorHeight - 2 : floorHeight - 3;
  return listWindowSpans(facade).map((span) =>
    createFill(facade.getBox({ ...span, minY: 1, maxY, inset: wallInset }), materials.window),
  );
}

function planFrame({ materials: { frame }, floorHeight }: HouseLayout, facade: Facade): Operation[] {
  const ceilingY = floorHeight - 1;
  const beamStates = frame.endsWith('_log') ? { pillar_axis: facade.axis } : undefined;
  // Each corner belongs to two facades, and needs one post.
  const postColumns = facade.axis === 'x' ? listPostColumns(facade) : listPostColumns(facade).slice(1, -1);
  return [
    createFill(facade.getBox({ ...facade.getSpan(1), minY: ceilingY }), frame, beamStates),
    ...postColumns.map((column) =>
      createFill(facade.getBox({ from: column, minY: 0, maxY: ceilingY }), frame),
    ),
  ];
}

function planBalconies({ materials, floorHeight, hasBalconies }: HouseLayout, facade: Facade): Operation[] {
  if (!hasBalconies) return [];
  const bays = listBays(facade);
  const railings = bays.map((bay) =>
    createFill(facade.getBox({ ...bay, minY: 0 }), `${materials.woodFamily}_fence`),
  );
  if (floorHeight < MIN_FLOOR_HEIGHT_FOR_FIXTURES) return railings;

  const bracketId = `${materials.trimFamily}_stairs`;
  const minY = floorHeight - 2;
  const brackets = bays.flatMap(({ from, to }) => [
    createBracket(facade.getBox({ from, minY }), bracketId, facade.startDirection),
    createBracket(facade.getBox({ from: to, minY }), bracketId, facade.endDirection),
  ]);
  return [...railings, ...brackets];
}

/** The largest floor, 64 × 8 × 64, is exactly MAX_FILL_VOLUME. */
function planUpperFloors(layout: HouseLayout): Operation[] {
  const [sourceBox, ...upperBoxes] = listFloorLevels(layout).map((minY) =>
    getLayers(layout.footprint, { minY, maxY: minY + layout.floorHeight - 1 }),
  );
  return upperBoxes.map((box) => ({ kind: 'clone', box, sourceBox: sourceBox! }));
}
