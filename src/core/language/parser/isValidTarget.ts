import { DEFAULT_ENGINE_VERSION } from '../../catalog';
import { hasError } from '../diagnostic';
import { LineReader } from './LineReader';
import { readSelector } from './readSelector';

/** Tells whether `text`, a string inside rawtext, is a name or one well-formed selector. */
export function isValidTarget(text: string): boolean {
  if (!text.startsWith('@')) return true;
  // Selector syntax is the same in every engine version.
  const reader = new LineReader(text, DEFAULT_ENGINE_VERSION);
  readSelector(reader);
  return !hasError(reader.diagnostics) && reader.skipSpaces() === text.length;
}
