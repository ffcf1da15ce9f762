import { type GameVersion, getStateSeparator } from '../../catalog';
import type { StatePair } from '../java/javaBlockStates';

export function formatBlockStates(states: readonly StatePair[], engineVersion: GameVersion): string {
  const separator = getStateSeparator(engineVersion);
  return `[${states.map((pair) => pair.map((part) => JSON.stringify(part)).join(separator)).join(',')}]`;
}
