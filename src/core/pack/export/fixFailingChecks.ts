import type { Task } from '../../scheduler';
import { applyFileChanges } from '../applyFileChanges';
import type { FileChange, PackFiles } from '../packFiles';
import { planExportFix, type FixContext } from './exportFixes';
import { runExportChecks } from './runExportChecks';

/** Returns the changes that make every failing check pass. Warnings stay as they are. */
export function* fixFailingChecks(files: PackFiles, context: FixContext): Task<FileChange[]> {
  const changes: FileChange[] = [];
  let fixedFiles = files;
  let checks = yield* runExportChecks(fixedFiles);
  for (const { id } of checks) {
    const check = checks.find((candidate) => candidate.id === id);
    if (check?.status !== 'fail') continue;
    changes.push(...(yield* planExportFix(check.problem, fixedFiles, context)));
    fixedFiles = applyFileChanges(files, changes);
    // A rebuilt manifest can fail the checks that were skipped before.
    checks = yield* runExportChecks(fixedFiles);
  }
  return changes;
}
