import escapeStringRegexp from 'escape-string-regexp';
import { indexPackSymbols, renameSymbols, type SymbolCache, type SymbolRename } from '../language';
import type { FileChange } from '../pack/packFiles';
import { getFunctionName, MANIFEST_PATH } from '../pack/packPaths';
import type { Task } from '../scheduler';
import { listEntryFiles, type PackEntry } from './packEntry';
import { createTextChanges, readTextFiles, type PackReader } from './PackReader';

export interface MovePlan {
  readonly changes: readonly FileChange[];
  /** Files other than functions that still name a moved function, such as scripts and entity definitions. */
  readonly mentioningPaths: readonly string[];
}

/** Plans to move `entry`, and to update the calls and tick.json entries of the functions in it. */
export function* planMove(
  pack: PackReader,
  entry: PackEntry,
  newPath: string,
  symbolCache?: SymbolCache,
): Task<MovePlan> {
  const { source } = pack;
  const moves = listEntryFiles(pack.paths, entry).map(
    (path) => ({ kind: 'move', path, destinationPath: newPath + path.slice(entry.path.length) }) as const,
  );
  const renames = moves.flatMap(({ path, destinationPath }): SymbolRename[] => {
    const [name, newName] = [path, destinationPath].map(getFunctionName);
    return name === undefined || newName === undefined
      ? []
      : [{ symbol: { kind: 'function', name }, newName }];
  });
  if (renames.length === 0) return { changes: moves, mentioningPaths: [] };

  const textByPath = renameSymbols(source, yield* indexPackSymbols(source, symbolCache), renames);
  const mentioningPaths = yield* findMentioningPaths(
    pack,
    renames.map(({ symbol }) => symbol.name),
  );
  return { changes: [...createTextChanges(textByPath), ...moves], mentioningPaths };
}

/** A mention is the whole name, after the word `function` or at the start of a string. */
function* findMentioningPaths(pack: PackReader, functionNames: readonly string[]): Task<string[]> {
  const pattern = new RegExp(
    `(function\\s+|["'\`])(${functionNames.map(escapeStringRegexp).join('|')})(?![\\w/.:-])`,
    'i',
  );
  const ignoredPaths = [MANIFEST_PATH, pack.source.tickJson?.path];
  const mentioningPaths: string[] = [];
  for (const { path, text } of readTextFiles(pack)) {
    const isCandidate = getFunctionName(path) === undefined && !ignoredPaths.includes(path);
    if (isCandidate && pattern.test(text)) mentioningPaths.push(path);
    yield;
  }
  return mentioningPaths;
}
