import { getBoxVolume, type Vector3 } from '../../geometry/box';
import { createPlacement, type Operation } from '../Blueprint';
import { listFloorLevels, type HouseLayout } from './HouseLayout';
import { MIN_FLOOR_HEIGHT_FOR_FIXTURES } from './planFloors';

/** Close enough that no floor block is dark enough for monsters, even under the highest ceiling. */
const MAX_LIGHT_SPACING = 7;

export function planLights(layout: HouseLayout): Operation[] {
  if (!layout.hasLights) return [];
  return [
    ...listFloorLevels(layout).flatMap((floorY) => planFloorLights(layout, floorY)),
    ...planRoofLights(layout),
  ];
}

function planFloorLights(layout: HouseLayout, floorY: number): Operation[] {
  const { interior, materials, floorHeight } = layout;
  const ceilingY = floorY + floorHeight - 1;
  // The ladder occupies an interior of one block, so its light is set into the north wall.
  if (getBoxVolume(interior) === 1)
    return [createPlacement({ x: interior.min.x, y: floorY, z: interior.min.z - 1 }, materials.light)];
  if (floorHeight < MIN_FLOOR_HEIGHT_FOR_FIXTURES)
    return listGridPositions(layout, ceilingY).map((position) => createPlacement(position, materials.light));
  return listGridPositions(layout, ceilingY - 1).map((position) =>
    createPlacement(position, 'lantern', { hanging: true }),
  );
}

function planRoofLights(layout: HouseLayout): Operation[] {
  return listRoofLightPositions(layout).map((position) => createPlacement(position, 'lantern'));
}

/** Lanterns stand on the corners of a battlement, and in the attic under a pitched roof. */
function listRoofLightPositions(layout: HouseLayout): Vector3[] {
  const { roof, roofY } = layout;
  const { min, max } = layout.footprint;
  if (roof === 'flat') return [];
  if (roof === 'battlement')
    return [min.x, max.x].flatMap((x) => [min.z, max.z].map((z) => ({ x, y: roofY + 2, z })));
  return listGridPositions(layout, roofY);
}

function listGridPositions({ interior: { min, max } }: HouseLayout, y: number): Vector3[] {
  const zCoordinates = distributeLights(min.z, max.z);
  return distributeLights(min.x, max.x).flatMap((x) => zCoordinates.map((z) => ({ x, y, z })));
}

/** Divides the inclusive range into equal parts, and returns the middle of each. */
function distributeLights(first: number, last: number): number[] {
  const length = last - first + 1;
  const lightCount = Math.ceil(length / MAX_LIGHT_SPACING);
  return Array.from(
    { length: lightCount },
    (_, index) => first + Math.floor(((index + 0.5) * length) / lightCount),
  );
}
