import type { GameVersion } from '../../catalog/gameVersion';
import { validatePack, type PackDiagnostic, type ValidationCache } from '../../language';
import type { Task } from '../../scheduler';
import { isConflictCopyPath } from '../conflictCopy';
import type { PackFiles } from '../packFiles';
import type { PackSource } from '../packSource';
import type { ExportCheck } from './exportCheck';
import { planVersionIncrement, type ExportRecord } from './exportRecord';
import { runExportChecks } from './runExportChecks';

/** Everything that the user reviews before an export. */
export interface ExportReport {
  /** The files that the report describes. */
  readonly files: PackFiles;
  readonly checks: readonly ExportCheck[];
  readonly commandErrors: readonly PackDiagnostic[];
  /** Defined when exporting raises the version. */
  readonly nextVersion?: GameVersion;
}

export interface ExportReportInput {
  readonly files: PackFiles;
  readonly source: PackSource;
  readonly lastExport?: ExportRecord;
  readonly validationCache?: ValidationCache;
}

export function* createExportReport({
  files,
  source,
  lastExport,
  validationCache,
}: ExportReportInput): Task<ExportReport> {
  const diagnostics = yield* validatePack(source, validationCache);
  return {
    files,
    checks: yield* runExportChecks(files),
    commandErrors: diagnostics.filter(
      ({ severity, path }) => severity === 'error' && !isConflictCopyPath(path),
    ),
    nextVersion: yield* planVersionIncrement(files, lastExport),
  };
}
