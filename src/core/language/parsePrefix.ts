import type { GameVersion } from '../catalog';
import type { ActiveParameter, Expectation } from './expectation';
import { type CaretContext, LineReader } from './parser/LineReader';
import { readLine } from './parser/readLine';
import type { ParsedLine } from './syntaxTree';

export interface ParsedPrefix {
  readonly line: ParsedLine;
  /** What may be typed at the caret, across all overloads of the engine version. */
  readonly expectations: readonly Expectation[];
  /** The parameters that the caret may be in, also inside a selector, JSON or a message. */
  readonly activeParameters: readonly ActiveParameter[];
}

/** Parses the text before the caret, for completion and signatures. Never throws. */
export function parsePrefix(textBeforeCaret: string, engineVersion: GameVersion): ParsedPrefix {
  const caret: CaretContext = { expectations: [], activeParameters: [] };
  return { line: readLine(new LineReader(textBeforeCaret, engineVersion, caret)), ...caret };
}
