import { DEFAULT_ENGINE_VERSION, type GameVersion } from '../catalog/gameVersion';
import { getFunctionPath } from './packPaths';
import { readCustomIdentifiers } from './readCustomIdentifiers';

/** The decoded part of a pack that the language service and the simulator read. Immutable. */
export interface PackSource {
  /** The manifest's `min_engine_version`, which selects the syntax. */
  readonly engineVersion: GameVersion;
  /** Keyed by function name, such as `cottage/roof`. */
  readonly functions: ReadonlyMap<string, SourceFile>;
  readonly tickJson?: SourceFile;
  readonly customIdentifiers: CustomIdentifiers;
}

/** An unchanged file keeps its object identity from one PackSource to the next, so it can key a WeakMap. */
export interface SourceFile {
  readonly path: string;
  /** Without a BOM, and with `\n` line ends. */
  readonly text: string;
}

/** The names that the pack's own files define. */
export interface CustomIdentifiers {
  readonly blocks: readonly string[];
  readonly items: readonly string[];
  readonly entities: readonly string[];
  readonly entityEvents: readonly string[];
  readonly entityFamilies: readonly string[];
  readonly structures: readonly string[];
  readonly lootTables: readonly string[];
}

/** Creates the source of a pack that exists only in memory. */
export function createPackSource(
  textByFunctionName: Readonly<Record<string, string>>,
  overrides: Partial<Omit<PackSource, 'functions'>> = {},
): PackSource {
  const functions = new Map(
    Object.entries(textByFunctionName).map(([name, text]) => [name, { path: getFunctionPath(name), text }]),
  );
  const customIdentifiers = readCustomIdentifiers([], []);
  return { engineVersion: DEFAULT_ENGINE_VERSION, functions, customIdentifiers, ...overrides };
}

/** Lists the functions, and then tick.json. */
export function listSourceFiles({ functions, tickJson }: PackSource): SourceFile[] {
  return [...functions.values(), ...(tickJson ? [tickJson] : [])];
}
