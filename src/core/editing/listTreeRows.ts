import { FUNCTIONS_DIRECTORY, MANIFEST_PATH, PACK_ICON_PATH, TICK_JSON_PATH } from '../pack/packPaths';
import { listAncestorPaths } from '../paths/relativePaths';
import type { PackEntry } from './packEntry';

export interface TreeRow extends PackEntry {
  readonly depth: number;
  readonly isExpanded: boolean;
}

const ROOT_PATH = '';

/** These have a fixed row, whether or not they exist. */
const FIXED_PATHS = [FUNCTIONS_DIRECTORY, TICK_JSON_PATH, MANIFEST_PATH, PACK_ICON_PATH];

/** The visible rows of the file tree: functions, tick.json, the manifest, the icon, then everything else. */
export function listTreeRows(
  paths: readonly string[],
  isDirectoryExpanded: (path: string) => boolean,
): TreeRow[] {
  const childPathsByDirectory = groupPathsByDirectory(paths);

  function listEntryRows(path: string, depth: number): TreeRow[] {
    const isDirectory = childPathsByDirectory.has(path);
    const isExpanded = isDirectory && isDirectoryExpanded(path);
    return [{ path, isDirectory, depth, isExpanded }, ...(isExpanded ? listChildRows(path, depth + 1) : [])];
  }

  function listChildRows(directoryPath: string, depth: number): TreeRow[] {
    const childPaths = sortNaturally(
      [...(childPathsByDirectory.get(directoryPath) ?? [])].filter((path) => !isFixedPath(path)),
    );
    return [
      ...childPaths.filter((path) => !childPathsByDirectory.has(path)),
      ...childPaths.filter((path) => childPathsByDirectory.has(path)),
      ...(directoryPath === FUNCTIONS_DIRECTORY ? [TICK_JSON_PATH] : []),
    ].flatMap((path) => listEntryRows(path, depth));
  }

  const fixedRows = [FUNCTIONS_DIRECTORY, MANIFEST_PATH, PACK_ICON_PATH].flatMap((path) =>
    listEntryRows(path, 0),
  );
  return [...fixedRows, ...listChildRows(ROOT_PATH, 0)];
}

/** Whether the game looks for `path` by name, so that it must not be renamed or moved. */
function isFixedPath(path: string): boolean {
  return FIXED_PATHS.includes(path);
}

function groupPathsByDirectory(paths: readonly string[]): Map<string, Set<string>> {
  const childPathsByDirectory = new Map([[FUNCTIONS_DIRECTORY, new Set<string>()]]);
  for (const path of paths) {
    let parentPath = ROOT_PATH;
    for (const childPath of [...listAncestorPaths(path), path]) {
      const childPaths = childPathsByDirectory.get(parentPath) ?? new Set();
      childPathsByDirectory.set(parentPath, childPaths.add(childPath));
      parentPath = childPath;
    }
  }
  return childPathsByDirectory;
}

/** Ignores letter case, and puts `part2` before `part10`. */
function sortNaturally(paths: readonly string[]): string[] {
  return paths
    .map((path) => ({
      path,
      sortKey: path.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0')),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ path }) => path);
}
