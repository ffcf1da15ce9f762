import { containsPosition, createBox, type Vector3 } from '../../geometry/box';
import { PLAYER_CLEARANCE } from '../Blueprint';

/** Each charge becomes two entities. More would stall the game, and exceed the preview's MAX_ENTITY_COUNT. */
export const MAX_CHARGE_COUNT = 900;

export interface ChargeLayout {
  /** Opposite corners of the region, walls included, relative to the player. */
  readonly from: Vector3;
  readonly to: Vector3;
  readonly spacing: number;
}

/**
 * Returns the positions of the TNT: one block inside the region's four walls, `spacing` apart along each wall and
 * upwards. It stops after the layer that exceeds MAX_CHARGE_COUNT, so that refusing a huge region is quick.
 */
export function listCharges({ from, to, spacing }: ChargeLayout): Vector3[] {
  const { min, max } = createBox(from, to);
  const [westX, eastX, northZ, southZ] = [min.x + 1, max.x - 1, min.z + 1, max.z - 1];
  const wallColumns = [
    ...listSteps(westX, eastX, spacing).flatMap((x) => [northZ, southZ].map((z) => ({ x, z }))),
    ...listSteps(northZ, southZ, spacing).flatMap((z) => [westX, eastX].map((x) => ({ x, z }))),
  ];
  const uniqueColumns = [
    ...new Map(wallColumns.map((column) => [`${column.x},${column.z}`, column])).values(),
  ];

  const charges: Vector3[] = [];
  for (const y of listSteps(min.y + 1, max.y - 1, spacing)) {
    const layer = uniqueColumns.map(({ x, z }) => ({ x, y, z }));
    charges.push(...layer.filter((position) => !containsPosition(PLAYER_CLEARANCE, position)));
    if (charges.length > MAX_CHARGE_COUNT) break;
  }
  return charges;
}

function listSteps(first: number, last: number, step: number): number[] {
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}
