import { FUNCTIONS_DIRECTORY, getFunctionName, getFunctionPath } from '../pack/packPaths';
import { isInsideDirectory } from '../paths/relativePaths';

/** A file or directory of a pack. A directory exists only while a file lies below it. */
export interface PackEntry {
  readonly path: string;
  readonly isDirectory: boolean;
}

/** The name that the user edits: `a/b` for a function or a directory of functions, and otherwise the path. */
export function getEntryName(entry: PackEntry): string {
  if (!isFunctionEntry(entry)) return entry.path;
  return getFunctionName(entry.path) ?? entry.path.slice(FUNCTIONS_DIRECTORY.length + 1);
}

/** The path that `entry` would have under `name`. */
export function getRenamedPath(entry: PackEntry, name: string): string {
  if (!isFunctionEntry(entry)) return name;
  return entry.isDirectory
    ? `${FUNCTIONS_DIRECTORY}/${name}`
    : getFunctionPath(removeFunctionExtension(name));
}

/** Users often type the extension, although a function's name has none. */
export function removeFunctionExtension(name: string): string {
  return name.replace(/\.mcfunction$/i, '');
}

export function isFunctionEntry({ path, isDirectory }: PackEntry): boolean {
  return isDirectory ? isInsideDirectory(path, FUNCTIONS_DIRECTORY) : getFunctionName(path) !== undefined;
}

export function listEntryFiles(paths: readonly string[], entry: PackEntry): string[] {
  return paths.filter((path) => path === entry.path || isInsideDirectory(path, entry.path));
}

/** A function's name, or another file's path. */
export function getFileTitle(path: string): string {
  return getFunctionName(path) ?? path;
}
