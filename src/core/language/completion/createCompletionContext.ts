import type { PackSource } from '../../pack/packSource';
import type { SymbolIndex, SymbolKind } from '../symbols/packSymbol';
import type { CompletionContext, CompletionSnippet } from './completion';

export function createCompletionContext(
  source: PackSource,
  symbolIndex: SymbolIndex,
  snippets: readonly CompletionSnippet[],
): CompletionContext {
  return {
    engineVersion: source.engineVersion,
    functionNames: [...source.functions.keys()].sort(),
    customIdentifiers: source.customIdentifiers,
    objectives: listNamesByUse(symbolIndex, 'objective'),
    tags: listNamesByUse(symbolIndex, 'tag'),
    scoreHolders: listNamesByUse(symbolIndex, 'scoreHolder'),
    snippets,
  };
}

/** Among names used equally often the longest comes first, because a half-typed name is in the index too. */
function listNamesByUse(symbolIndex: SymbolIndex, kind: SymbolKind): string[] {
  return [...symbolIndex[kind]]
    .map(([name, locations]) => ({ name, useCount: locations.length }))
    .sort((first, second) => second.useCount - first.useCount || second.name.length - first.name.length)
    .map(({ name }) => name);
}
