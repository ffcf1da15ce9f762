import type { GameVersion } from '../../catalog/gameVersion';
import type { ManifestFailure } from '../manifest';
import type { PackFiles } from '../packFiles';
import type { ImportLimit } from './importLimits';

export type ImportResult = ImportContents | ImportFailure;

export interface ImportContents {
  readonly kind: 'found';
  readonly packs: readonly [ImportedPack, ...ImportedPack[]];
  readonly skippedContents: readonly SkippedContent[];
}

export interface ImportedPack {
  readonly name: string;
  readonly description: string;
  /** Empty when the manifest has none. */
  readonly headerUuid: string;
  readonly version?: GameVersion;
  readonly files: PackFiles;
}

/** A part of the archive that is not a readable behaviour pack. */
export type SkippedContent =
  | { readonly kind: 'resourcePack' | 'skinPack' | 'world' | 'javaPack'; readonly name: string }
  | {
      readonly kind: 'invalidManifest';
      readonly name: string;
      readonly cause: ManifestFailure;
    };

export type ImportFailure =
  | SkippedContent
  | { readonly kind: 'emptyFile' | 'unsupportedFile' | 'unsupportedEncoding' }
  | { readonly kind: 'corruptArchive' | 'encryptedArchive' | 'duplicateEntry' | 'missingManifest' }
  | { readonly kind: 'corruptEntry' | 'unsafePath'; readonly entryPath: string }
  | { readonly kind: 'limitExceeded'; readonly limit: ImportLimit };

/** Carries a failure out of nested archives to `importArchive`, which returns it as data. */
export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure) {
    super(`Import failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}
