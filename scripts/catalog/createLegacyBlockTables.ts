import type { Block } from '../../src/core/catalog/block';
import { compareVersions } from '../../src/core/catalog/gameVersion';
import { BLOCK_DATA_REMOVAL_VERSION } from '../../src/core/catalog/syntaxVersions';
import type { BlockUpgrade, LegacyStates, SharedRow } from '../../src/core/catalog/tables/tableRows';
import { describeStates } from './createBlockStateTable';
import { groupIdsByValue } from './groupIdsByValue';
import { LEGACY_BLOCK_NAMES } from './legacyNames';
import type { Release, Sources } from './loadSources';
import { upgradeBlock } from './upgradeBlock';

/** For each block name, the states that it once had, and the current block for each of their values. */
export function createLegacyStateTable(sources: Sources): SharedRow<LegacyStates>[] {
  const entries = [...getOldestPalette(sources, sources.releases)].map(
    ([name, permutations]) => [name, describeLegacyStates(sources, name, permutations)] as const,
  );
  return groupIdsByValue(
    entries.filter(([name, { states }]) => states.length > 0 || LEGACY_BLOCK_NAMES.includes(name)),
  );
}

/** For each block name, the current block for each data value. */
export function createDataValueTable(sources: Sources): SharedRow<BlockUpgrade[]>[] {
  const releases = sources.releases.filter(
    ({ version }) => compareVersions(version, BLOCK_DATA_REMOVAL_VERSION) < 0,
  );
  const palette = getOldestPalette(sources, releases);
  const entries = [...palette.keys()].map((name) => {
    const blocks = sources.dataValueMap.get(name) ?? inferDataValues(sources, palette, name);
    const upgrades = Array.from(blocks, (block = blocks[0]) => describeUpgrade(sources, name, block));
    // An unknown data value resolves as 0 does, so trailing copies of that upgrade say nothing.
    const lastDistinctIndex = upgrades.findLastIndex(
      (upgrade) => JSON.stringify(upgrade) !== JSON.stringify(upgrades[0]),
    );
    return [name, upgrades.slice(0, lastDistinctIndex + 1)] as const;
  });
  return groupIdsByValue(entries.filter(([, upgrades]) => upgrades.length > 0));
}

/** Returns the permutations of each accepted name in the first of `releases` that has the name. */
function getOldestPalette(sources: Sources, releases: readonly Release[]): Release['palette'] {
  const entries = releases.toReversed().flatMap(({ palette }) => [...palette]);
  return new Map(
    entries.filter(([name]) => sources.latestRelease.palette.has(name) || LEGACY_BLOCK_NAMES.includes(name)),
  );
}

function describeLegacyStates(sources: Sources, name: string, permutations: readonly Block[]): LegacyStates {
  const defaultStates = permutations[0]?.states ?? {};
  const upgradeStates = (states: Block['states']): Block =>
    upgradeBlock({ id: name, states: { ...defaultStates, ...states } }, sources.blockUpgradeSchemas);

  const defaultBlock = upgradeStates({});
  const removedStates = describeStates(permutations).filter((state) => !(state.name in defaultBlock.states));
  const blocks = removedStates
    .reduce<Block['states'][]>(
      (combinations, state) =>
        combinations.flatMap((combination) =>
          state.values.map((value) => ({ ...combination, [state.name]: value })),
        ),
      [{}],
    )
    .map(upgradeStates);
  const isDerivedState = (stateName: string): boolean =>
    blocks.some(({ states }) => states[stateName] !== defaultBlock.states[stateName]);
  return {
    states: removedStates,
    upgrades: blocks.map((block) => createUpgrade(name, block, isDerivedState)),
  };
}

/** The data value map ends at 1.12. A later block numbers its states as an earlier one with the same states. */
function inferDataValues(
  sources: Sources,
  palette: Release['palette'],
  name: string,
): readonly (Block | undefined)[] {
  const permutations = palette.get(name) ?? [];
  const getStateNames = (id: string): string[] => Object.keys(palette.get(id)?.[0]?.states ?? {}).sort();
  if (getStateNames(name).length <= 1) return permutations;

  const similarBlocks = [...sources.dataValueMap].find(
    ([id]) => getStateNames(id).join() === getStateNames(name).join(),
  )?.[1];
  return similarBlocks?.map((block) => block && { id: name, states: block.states }) ?? [];
}

function describeUpgrade(sources: Sources, name: string, oldBlock: Block | undefined): BlockUpgrade {
  if (oldBlock === undefined) return {};
  const block = upgradeBlock(oldBlock, sources.blockUpgradeSchemas);
  const { palette, defaultBlocks } = sources.latestRelease;
  const currentStates = describeStates(palette.get(block.id) ?? [], defaultBlocks.get(block.id));
  return createUpgrade(name, block, (stateName) => {
    const state = currentStates.find((currentState) => currentState.name === stateName);
    return (
      state?.values.some((value) => value === block.states[stateName] && value !== state.defaultValue) ??
      false
    );
  });
}

function createUpgrade(
  name: string,
  block: Block,
  shouldKeepState: (stateName: string) => boolean,
): BlockUpgrade {
  const states = Object.entries(block.states).filter(([stateName]) => shouldKeepState(stateName));
  return {
    id: block.id === name ? undefined : block.id,
    states: states.length === 0 ? undefined : Object.fromEntries(states),
  };
}
