import type { AsyncTask } from '../../scheduler';
import type { NamedFile, PackFiles } from '../packFiles';
import { MANIFEST_PATH, PACK_ICON_PATH, TICK_JSON_PATH } from '../packPaths';
import type { UuidGenerator } from '../uuid';
import { ArchiveReader, type ArchiveEntry } from './ArchiveReader';
import { importFunctionFile } from './importFunctionFile';
import { IMPORT_LIMITS, type ImportLimits } from './importLimits';
import { ImportError, type ImportedPack, type ImportResult } from './importResult';
import { scanArchive, type ArchiveContent } from './scanArchive';

export interface ImportOptions {
  /** For the manifest that a lone function file needs. */
  readonly createUuid: UuidGenerator;
  readonly limits?: ImportLimits;
}

/** The app looks these files up by their exact path, so import corrects their letter case. */
const WELL_KNOWN_PATHS = [MANIFEST_PATH, PACK_ICON_PATH, TICK_JSON_PATH];

/** Reads the behaviour packs in a file into memory. The file's content decides its type. */
export async function* importArchive(
  file: NamedFile,
  { createUuid, limits = IMPORT_LIMITS }: ImportOptions,
): AsyncTask<ImportResult> {
  if (file.bytes.length === 0) return { kind: 'emptyFile' };
  if (file.bytes.length > limits.fileSize) return { kind: 'limitExceeded', limit: 'fileSize' };
  if (!hasZipSignature(file.bytes)) return importFunctionFile(file.name, file.bytes, createUuid);

  try {
    const reader = new ArchiveReader(limits);
    return yield* extractContents(reader, yield* scanArchive(reader, file));
  } catch (error) {
    if (error instanceof ImportError) return error.failure;
    throw error;
  }
}

function hasZipSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

async function* extractContents(reader: ArchiveReader, contents: ArchiveContent[]): AsyncTask<ImportResult> {
  const behaviorPacks = contents.filter((content) => content.kind === 'behaviorPack');
  const skippedContents = contents.filter((content) => content.kind !== 'behaviorPack');
  const totalEntryCount = behaviorPacks.reduce((count, { entries }) => count + entries.length, 0);
  let extractedEntryCount = 0;
  const getProgress = (entryProgress: number): number =>
    (extractedEntryCount + entryProgress) / totalEntryCount;

  async function* extractFiles(entries: readonly ArchiveEntry[]): AsyncTask<PackFiles> {
    const files = new Map<string, Uint8Array>();
    for (const entry of entries) {
      const path = getPackPath(entry, entries);
      if (files.has(path)) throw new ImportError({ kind: 'duplicateEntry' });
      files.set(path, yield* reader.readEntry(entry, getProgress));
      extractedEntryCount += 1;
      yield getProgress(0);
    }
    return files;
  }

  const packs: ImportedPack[] = [];
  for (const { name, description, manifest, entries } of behaviorPacks) {
    const files = yield* extractFiles(entries);
    packs.push({ name, description, headerUuid: manifest.headerUuid, version: manifest.version, files });
  }
  const [firstPack, ...otherPacks] = packs;
  if (firstPack) return { kind: 'found', packs: [firstPack, ...otherPacks], skippedContents };

  const damagedPack = skippedContents.find(({ kind }) => kind === 'invalidManifest');
  return damagedPack ?? skippedContents[0] ?? { kind: 'missingManifest' };
}

function getPackPath({ path }: ArchiveEntry, entries: readonly ArchiveEntry[]): string {
  const lowerCasePath = path.toLowerCase();
  if (!WELL_KNOWN_PATHS.includes(lowerCasePath)) return path;
  const isTaken = entries.some(
    (entry) => entry.path === lowerCasePath || entry.path.startsWith(`${lowerCasePath}/`),
  );
  return isTaken ? path : lowerCasePath;
}
