/** The app's private files. Paths are relative to the storage root and use forward slashes. */
export interface FileStorage {
  /** Resolves to undefined when no file exists at `path`. */
  readFile(path: string): Promise<Uint8Array | undefined>;
  /** Creates parent directories. Not atomic: replace files through a FileJournal. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to an empty array when no directory exists at `path`. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Moves a file or directory atomically into `directoryPath`, which it creates. Rejects if the name is taken. */
  moveEntry(path: string, directoryPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Does nothing when `path` does not exist. */
  deleteEntry(path: string): Promise<void>;
  /** Resolves to a URI that an image view can load, or to undefined when no file exists at `path`. */
  getFileUri(path: string): Promise<string | undefined>;
}

export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
}
