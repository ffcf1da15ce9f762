import type { FileChange } from '../pack/packFiles';
import type { PackSource, SourceFile } from '../pack/packSource';
import { isTextPath, isUtf8Text } from '../pack/packText';

/** Read access to a pack that is being edited. */
export interface PackReader {
  readonly paths: readonly string[];
  readonly source: PackSource;
  readText(path: string): string | undefined;
}

/** Skips text in another encoding, because writing it back would corrupt it. */
export function* readTextFiles(pack: PackReader): Generator<SourceFile> {
  for (const path of pack.paths.filter(isTextPath)) {
    const text = pack.readText(path);
    if (text !== undefined && isUtf8Text(text)) yield { path, text };
  }
}

export function createTextChanges(textByPath: ReadonlyMap<string, string>): FileChange[] {
  return [...textByPath].map(([path, text]) => ({ kind: 'writeText', path, text }));
}
