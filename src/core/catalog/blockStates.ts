import type { Block, BlockStateDefinition, BlockStateValue } from './block';
import { compareVersions, type GameVersion } from './gameVersion';
import { hasIdentifier } from './registries';
import { STATE_EQUALS_VERSION } from './syntaxVersions';
import { getBlockStateTable, getLegacyStateTable } from './tables';

const statesById = new Map<string, ReadonlyMap<string, BlockStateDefinition>>();

/**
 * Returns the states that a command may write after a normalized block name, legacy ones included.
 * Returns undefined when the unmodified game has no such block.
 */
export function getBlockStates(id: string): ReadonlyMap<string, BlockStateDefinition> | undefined {
  let states = statesById.get(id);
  if (states === undefined && hasIdentifier('block', id)) {
    states = collectStates(id);
    statesById.set(id, states);
  }
  return states;
}

/** Returns a state's value, or its default when `block` does not set it. */
export function getBlockStateValue(block: Block, stateName: string): BlockStateValue | undefined {
  if (Object.hasOwn(block.states, stateName)) return block.states[stateName];
  return getBlockStates(block.id)?.get(stateName)?.defaultValue;
}

function collectStates(id: string): Map<string, BlockStateDefinition> {
  const legacy = getLegacyStateTable().get(id);
  const currentId = legacy?.upgrades[0]?.id ?? id;
  const currentStates = getBlockStateTable().get(currentId) ?? [];
  const legacyStates = legacy?.states.map((state) => ({ ...state, isLegacy: true })) ?? [];
  return new Map([...legacyStates, ...currentStates].map((state) => [state.name, state]));
}

export function getStateSeparator(engineVersion: GameVersion): '=' | ':' {
  return compareVersions(engineVersion, STATE_EQUALS_VERSION) >= 0 ? '=' : ':';
}
