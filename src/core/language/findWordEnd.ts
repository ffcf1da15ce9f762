import { DEFAULT_ENGINE_VERSION } from '../catalog';
import { LineReader } from './parser/LineReader';

/** Returns the end of the word that continues at `offset`, or `offset` when none does. */
export function findWordEnd(lineText: string, offset: number): number {
  const reader = new LineReader(lineText, DEFAULT_ENGINE_VERSION);
  reader.offset = offset;
  return offset + reader.readWord().length;
}
