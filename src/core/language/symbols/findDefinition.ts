import type { PackSource } from '../../pack/packSource';
import { findReferences } from './findReferences';
import { getSymbolKey, type PackSymbol, type SymbolIndex, type SymbolLocation } from './packSymbol';

/** Finds the start of a function's file, or the first command that adds an objective or a tag. */
export function findDefinition(
  source: PackSource,
  index: SymbolIndex,
  symbol: PackSymbol,
): SymbolLocation | undefined {
  const { kind } = symbol;
  if (kind !== 'function') return findReferences(index, symbol).find(({ isDefinition }) => isDefinition);

  const files = [...source.functions].filter(
    ([name]) => getSymbolKey({ kind, name }) === getSymbolKey(symbol),
  );
  const [name, file] = files.find(([functionName]) => functionName === symbol.name) ?? files[0] ?? [];
  if (name === undefined || file === undefined) return undefined;
  return { kind, name, path: file.path, line: 1, from: 0, to: 0, isDefinition: true };
}
