import type { FileChange, PackFiles } from './packFiles';
import { encodeText } from './packText';

/** Returns a copy of `files` with `changes` applied in order. */
export function applyFileChanges(files: PackFiles, changes: readonly FileChange[]): PackFiles {
  const changedFiles = new Map(files);
  for (const change of changes) {
    const previousBytes = changedFiles.get(change.path);
    switch (change.kind) {
      case 'writeText':
        changedFiles.set(change.path, encodeText(change.text, previousBytes));
        break;
      case 'writeBytes':
        changedFiles.set(change.path, change.bytes);
        break;
      case 'move':
        if (!previousBytes) throw new Error(`Cannot move ${change.path}: the file does not exist`);
        changedFiles.delete(change.path);
        changedFiles.set(change.destinationPath, previousBytes);
        break;
      case 'delete':
        changedFiles.delete(change.path);
        break;
    }
  }
  return changedFiles;
}
