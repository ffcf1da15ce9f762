import { type GameVersion, getBlockStates, resolveBlock } from '../../catalog';
import type { StatePair } from '../java/javaBlockStates';
import { formatBlockStates } from './formatBlockStates';

/**
 * A placed block needs only the states that differ from their defaults. A block that is tested for needs them
 * all, because its data value matched exactly one variant.
 */
export function formatUpgradedBlock(
  name: string,
  dataValue: number,
  isPlaced: boolean,
  version: GameVersion,
): string {
  const block = dataValue < 0 ? undefined : resolveBlock(name, dataValue);
  if (!block) return name;
  const states = [...(getBlockStates(block.id)?.values() ?? [])].flatMap((state): StatePair[] => {
    const value = block.states[state.name] ?? state.defaultValue;
    return state.isLegacy || (isPlaced && value === state.defaultValue) ? [] : [[state.name, value]];
  });
  const id = name.startsWith('minecraft:') ? `minecraft:${block.id}` : block.id;
  return states.length === 0 ? id : `${id} ${formatBlockStates(states, version)}`;
}
