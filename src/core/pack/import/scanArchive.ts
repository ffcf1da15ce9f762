import { getBaseName } from '../../paths/relativePaths';
import type { AsyncTask } from '../../scheduler';
import { readManifest, type Manifest } from '../manifest';
import type { NamedFile } from '../packFiles';
import { MANIFEST_PATH } from '../packPaths';
import { readText } from '../packText';
import { DEFAULT_LANGUAGE_PATH, readPackTitle, type PackTitle } from '../packTitle';
import type { ArchiveEntry, ArchiveReader } from './ArchiveReader';
import { getDirectoryPrefix, getFileStem } from './entryPath';
import type { SkippedContent } from './importResult';

export interface BehaviorPackContent extends PackTitle {
  readonly kind: 'behaviorPack';
  readonly manifest: Manifest;
  /** With paths relative to the manifest's directory. */
  readonly entries: readonly ArchiveEntry[];
}

export type ArchiveContent = BehaviorPackContent | SkippedContent;

const NESTED_ARCHIVE_PATTERN = /\.(mcpack|mcaddon|mcworld|mctemplate|zip)$/i;

/** In order of precedence, since one manifest can list modules of several types. */
const MODULE_TYPES = [
  { kind: 'behaviorPack', pattern: /^(data|script|javascript|client_data)$/i },
  { kind: 'resourcePack', pattern: /^resources$/i },
  { kind: 'skinPack', pattern: /^(skin_pack|persona_piece)$/i },
  { kind: 'world', pattern: /^world_template$/i },
] as const;

/** Files that identify content without a manifest. */
const MARKER_FILES = [
  { kind: 'javaPack', pattern: /(^|\/)(pack\.mcmeta|fabric\.mod\.json|(neoforge\.)?mods\.toml)$/i },
  { kind: 'world', pattern: /(^|\/)level\.dat$/i },
] as const;

/** Finds every pack and world in an archive, at any depth. Inflates only manifests and nested archives. */
export async function* scanArchive(
  reader: ArchiveReader,
  archive: NamedFile,
  depth = 1,
): AsyncTask<ArchiveContent[]> {
  const archiveName = getFileStem(archive.name);
  const entries = yield* reader.listEntries(archive.bytes, depth);
  const { entriesByPackPrefix, looseEntries } = groupEntriesByPack(entries);
  const contents: ArchiveContent[] = [];

  for (const [prefix, packEntries] of entriesByPackPrefix) {
    contents.push(yield* identifyPack(reader, packEntries, getBaseName(prefix.slice(0, -1)) || archiveName));
  }
  for (const entry of looseEntries.filter(({ path }) => NESTED_ARCHIVE_PATTERN.test(path))) {
    const bytes = yield* reader.readEntry(entry);
    contents.push(...(yield* scanArchive(reader, { name: entry.path, bytes }, depth + 1)));
  }
  for (const { kind, pattern } of MARKER_FILES) {
    if (looseEntries.some(({ path }) => pattern.test(path))) contents.push({ kind, name: archiveName });
  }
  return contents;
}

interface GroupedEntries {
  readonly entriesByPackPrefix: Map<string, ArchiveEntry[]>;
  readonly looseEntries: ArchiveEntry[];
}

/** Assigns each entry to the outermost directory above it that holds a manifest. */
function groupEntriesByPack(entries: readonly ArchiveEntry[]): GroupedEntries {
  const packPrefixes = new Set(findPrefixes(entries, MANIFEST_PATH));
  // A world template has its own manifest, which must not hide the packs below it.
  for (const worldPrefix of findPrefixes(entries, 'level.dat')) packPrefixes.delete(worldPrefix);

  const groups: GroupedEntries = { entriesByPackPrefix: new Map(), looseEntries: [] };
  for (const entry of entries) {
    const prefix = findOutermostPrefix(entry.path, packPrefixes);
    if (prefix === undefined) {
      groups.looseEntries.push(entry);
      continue;
    }
    const packEntries = groups.entriesByPackPrefix.get(prefix) ?? [];
    packEntries.push({ ...entry, path: entry.path.slice(prefix.length) });
    groups.entriesByPackPrefix.set(prefix, packEntries);
  }
  return groups;
}

function findPrefixes(entries: readonly ArchiveEntry[], fileName: string): string[] {
  return entries
    .filter(({ path }) => getBaseName(path).toLowerCase() === fileName)
    .map(({ path }) => getDirectoryPrefix(path));
}

function findOutermostPrefix(path: string, prefixes: ReadonlySet<string>): string | undefined {
  let prefix = '';
  for (const segment of path.split('/')) {
    if (prefixes.has(prefix)) return prefix;
    prefix += `${segment}/`;
  }
  return undefined;
}

async function* identifyPack(
  reader: ArchiveReader,
  entries: readonly ArchiveEntry[],
  fallbackName: string,
): AsyncTask<ArchiveContent> {
  const files = new Map<string, Uint8Array>();
  for (const path of [MANIFEST_PATH, DEFAULT_LANGUAGE_PATH]) {
    const entry = entries.find((candidate) => candidate.path.toLowerCase() === path.toLowerCase());
    if (entry) files.set(path, yield* reader.readEntry(entry));
  }
  const title = readPackTitle(files);
  const name = title.name || fallbackName;
  const result = readManifest(readText(files, MANIFEST_PATH));
  if (result.kind !== 'parsed') return { kind: 'invalidManifest', name, cause: result };

  const { manifest } = result;
  const kind = MODULE_TYPES.find(({ pattern }) =>
    manifest.modules.some(({ type }) => pattern.test(type)),
  )?.kind;
  if (!kind) return { kind: 'invalidManifest', name, cause: { kind: 'missingSection', section: 'modules' } };
  return kind === 'behaviorPack' ? { kind, ...title, name, manifest, entries } : { kind, name };
}
