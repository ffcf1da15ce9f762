import type { Box } from '../../../core/geometry/box';
import { floorVector } from '../../../core/geometry/vector';
import type { Entity } from '../../../core/simulator';

/** Entities of one type and name in one block, drawn as one figure. */
export interface EntityGroup {
  readonly entity: Entity;
  readonly count: number;
}

/** Each figure costs one draw call. */
const MAX_GROUP_COUNT = 100;

export function groupEntities(entities: readonly Entity[]): EntityGroup[] {
  const groups = new Map<string, EntityGroup>();
  for (const entity of entities) {
    if (entity.dimension !== 'overworld') continue;
    const { x, y, z } = floorVector(entity.position);
    const key = `${x},${y},${z},${entity.type},${entity.name}`;
    const group = groups.get(key);
    if (group) groups.set(key, { entity: group.entity, count: group.count + 1 });
    else if (groups.size < MAX_GROUP_COUNT) groups.set(key, { entity, count: 1 });
  }
  return [...groups.values()];
}

/** Returns the two blocks that a figure stands in. */
export function getEntityBox({ position }: Entity): Box {
  const feet = floorVector(position);
  return { min: feet, max: { ...feet, y: feet.y + 1 } };
}
