import { useLingui } from '@lingui/react/macro';
import { reopenTabs } from '../../../core/editing/editorSession';
import { findCopyPath, findPathProblem } from '../../../core/editing/findPathProblem';
import { getEntryName, listEntryFiles, type PackEntry } from '../../../core/editing/packEntry';
import type { FileChange } from '../../../core/pack/packFiles';
import { getFunctionPath } from '../../../core/pack/packPaths';
import { useToast } from '../../../ui';
import { useUndoableChanges } from '../../storage';
import { useWorkspace, type CodeLocation } from '../workspace/useWorkspace';
import { describePathProblem } from './describePathProblem';

export interface FileOperations {
  readonly getPathError: (newPath: string, movedEntry?: PackEntry) => string | undefined;
  readonly createFunction: (functionName: string, onCreated: (location: CodeLocation) => void) => void;
  readonly duplicateEntry: (entry: PackEntry) => void;
  readonly deleteEntry: (entry: PackEntry) => void;
}

export function useFileOperations(): FileOperations {
  const { t } = useLingui();
  const { project, session, updateSession } = useWorkspace();
  const showToast = useToast();
  const applyUndoableChanges = useUndoableChanges(project);

  function getPathError(newPath: string, movedEntry?: PackEntry): string | undefined {
    const problem = findPathProblem(project.paths, newPath, movedEntry);
    return problem && t(describePathProblem(problem));
  }

  function createFunction(functionName: string, onCreated: (location: CodeLocation) => void): void {
    const path = getFunctionPath(functionName);
    const message = getPathError(path);
    if (message !== undefined) return showToast({ tone: 'error', message });
    project.applyChanges([{ kind: 'writeText', path, text: '' }]);
    onCreated({ path, line: 1 });
  }

  function duplicateEntry(entry: PackEntry): void {
    const copyPath = findCopyPath(project.paths, entry);
    const changes = listEntryFiles(project.paths, entry).map((path): FileChange => ({
      kind: 'writeBytes',
      path: copyPath + path.slice(entry.path.length),
      bytes: project.readBytes(path)!,
    }));
    const name = getEntryName({ ...entry, path: copyPath });
    applyUndoableChanges(changes, t`Created “${name}”`);
  }

  function deleteEntry(entry: PackEntry): void {
    const name = getEntryName(entry);
    const paths = listEntryFiles(project.paths, entry);
    const changes = paths.map((path): FileChange => ({ kind: 'delete', path }));
    applyUndoableChanges(changes, t`Deleted “${name}”`, () =>
      updateSession((currentSession) => reopenTabs(currentSession, session, paths)),
    );
  }

  return { getPathError, createFunction, duplicateEntry, deleteEntry };
}
