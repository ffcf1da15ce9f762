import type { Block } from './block';
import { isCustomIdentifier, normalizeIdentifier } from './normalizeIdentifier';
import { hasIdentifier } from './registries';
import { getDataValueTable, getLegacyStateTable } from './tables';
import type { LegacyStates } from './tables/tableRows';

/**
 * Converts a block as a command writes it to its current id and states: both `wool 14` and
 * `wool ["color"="red"]` give `red_wool`. A data value without a meaning, such as -1, is ignored.
 * Returns undefined for an unknown name in the `minecraft` namespace. It does not validate states.
 */
export function resolveBlock(
  name: string,
  dataValue?: number,
  states: Block['states'] = {},
): Block | undefined {
  const id = normalizeIdentifier(name);
  if (!hasIdentifier('block', id)) return isCustomIdentifier(id) ? { id, states } : undefined;

  const upgrade = dataValue === undefined ? undefined : getDataValueTable().get(id)?.[dataValue];
  if (upgrade !== undefined) return { id: upgrade.id ?? id, states: { ...upgrade.states, ...states } };

  const legacy = getLegacyStateTable().get(id);
  return legacy === undefined ? { id, states } : upgradeLegacyStates({ id, states }, legacy);
}

function upgradeLegacyStates({ id, states }: Block, legacy: LegacyStates): Block {
  const currentStates = { ...states };
  let hasLegacyState = false;
  let upgradeIndex = 0;
  for (const { name, values, defaultValue } of legacy.states) {
    const valueIndex = Math.max(0, values.indexOf(states[name] ?? defaultValue));
    upgradeIndex = upgradeIndex * values.length + valueIndex;
    hasLegacyState ||= name in states;
    delete currentStates[name];
  }
  const upgrade = legacy.upgrades[upgradeIndex];
  return {
    id: upgrade?.id ?? id,
    states: hasLegacyState ? { ...upgrade?.states, ...currentStates } : states,
  };
}
