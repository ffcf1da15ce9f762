/**
 * A directory that the platform replicates between devices, eventually and in any file order.
 * Paths are relative to it and use forward slashes.
 */
export interface CloudDrive {
  getAvailability(): Promise<CloudAvailability>;
  /** Lets the user choose the directory, where the platform needs that. Also resolves when they cancel. */
  requestAccess(): Promise<void>;
  /** Lists the names of the entries at the drive's root. */
  listRootNames(): Promise<string[]>;
  readFile(path: string): Promise<CloudReadResult>;
  /** Creates parent directories. Not atomic. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes a file, or a directory with its content. Does nothing when `path` does not exist. */
  deleteEntry(path: string): Promise<void>;
}

/** `needsAccess` means that `requestAccess` can make the drive available. */
export type CloudAvailability = 'available' | 'unavailable' | 'needsAccess';

export type CloudReadResult =
  | { readonly kind: 'found'; readonly bytes: Uint8Array }
  | { readonly kind: 'missing' }
  /** The file exists, but its content has not reached this device yet. */
  | { readonly kind: 'downloading' };
