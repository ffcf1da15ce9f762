import type { FileChange } from '../../core/pack/packFiles';
import type { OpenProject } from './OpenProject';

/** Returns the undo function. That returns false, and changes nothing, if it would overwrite a later edit. */
export function applyUndoableChanges(project: OpenProject, changes: readonly FileChange[]): () => boolean {
  const paths = changes.flatMap((change) =>
    change.kind === 'move' ? [change.path, change.destinationPath] : [change.path],
  );
  const restoringChanges = paths.map((path): FileChange => {
    const bytes = project.readBytes(path);
    return bytes ? { kind: 'writeBytes', path, bytes } : { kind: 'delete', path };
  });
  project.applyChanges(changes);
  const expectedContents = paths.map((path) => project.readBytes(path));

  return () => {
    const isUnchanged = paths.every((path, index) => project.readBytes(path) === expectedContents[index]);
    if (isUnchanged) project.applyChanges([...getReverseMoves(project, changes), ...restoringChanges]);
    return isUnchanged;
  };
}

/** A file that moves back keeps its editor tab and undo history, unlike one that is deleted and rewritten. */
function getReverseMoves(project: OpenProject, changes: readonly FileChange[]): FileChange[] {
  return changes
    .filter((change) => change.kind === 'move')
    .filter(({ path, destinationPath }) => !project.readBytes(path) && project.readBytes(destinationPath))
    .map(({ path, destinationPath }) => ({ kind: 'move', path: destinationPath, destinationPath: path }));
}
