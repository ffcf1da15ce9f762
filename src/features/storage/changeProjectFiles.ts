import type { FileChange } from '../../core/pack/packFiles';
import { assertSafeRelativePath } from '../../services/files/safePaths';
import { createFileFromBytes, createFileFromText, type ProjectFile, type ProjectFiles } from './ProjectFile';

/** Returns the files after `changes`. Throws a RangeError for a change that no file system could apply. */
export function changeProjectFiles(files: ProjectFiles, changes: readonly FileChange[]): ProjectFiles {
  const changedFiles = new Map(files);
  for (const change of changes) applyFileChange(changedFiles, change);
  const hasNewPaths = changes.some(({ kind, path }) => kind === 'move' || !files.has(path));
  if (hasNewPaths) assertValidPaths(changedFiles);
  return changedFiles;
}

function applyFileChange(files: Map<string, ProjectFile>, change: FileChange): void {
  const { path } = change;
  const file = files.get(path);
  switch (change.kind) {
    case 'writeText':
      files.set(path, createFileFromText({ path, text: change.text }, file?.originalBytes));
      return;
    case 'writeBytes':
      files.set(path, createFileFromBytes(path, change.bytes));
      return;
    case 'delete':
      files.delete(path);
      return;
    case 'move': {
      const { destinationPath } = change;
      if (file === undefined) throw new RangeError(`path "${path}" does not exist`);
      files.delete(path);
      if (files.has(destinationPath)) throw new RangeError(`destinationPath "${destinationPath}" exists`);
      files.set(destinationPath, createFileFromBytes(destinationPath, file.getBytes()));
    }
  }
}

function assertValidPaths(files: ProjectFiles): void {
  for (const path of files.keys()) {
    assertSafeRelativePath(path);
    for (const separator of path.matchAll(/\//g)) {
      const parentPath = path.slice(0, separator.index);
      if (files.has(parentPath)) throw new RangeError(`path "${path}" lies below the file "${parentPath}"`);
    }
  }
}
