export type ExportCheckId =
  'manifest' | 'uuids' | 'versions' | 'icon' | 'functions' | 'encoding' | 'conflictCopies' | 'dependencies';

export type ExportProblem =
  | { readonly code: 'missingManifest' | 'incompleteManifest' }
  | { readonly code: 'invalidManifestJson'; readonly line: number }
  | { readonly code: 'invalidUuid' | 'duplicateUuid' | 'notVersion4Uuid' }
  | { readonly code: 'invalidVersion' | 'missingEngineVersion' }
  | { readonly code: 'missingIcon' | 'iconNotPng' | 'iconNotSquare' }
  | { readonly code: 'noFunctions' | 'needsOtherPacks' }
  | { readonly code: 'byteOrderMark' | 'notUtf8' | 'conflictCopies'; readonly paths: readonly string[] };

export type ExportCheck =
  /** A check is `skipped` when it depends on a manifest that is unreadable. */
  | { readonly id: ExportCheckId; readonly status: 'pass' | 'skipped'; readonly problem?: undefined }
  /** Only `fail` blocks the export. */
  | { readonly id: ExportCheckId; readonly status: 'warning' | 'fail'; readonly problem: ExportProblem };
