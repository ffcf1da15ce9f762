import type { PackReader } from './PackReader';

/** Returns a function that reads one line, counted from 1. It splits each file only once. */
export function createLineReader(pack: PackReader): (path: string, line: number) => string {
  const linesByPath = new Map<string, readonly string[]>();
  return (path, line) => {
    const lines = linesByPath.get(path) ?? pack.readText(path)?.split('\n') ?? [];
    linesByPath.set(path, lines);
    return lines[line - 1] ?? '';
  };
}
