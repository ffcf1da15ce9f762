import { isConflictCopyPath } from '../conflictCopy';
import { isSystemFile } from '../import/entryPath';
import type { PackFiles } from '../packFiles';

/** Every file of a project, apart from conflict copies and what a file manager left behind. */
export function selectExportedFiles(files: PackFiles): PackFiles {
  return new Map([...files].filter(([path]) => !isConflictCopyPath(path) && !isSystemFile(path)));
}
