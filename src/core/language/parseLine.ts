import type { GameVersion } from '../catalog';
import { LineReader } from './parser/LineReader';
import { readLine } from './parser/readLine';
import type { ParsedLine } from './syntaxTree';

/** Parses one line of a pack whose `min_engine_version` is `engineVersion`. Never throws. */
export function parseLine(text: string, engineVersion: GameVersion): ParsedLine {
  return readLine(new LineReader(text, engineVersion));
}
