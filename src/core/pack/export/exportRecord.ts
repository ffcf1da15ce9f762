import crc32 from 'crc-32';
import { formatVersion, type GameVersion } from '../../catalog/gameVersion';
import type { Task } from '../../scheduler';
import { findManifest } from '../manifest';
import type { PackFiles } from '../packFiles';
import { selectExportedFiles } from './selectExportedFiles';

const CHECKSUM_BLOCK_SIZE = 128 * 1024;

/** Identifies the copy of a pack that the game may already have. */
export interface ExportRecord {
  /** Such as `1.0.0`, or '' when the manifest has no valid version. */
  readonly version: string;
  readonly contentHash: string;
}

export function* createExportRecord(files: PackFiles): Task<ExportRecord> {
  const fileHashes: string[] = [];
  for (const [path, bytes] of selectExportedFiles(files)) {
    let checksum = 0;
    for (let offset = 0; offset < bytes.length; offset += CHECKSUM_BLOCK_SIZE) {
      checksum = crc32.buf(bytes.subarray(offset, offset + CHECKSUM_BLOCK_SIZE), checksum);
      yield;
    }
    fileHashes.push(`${path}:${checksum}`);
  }
  const version = findManifest(files)?.version;
  return {
    version: version ? formatVersion(version) : '',
    contentHash: (crc32.str(fileHashes.sort().join('\n')) >>> 0).toString(16),
  };
}

/**
 * The game refuses a changed pack with an unchanged version as a duplicate.
 * Returns the next patch version in that case, and undefined when the version can stay.
 */
export function* planVersionIncrement(
  files: PackFiles,
  lastExport: ExportRecord | undefined,
): Task<GameVersion | undefined> {
  const version = findManifest(files)?.version;
  if (!version || formatVersion(version) !== lastExport?.version) return undefined;
  const { contentHash } = yield* createExportRecord(files);
  const [major, minor, patch] = version;
  return contentHash === lastExport.contentHash ? undefined : [major, minor, patch + 1];
}
