import { compareVersions, type GameVersion } from '../../catalog';
import type { PackSource, SourceFile } from '../../pack/packSource';
import { readTickJson } from '../../pack/tickJson';
import type { Task } from '../../scheduler';
import { getLineSymbols } from './getLineSymbols';
import {
  getSymbolKey,
  type LineSymbol,
  type SymbolIndex,
  type SymbolKind,
  type SymbolLocation,
} from './packSymbol';

/** Keyed by path. With the cache of the previous run, only new lines of changed files are parsed. */
export type SymbolCache = Map<string, IndexedFile>;

interface IndexedFile {
  readonly file: SourceFile;
  readonly engineVersion: GameVersion;
  readonly locations: readonly SymbolLocation[];
  readonly symbolsByLineText: ReadonlyMap<string, readonly LineSymbol[]>;
}

type MutableSymbolIndex = Record<SymbolKind, Map<string, SymbolLocation[]>>;

const CHARACTERS_PER_STEP = 2048;
const LOCATIONS_PER_STEP = 4096;

export function* indexPackSymbols(source: PackSource, cache: SymbolCache = new Map()): Task<SymbolIndex> {
  const index: MutableSymbolIndex = {
    function: new Map(),
    objective: new Map(),
    tag: new Map(),
    scoreHolder: new Map(),
  };
  const removedPaths = new Set(cache.keys());
  for (const file of source.functions.values()) {
    yield;
    const indexedFile = yield* indexFile(file, source.engineVersion, cache.get(file.path));
    cache.set(file.path, indexedFile);
    removedPaths.delete(file.path);
    yield* addLocations(index, indexedFile.locations);
  }
  if (source.tickJson) yield* addLocations(index, listTickLocations(source.tickJson));
  for (const path of removedPaths) cache.delete(path);
  return index;
}

function* indexFile(
  file: SourceFile,
  engineVersion: GameVersion,
  cached: IndexedFile | undefined,
): Task<IndexedFile> {
  const previous = cached && compareVersions(cached.engineVersion, engineVersion) === 0 ? cached : undefined;
  if (previous?.file === file) return previous;

  const locations: SymbolLocation[] = [];
  const symbolsByLineText = new Map<string, readonly LineSymbol[]>();
  let line = 0;
  let stepLength = 0;
  for (const lineText of file.text.split('\n')) {
    line++;
    stepLength += lineText.length + 1;
    if (stepLength > CHARACTERS_PER_STEP) {
      stepLength = 0;
      yield;
    }
    const symbols = previous?.symbolsByLineText.get(lineText) ?? getLineSymbols(lineText, engineVersion);
    symbolsByLineText.set(lineText, symbols);
    for (const { kind, name, from, to, isDefinition } of symbols)
      locations.push({ kind, name, from, to, isDefinition, path: file.path, line });
  }
  return { file, engineVersion, locations, symbolsByLineText };
}

function* addLocations(index: MutableSymbolIndex, locations: readonly SymbolLocation[]): Task<void> {
  let locationCount = 0;
  for (const location of locations) {
    if (++locationCount % LOCATIONS_PER_STEP === 0) yield;
    const key = getSymbolKey(location);
    const symbolLocations = index[location.kind].get(key);
    if (symbolLocations) symbolLocations.push(location);
    else index[location.kind].set(key, [location]);
  }
}

function listTickLocations({ path, text }: SourceFile): SymbolLocation[] {
  const result = readTickJson(text);
  if (result.kind !== 'parsed') return [];
  return result.entries.map(({ functionName, line, from, to }) => ({
    kind: 'function',
    name: functionName,
    from,
    to,
    isDefinition: false,
    path,
    line,
  }));
}
