import type { FileChange } from '../../core/pack/packFiles';
import type { OpenProject } from './OpenProject';

/** Returns the undo function. That returns false, and changes nothing, if it would overwrite a later edit. */
export function applyUndoableChanges(project: OpenProject, changes: readonly FileChange[]): () => boolean {
  const paths = changes.flatMap((change) =>
    change.kind === 'move' ? [change.path, change.destinationPath] : [change.path],
  );
  const inverseChanges = paths.map((path): FileChange => {
    const bytes = project.readBytes(path);
    return bytes ? { kind: 'writeBytes', path, bytes } : { kind: 'delete', path };
  });
  project.applyChanges(changes);
  const expectedContents = paths.map((path) => project.readBytes(path));

  return () => {
    const isUnchanged = paths.every((path, index) => project.readBytes(path) === expectedContents[index]);
    if (isUnchanged) project.applyChanges(inverseChanges);
    return isUnchanged;
  };
}
