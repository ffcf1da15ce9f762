import { normalizeIdentifier } from '../../src/core/catalog/normalizeIdentifier';
import type { SharedRow } from '../../src/core/catalog/tables/tableRows';
import { groupIdsByValue } from './groupIdsByValue';
import type { Sources } from './loadSources';
import { NEWER_ENTITY_FAMILIES } from './supplements';

export function createEntityFamilyTable({ vanillaPacks }: Sources): SharedRow<readonly string[]>[] {
  const entries = vanillaPacks.BehaviorPack.entities
    .filter(({ families }) => families.length > 0)
    .map(({ id, families }) => [normalizeIdentifier(id), families] as const);
  return groupIdsByValue([...entries, ...Object.entries(NEWER_ENTITY_FAMILIES)]);
}
