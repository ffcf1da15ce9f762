import type { Block, BlockStateDefinition } from '../../src/core/catalog/block';
import type { SharedRow } from '../../src/core/catalog/tables/tableRows';
import { groupIdsByValue } from './groupIdsByValue';
import type { Sources } from './loadSources';

export function createBlockStateTable({ latestRelease }: Sources): SharedRow<BlockStateDefinition[]>[] {
  const entries = [...latestRelease.palette].map(
    ([id, permutations]) => [id, describeStates(permutations, latestRelease.defaultBlocks.get(id))] as const,
  );
  return groupIdsByValue(entries.filter(([, states]) => states.length > 0));
}

/** Without `defaultBlock`, the first permutation holds the defaults. */
export function describeStates(
  permutations: readonly Block[],
  defaultBlock = permutations[0],
): BlockStateDefinition[] {
  return Object.entries(defaultBlock?.states ?? {}).map(([name, defaultValue]) => ({
    name,
    values: [...new Set(permutations.flatMap(({ states }) => states[name] ?? []))],
    defaultValue,
  }));
}
