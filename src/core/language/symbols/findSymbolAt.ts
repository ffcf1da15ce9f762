import type { GameVersion } from '../../catalog';
import { getLineSymbols } from './getLineSymbols';
import type { LineSymbol } from './packSymbol';

/** Finds the symbol that a caret at `offset` is in or next to. */
export function findSymbolAt(
  lineText: string,
  offset: number,
  engineVersion: GameVersion,
): LineSymbol | undefined {
  return getLineSymbols(lineText, engineVersion).find(({ from, to }) => from <= offset && offset <= to);
}
