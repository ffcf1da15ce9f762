import { listSourceFiles, type PackSource } from '../../pack/packSource';
import { replaceRange } from '../textRange';
import { findReferences } from './findReferences';
import { formatName } from './formatName';
import type { PackSymbol, SymbolIndex, SymbolLocation } from './packSymbol';

export interface SymbolRename {
  readonly symbol: PackSymbol;
  readonly newName: string;
}

interface NameEdit {
  readonly location: SymbolLocation;
  readonly newName: string;
}

/**
 * Returns the new text of each file that mentions a renamed symbol, by its present path. `index` must be the
 * index of `source`. Unlike `planRename`, it does not check the new names.
 */
export function renameSymbols(
  source: PackSource,
  index: SymbolIndex,
  renames: readonly SymbolRename[],
): Map<string, string> {
  const files = listSourceFiles(source);
  const editsByPath = new Map<string, NameEdit[]>(files.map(({ path }) => [path, []]));
  for (const { symbol, newName } of renames) {
    for (const location of findReferences(index, symbol)) {
      // An imported pack may have two functions whose names differ only in letter case.
      const callsOtherFunction = location.name !== symbol.name && source.functions.has(location.name);
      if (!callsOtherFunction) editsByPath.get(location.path)?.push({ location, newName });
    }
  }

  const textByPath = new Map<string, string>();
  for (const { path, text } of files) {
    const edits = editsByPath.get(path) ?? [];
    if (edits.length > 0) textByPath.set(path, applyNameEdits(text, edits));
  }
  return textByPath;
}

function applyNameEdits(text: string, edits: readonly NameEdit[]): string {
  const lines = text.split('\n');
  // Later ranges go first, so that the earlier offsets of the same line stay valid.
  const sortedEdits = [...edits].sort((first, second) => second.location.from - first.location.from);
  for (const { location, newName } of sortedEdits) {
    const lineText = lines[location.line - 1] ?? '';
    const isQuoted = lineText[location.from - 1] === '"';
    lines[location.line - 1] = replaceRange(lineText, location, isQuoted ? newName : formatName(newName));
  }
  return lines.join('\n');
}
