import type { GameMode } from './Entity';

/** The simulated world's default game mode is survival. */
const SPELLINGS: readonly (readonly [GameMode, ...string[]])[] = [
  ['survival', 's', '0', 'default', 'd', '5'],
  ['creative', 'c', '1'],
  ['adventure', 'a', '2'],
  ['spectator', '6'],
];

export function parseGameMode(text: string): GameMode | undefined {
  return SPELLINGS.find((spellings) => spellings.includes(text))?.[0];
}
