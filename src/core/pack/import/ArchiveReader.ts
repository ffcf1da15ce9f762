import crc32 from 'crc-32';
import JSZip from 'jszip';
import { listAncestorPaths } from '../../paths/relativePaths';
import type { AsyncTask } from '../../scheduler';
import { iterateZipStream, joinChunks } from '../iterateZipStream';
import { decodeEntryName, isSystemFile, normalizeEntryPath } from './entryPath';
import type { ImportLimit, ImportLimits } from './importLimits';
import { ImportError } from './importResult';
import { readZipDirectory } from './readZipDirectory';

declare module 'jszip' {
  // Documented by JSZip, but absent from its type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

export interface ArchiveEntry {
  readonly path: string;
  readonly zipObject: JSZip.JSZipObject;
  readonly declaredChecksums?: ReadonlySet<number>;
}

/** Reads the archives of one import within shared limits. Every method throws ImportError. */
export class ArchiveReader {
  private readonly limits: ImportLimits;
  private entryCount = 0;
  private inflatedSize = 0;

  constructor(limits: ImportLimits) {
    this.limits = limits;
  }

  /** Lists the files of an archive without inflating them. The outermost archive has `depth` 1. */
  async *listEntries(bytes: Uint8Array, depth: number): AsyncTask<ArchiveEntry[]> {
    const directory = readZipDirectory(bytes);
    if (directory?.isEncrypted) throw new ImportError({ kind: 'encryptedArchive' });
    if (directory?.isTruncated) throw new ImportError({ kind: 'corruptArchive' });
    // The declared totals allow a quick refusal. They can be false, so the actual totals are checked too.
    this.checkLimit('archiveDepth', depth);
    this.checkLimit('entryCount', this.entryCount + (directory?.entryCount ?? 0));
    this.checkLimit('inflatedSize', this.inflatedSize + (directory?.inflatedSize ?? 0));

    yield;
    const zip = await JSZip.loadAsync(bytes, { decodeFileName: decodeEntryName }).catch(() => {
      throw new ImportError({ kind: 'corruptArchive' });
    });
    const zipObjects = Object.values(zip.files);
    this.entryCount += zipObjects.length;
    this.checkLimit('entryCount', this.entryCount);
    // JSZip keeps only the last of several entries that decode to one name.
    if (zipObjects.length < (directory?.entryCount ?? 0)) throw new ImportError({ kind: 'duplicateEntry' });

    const entries: ArchiveEntry[] = [];
    for (const zipObject of zipObjects) {
      yield;
      if (zipObject.dir || /[/\\]$/.test(zipObject.name)) continue;
      const path = normalizeEntryPath(zipObject.unsafeOriginalName ?? zipObject.name);
      this.checkLimit('pathLength', path.length);
      if (path !== '' && !isSystemFile(path))
        entries.push({ path, zipObject, declaredChecksums: directory?.checksums });
    }
    return yield* this.omitDirectoryEntries(entries);
  }

  /** `mapProgress` converts the progress within the entry to that of the caller's task. */
  async *readEntry(
    { path, zipObject, declaredChecksums }: ArchiveEntry,
    mapProgress?: (entryProgress: number) => number,
  ): AsyncTask<Uint8Array> {
    const chunks: Uint8Array[] = [];
    let checksum = 0;
    try {
      for await (const { bytes, progress } of iterateZipStream(zipObject.internalStream('uint8array'))) {
        this.inflatedSize += bytes.length;
        this.checkLimit('inflatedSize', this.inflatedSize);
        // JSZip's own `checkCRC32` option inflates the whole archive at once, with no size limit.
        checksum = crc32.buf(bytes, checksum);
        chunks.push(bytes);
        yield mapProgress?.(progress);
      }
    } catch (error) {
      throw error instanceof ImportError ? error : new ImportError({ kind: 'corruptEntry', entryPath: path });
    }
    if (declaredChecksums && !declaredChecksums.has(checksum)) {
      throw new ImportError({ kind: 'corruptEntry', entryPath: path });
    }
    return joinChunks(chunks);
  }

  /** Some tools write a directory as an empty file, and no file system holds both under one path. */
  private async *omitDirectoryEntries(entries: readonly ArchiveEntry[]): AsyncTask<ArchiveEntry[]> {
    const directoryPaths = new Set<string>();
    for (const { path } of entries) {
      for (const ancestorPath of listAncestorPaths(path)) directoryPaths.add(ancestorPath);
      yield;
    }
    for (const entry of entries.filter(({ path }) => directoryPaths.has(path))) {
      const bytes = yield* this.readEntry(entry);
      if (bytes.length > 0) throw new ImportError({ kind: 'duplicateEntry' });
    }
    return entries.filter(({ path }) => !directoryPaths.has(path));
  }

  private checkLimit(limit: ImportLimit, value: number): void {
    if (value > this.limits[limit]) throw new ImportError({ kind: 'limitExceeded', limit });
  }
}
