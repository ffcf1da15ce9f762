import { isInsideDirectory, listAncestorPaths } from '../paths/relativePaths';
import { listEntryFiles, type PackEntry } from './packEntry';

/** Consoles do not load a file with a longer path. */
export const MAX_PATH_LENGTH = 80;

const SEGMENT_PATTERN = /^[\w-]+(\.[\w-]+)*$/;

export type PathProblem =
  | { readonly kind: 'invalidName' | 'tooLong' | 'insideItself' }
  | { readonly kind: 'collision' | 'caseCollision'; readonly existingPath: string };

/** Checks `newPath` as the path of a new file, or as the destination of `movedEntry`. */
export function findPathProblem(
  paths: readonly string[],
  newPath: string,
  movedEntry?: PackEntry,
): PathProblem | undefined {
  // An imported pack may already use other characters, so only new segments are checked.
  const knownSegments = new Set(paths.flatMap((path) => path.split('/')));
  const isValid = newPath
    .split('/')
    .every((segment) => SEGMENT_PATTERN.test(segment) || knownSegments.has(segment));
  if (!isValid) return { kind: 'invalidName' };
  if (newPath.length > Math.max(MAX_PATH_LENGTH, movedEntry?.path.length ?? 0)) return { kind: 'tooLong' };
  if (movedEntry && isInsideDirectory(newPath, movedEntry.path)) return { kind: 'insideItself' };

  const movedPaths = new Set(movedEntry && listEntryFiles(paths, movedEntry));
  return findCollision(new Set(paths.filter((path) => !movedPaths.has(path))), newPath);
}

/** Windows and Android's shared storage ignore letter case, so names that differ only in case collide. */
function findCollision(filePaths: ReadonlySet<string>, newPath: string): PathProblem | undefined {
  const entryPaths = new Set([...filePaths].flatMap((path) => [...listAncestorPaths(path), path]));
  for (const path of [...listAncestorPaths(newPath), newPath]) {
    if (entryPaths.has(path)) {
      if (path === newPath || filePaths.has(path)) return { kind: 'collision', existingPath: path };
      continue;
    }
    const existingPath = [...entryPaths].find((entryPath) => entryPath.toLowerCase() === path.toLowerCase());
    return existingPath === undefined ? undefined : { kind: 'caseCollision', existingPath };
  }
  return undefined;
}

/** Returns the first free path among `name_2`, `name_3` and so on, keeping the file's extension. */
export function findCopyPath(paths: readonly string[], { path, isDirectory }: PackEntry): string {
  const extension = isDirectory ? '' : (/\.\w+$/.exec(path)?.[0] ?? '');
  const stem = path.slice(0, path.length - extension.length);
  const filePaths = new Set(paths);
  let copyNumber = 2;
  while (findCollision(filePaths, `${stem}_${copyNumber}${extension}`)) copyNumber++;
  return `${stem}_${copyNumber}${extension}`;
}
