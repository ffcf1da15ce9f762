import type { PackSource } from '../../pack/packSource';
import { findDefinition } from './findDefinition';
import { findReferences } from './findReferences';
import { formatName } from './formatName';
import { getSymbolKey, type PackSymbol, type SymbolIndex } from './packSymbol';
import { renameSymbols } from './renameSymbols';

export type RenamePlan =
  /** The new text of each changed file, by its present path. The caller moves a renamed function's file. */
  | {
      readonly kind: 'planned';
      readonly textByPath: ReadonlyMap<string, string>;
    }
  /** The name is empty, or has a character that is not safe in every syntax that may mention it. */
  | { readonly kind: 'invalidName' }
  /** Renaming would merge two symbols. */
  | { readonly kind: 'nameTaken' };

/** `index` must be the index of `source`. */
export function planRename(
  source: PackSource,
  index: SymbolIndex,
  symbol: PackSymbol,
  newName: string,
): RenamePlan {
  const newSymbol = { kind: symbol.kind, name: newName };
  if (!isValidName(newSymbol)) return { kind: 'invalidName' };
  if (getSymbolKey(newSymbol) !== getSymbolKey(symbol) && isNameTaken(source, index, newSymbol))
    return { kind: 'nameTaken' };

  return { kind: 'planned', textByPath: renameSymbols(source, index, [{ symbol, newName }]) };
}

/** Only a function's name may need quotes: the others may stand in a selector inside a JSON string. */
function isValidName({ kind, name }: PackSymbol): boolean {
  if (kind === 'function') return /^[^"\\\n]+$/.test(name);
  return formatName(name) === name && !/^(\*|#+)$/.test(name);
}

/** A call to a missing function does not take its name: renaming a file to it repairs the call. */
function isNameTaken(source: PackSource, index: SymbolIndex, symbol: PackSymbol): boolean {
  if (symbol.kind === 'function') return findDefinition(source, index, symbol) !== undefined;
  return findReferences(index, symbol).length > 0;
}
