import { getEntityFamilyTable } from './tables';

const UNSUMMONABLE_IDS = new Set(['player', 'item', 'falling_block', 'painting']);

/** Returns every family that an entity type can have: a villager lists all professions. */
export function getEntityFamilies(id: string): readonly string[] {
  return getEntityFamilyTable().get(id) ?? [];
}

/** False for the normalized ids that a selector's `type` accepts and `summon` does not. */
export function canSummonEntity(id: string): boolean {
  return !UNSUMMONABLE_IDS.has(id);
}
