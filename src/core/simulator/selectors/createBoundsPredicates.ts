import { getDistance } from '../../geometry/vector';
import type { Filter } from '../../language/syntaxTree';
import { PLAYER_TYPE } from '../entities/EntityRegistry';
import { wrapDegrees } from '../execution/coordinates';
import { findFilterNumber, type EntityPredicate } from './filterValues';

/** A player's hitbox, in blocks. Used for every entity. */
const HITBOX_WIDTH = 0.6;
const HITBOX_HEIGHT = 1.8;

type PredicateFactory = (...values: (number | undefined)[]) => EntityPredicate;

const FACTORY_BY_KEYS: readonly (readonly [keys: readonly string[], PredicateFactory])[] = [
  [['rm', 'r'], createDistancePredicate],
  [['dx', 'dy', 'dz'], createVolumePredicate],
  [['lm', 'l'], createLevelPredicate],
  [['rxm', 'rx'], createPitchPredicate],
  [['rym', 'ry'], createYawPredicate],
];

/** Creates the predicates of the selector keys that act in groups, such as `rm` with `r`. */
export function createBoundsPredicates(filters: readonly Filter[]): EntityPredicate[] {
  if (filters.length === 0) return [];
  return FACTORY_BY_KEYS.flatMap(([keys, createPredicate]) => {
    const values = keys.map((key) => findFilterNumber(filters, key));
    return values.some((value) => value !== undefined) ? createPredicate(...values) : [];
  });
}

function createDistancePredicate(min = 0, max = Infinity): EntityPredicate {
  return (entity, origin, context) => {
    const distance = getDistance(entity.position, origin);
    return entity.dimension === context.dimension && distance >= min && distance <= max;
  };
}

function createVolumePredicate(dx = 0, dy = 0, dz = 0): EntityPredicate {
  return ({ position, dimension }, origin, context) =>
    dimension === context.dimension &&
    overlapsBlockSpan(position.x - HITBOX_WIDTH / 2, HITBOX_WIDTH, origin.x, dx) &&
    overlapsBlockSpan(position.y, HITBOX_HEIGHT, origin.y, dy) &&
    overlapsBlockSpan(position.z - HITBOX_WIDTH / 2, HITBOX_WIDTH, origin.z, dz);
}

/** The span covers the block at `origin` and `extent` further blocks, in either direction. */
function overlapsBlockSpan(hitboxStart: number, hitboxSize: number, origin: number, extent: number): boolean {
  const spanStart = Math.floor(origin) + Math.min(extent, 0);
  const spanEnd = spanStart + Math.abs(extent) + 1;
  return hitboxStart < spanEnd && hitboxStart + hitboxSize > spanStart;
}

function createLevelPredicate(min = 0, max = Infinity): EntityPredicate {
  return ({ type, level }) => type === PLAYER_TYPE && level >= min && level <= max;
}

function createPitchPredicate(min = -90, max = 90): EntityPredicate {
  return ({ rotation }) => rotation.pitch >= min && rotation.pitch <= max;
}

/** The range runs clockwise from `min` to `max`, so `rym=135,ry=-135` passes through north. */
function createYawPredicate(min = -180, max = 180): EntityPredicate {
  const getClockwiseAngle = (yaw: number): number => wrapDegrees(yaw - min - 180) + 180;
  return ({ rotation }) => max - min >= 360 || getClockwiseAngle(rotation.yaw) <= getClockwiseAngle(max);
}
