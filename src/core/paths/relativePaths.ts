export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

/** Converts `a/b/c` to `['a', 'a/b']`. */
export function listAncestorPaths(path: string): string[] {
  return [...path.matchAll(/\//g)].map((separator) => path.slice(0, separator.index));
}

export function isInsideDirectory(path: string, directoryPath: string): boolean {
  return path.startsWith(`${directoryPath}/`);
}
