import type { GameVersion } from '../catalog';
import { hasError } from './diagnostic';
import type { ParsedLine } from './syntaxTree';
import { analyzeLine } from './validation/analyzeLine';

/** Tells whether the game would load `line`, the parse of `text`. It loads a message with an unclosed brace. */
export function isRunnable(text: string, line: ParsedLine, engineVersion: GameVersion): boolean {
  if (hasError(line.diagnostics)) return false;
  const { diagnostics } = analyzeLine(text, engineVersion, line);
  return !hasError(diagnostics.filter(({ code }) => code !== 'unbalancedBrace'));
}
