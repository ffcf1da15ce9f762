const CONFLICT_COPY_PATTERN = /\.conflict-\d+(\.[^./]+)?$/;

/** Converts `a/b.json` to `a/b.conflict-1.json`, with the lowest number that is not in use. */
export function getConflictCopyPath(path: string, isPathInUse: (path: string) => boolean): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const copyPath = path.replace(/(\.[^./]+)?$/, `.conflict-${copyNumber}$1`);
    if (!isPathInUse(copyPath)) return copyPath;
  }
}

/** Whether the file is the older side of a cloud conflict. Export leaves such files out. */
export function isConflictCopyPath(path: string): boolean {
  return CONFLICT_COPY_PATTERN.test(path);
}
