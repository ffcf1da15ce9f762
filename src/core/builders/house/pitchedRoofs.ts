import { createFill, type Operation } from '../Blueprint';
import { createBracket, createStairs } from './createStairs';
import type { Facade } from './Facade';
import type { HouseLayout } from './HouseLayout';

/** A lower roof has no room for an attic window or a chimney. */
const MIN_LAYER_COUNT_FOR_DETAILS = 4;
/** The chimney's distance from the eaves and from the gable. */
const CHIMNEY_INSET = 2;
const CHIMNEY_HEIGHT = 6;

/** The ridge runs along the longer side of the house. */
interface RoofShape {
  /** The two long sides. */
  readonly eaveFacades: readonly Facade[];
  readonly endFacades: readonly Facade[];
  /** The index of each layer of stairs, which is also its inset. */
  readonly layers: readonly number[];
  /** An odd span leaves one row between the two slopes. */
  readonly hasRidgeRow: boolean;
}

export function planGableRoof(layout: HouseLayout): Operation[] {
  const shape = getRoofShape(layout);
  const { eaveFacades, endFacades, layers } = shape;
  return [
    ...eaveFacades.flatMap((facade) => layers.map((layer) => planSlopeRow(layout, facade, layer, 1))),
    ...endFacades.flatMap((facade) => layers.flatMap((layer) => planGableLayer(layout, facade, layer))),
    ...planRidge(layout, shape, 0),
    ...(layers.length >= MIN_LAYER_COUNT_FOR_DETAILS ? planGableDetails(layout, shape) : []),
  ];
}

export function planHipRoof(layout: HouseLayout): Operation[] {
  const shape = getRoofShape(layout);
  const { eaveFacades, endFacades, layers } = shape;
  // The rows of the ends come last and take the corners, where the game turns their stairs into corner stairs.
  const slopeRows = [...eaveFacades, ...endFacades].flatMap((facade) =>
    layers.map((layer) => planSlopeRow(layout, facade, layer, layer)),
  );
  return [...slopeRows, ...planRidge(layout, shape, layers.length)];
}

function getRoofShape({ facades, width, depth }: HouseLayout): RoofShape {
  const ridgeAxis = width >= depth ? 'x' : 'z';
  const span = Math.min(width, depth);
  return {
    eaveFacades: facades.filter(({ axis }) => axis === ridgeAxis),
    endFacades: facades.filter(({ axis }) => axis !== ridgeAxis),
    layers: Array.from({ length: Math.floor(span / 2) }, (_, layer) => layer),
    hasRidgeRow: span % 2 === 1,
  };
}

function planSlopeRow(
  { materials, roofY }: HouseLayout,
  facade: Facade,
  layer: number,
  margin: number,
): Operation {
  const box = facade.getBox({ ...facade.getSpan(margin), minY: roofY + layer, inset: layer });
  return createStairs(box, materials.roofStairs, facade.inwardDirection);
}

function planRidge({ materials, roofY }: HouseLayout, shape: RoofShape, margin: number): Operation[] {
  if (!shape.hasRidgeRow) return [];
  const facade = shape.eaveFacades[0]!;
  const layerCount = shape.layers.length;
  const row = { ...facade.getSpan(margin), inset: layerCount };
  return [createFill(facade.getBox({ ...row, minY: roofY + layerCount }), `${materials.trimFamily}_slab`)];
}

/** One layer of a gable: the trim at both edges of the roof, and the wall between them. */
function planGableLayer(
  { materials, roofY, wallInset }: HouseLayout,
  facade: Facade,
  layer: number,
): Operation[] {
  const trimId = `${materials.trimFamily}_stairs`;
  const minY = roofY + layer;
  const edges = facade.getSpan(layer);
  const wall = facade.getSpan(layer + 1);
  const operations = [
    createStairs(facade.getBox({ from: edges.from, minY }), trimId, facade.endDirection),
    createStairs(facade.getBox({ from: edges.to, minY }), trimId, facade.startDirection),
  ];
  if (wall.from <= wall.to)
    operations.push(createFill(facade.getBox({ ...wall, minY, inset: wallInset }), materials.wall));
  if (wallInset > 0 && wall.from < wall.to) {
    operations.push(
      createBracket(facade.getBox({ from: wall.from, minY }), trimId, facade.startDirection),
      createBracket(facade.getBox({ from: wall.to, minY }), trimId, facade.endDirection),
    );
  }
  if (wallInset > 0 && wall.from === wall.to)
    operations.push(createBracket(facade.getBox({ ...wall, minY }), trimId, facade.inwardDirection));
  return operations;
}

function planGableDetails({ materials, roofY, wallInset }: HouseLayout, shape: RoofShape): Operation[] {
  const atticWindows = shape.endFacades.map((facade) => {
    const middleColumns = facade.getSpan(Math.floor(facade.lastColumn / 2));
    const box = facade.getBox({ ...middleColumns, minY: roofY + 1, maxY: roofY + 2, inset: wallInset });
    return createFill(box, materials.window);
  });
  const roofHeight = shape.layers.length + Number(shape.hasRidgeRow);
  const chimneyBox = shape.eaveFacades[0]!.getBox({
    from: CHIMNEY_INSET,
    minY: roofY + CHIMNEY_INSET,
    maxY: roofY + Math.min(CHIMNEY_HEIGHT, roofHeight) - 1,
    inset: CHIMNEY_INSET,
  });
  return [...atticWindows, createFill(chimneyBox, materials.foundation)];
}
