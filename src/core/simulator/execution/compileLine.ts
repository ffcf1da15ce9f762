import type { GameVersion } from '../../catalog/gameVersion';
import { isRunnable } from '../../language/isRunnable';
import { parseLine } from '../../language/parseLine';
import type { ParsedLine } from '../../language/syntaxTree';

export type Instruction = Pick<ParsedLine, 'clauses' | 'command'>;

/** `blank` includes comments. `invalid` is a line that the game would refuse to load. */
export type CompiledLine = Instruction | 'blank' | 'invalid';

export function compileLine(text: string, engineVersion: GameVersion): CompiledLine {
  const line = parseLine(text, engineVersion);
  if (!isRunnable(text, line, engineVersion)) return 'invalid';
  return line.command === undefined && line.clauses.length === 0 ? 'blank' : line;
}
