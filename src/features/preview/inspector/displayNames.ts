import type { Vector3 } from '../../../core/geometry/box';
import type { Entity } from '../../../core/simulator';
import { capitalizeText } from '../../../core/text/capitalizeText';

/** Converts `oak_planks` to `Oak Planks`. Names stay in English, as the identifiers in commands do. */
export function formatIdentifier(identifier: string): string {
  return identifier
    .slice(identifier.indexOf(':') + 1)
    .split('_')
    .map(capitalizeText)
    .join(' ');
}

/** The result can contain § codes. */
export function getEntityName({ name, type }: Entity): string {
  return name ?? formatIdentifier(type);
}

/** Formats a position as a command takes it, with at most two decimals. */
export function formatPosition({ x, y, z }: Vector3): string {
  return [x, y, z].map((coordinate) => Number(coordinate.toFixed(2))).join(' ');
}
