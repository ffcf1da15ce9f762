/** Whether `path` stays inside the directory that it is resolved against. */
export function isSafeRelativePath(path: string): boolean {
  return path.split('/').every((segment) => !/^\.{0,2}$|[\\\0]/.test(segment));
}

export function assertSafeRelativePath(path: string): void {
  if (!isSafeRelativePath(path)) {
    throw new RangeError(`path must be relative, without empty or dot segments, got "${path}"`);
  }
}
