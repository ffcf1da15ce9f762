/** Every file of a pack, by its path from the pack's root, with forward slashes. */
export type PackFiles = ReadonlyMap<string, Uint8Array>;

export type FileChange =
  | { readonly kind: 'writeText'; readonly path: string; readonly text: string }
  | { readonly kind: 'writeBytes'; readonly path: string; readonly bytes: Uint8Array }
  | { readonly kind: 'move'; readonly path: string; readonly destinationPath: string }
  | { readonly kind: 'delete'; readonly path: string };

/** A file that enters or leaves the app. */
export interface NamedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}
