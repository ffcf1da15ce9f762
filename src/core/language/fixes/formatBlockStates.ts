import { compareVersions, type GameVersion, STATE_EQUALS_VERSION } from '../../catalog';
import type { StatePair } from '../java/javaBlockStates';

export function formatBlockStates(states: readonly StatePair[], engineVersion: GameVersion): string {
  const separator = compareVersions(engineVersion, STATE_EQUALS_VERSION) >= 0 ? '=' : ':';
  return `[${states.map((pair) => pair.map((part) => JSON.stringify(part)).join(separator)).join(',')}]`;
}
