import type { GameVersion } from '../../catalog/gameVersion';
import type { Diagnostic } from '../../language/diagnostic';
import { parseLine } from '../../language/parseLine';
import type { CommandNode, ParsedLine } from '../../language/syntaxTree';
import { analyzeLine } from '../../language/validation/analyzeLine';

export type Instruction = Pick<ParsedLine, 'clauses' | 'command'>;

/** `blank` includes comments. `invalid` is a line that the game would refuse to load. */
export type CompiledLine = Instruction | 'blank' | 'invalid';

export function compileLine(text: string, engineVersion: GameVersion): CompiledLine {
  const line = parseLine(text, engineVersion);
  const { clauses, command } = line;
  const { diagnostics } = analyzeLine(text, engineVersion, line);
  if (diagnostics.some((diagnostic) => preventsLoading(diagnostic, command))) return 'invalid';
  return command === undefined && clauses.length === 0 ? 'blank' : { clauses, command };
}

/** The editor marks `say {hello` as an error, but the game accepts any brackets in a message. */
function preventsLoading({ severity, code, from }: Diagnostic, command: CommandNode | undefined): boolean {
  const lastValue = command?.arguments.at(-1)?.value;
  const isInMessage = lastValue?.kind === 'message' && from >= lastValue.from;
  return severity === 'error' && !(code === 'unbalancedBrace' && isInMessage);
}
