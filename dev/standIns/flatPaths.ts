import { isInsideDirectory } from '../../src/core/paths/relativePaths';
import type { DirectoryEntry } from '../../src/services/files/FileStorage';

// The stand-ins keep files in a flat map, in which a directory exists while it contains a file.

export function listChildEntries(filePaths: Iterable<string>, directoryPath: string): DirectoryEntry[] {
  const prefix = `${directoryPath}/`;
  const entries = new Map<string, DirectoryEntry>();
  for (const filePath of filePaths) {
    if (!filePath.startsWith(prefix)) continue;
    const [name = '', childName] = filePath.slice(prefix.length).split('/');
    entries.set(name, { name, isDirectory: childName !== undefined });
  }
  return [...entries.values()];
}

/** Selects `entryPath` itself and every path below it. */
export function selectEntryPaths(filePaths: Iterable<string>, entryPath: string): string[] {
  return [...filePaths].filter((path) => path === entryPath || isInsideDirectory(path, entryPath));
}
