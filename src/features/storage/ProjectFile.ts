import type { SourceFile } from '../../core/pack/packSource';
import { decodeText, encodeText } from '../../core/pack/packText';

/** One immutable version of a file. It converts between bytes and text once, on first use. */
export interface ProjectFile {
  /** The bytes that the file had before any text edit. They decide its line ends. */
  readonly originalBytes: Uint8Array | undefined;
  getBytes(): Uint8Array;
  getSourceFile(): SourceFile;
}

export type ProjectFiles = ReadonlyMap<string, ProjectFile>;

export function createFileFromBytes(path: string, bytes: Uint8Array): ProjectFile {
  let sourceFile: SourceFile | undefined;
  return {
    originalBytes: bytes,
    getBytes: () => bytes,
    getSourceFile: () => (sourceFile ??= { path, text: decodeText(bytes) }),
  };
}

export function createFileFromText(sourceFile: SourceFile, originalBytes?: Uint8Array): ProjectFile {
  let bytes: Uint8Array | undefined;
  return {
    originalBytes,
    getBytes: () => (bytes ??= encodeText(sourceFile.text, originalBytes)),
    getSourceFile: () => sourceFile,
  };
}
