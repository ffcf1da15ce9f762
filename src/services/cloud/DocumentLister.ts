import type { Directory, File } from 'expo-file-system';

export type DocumentEntry = File | Directory;

/** The one provider that is known to put a document's path into its URI. */
const PATH_BASED_URI_PREFIX = 'content://com.android.externalstorage.documents/';

/**
 * Lists a Storage Access Framework directory by display name. An entry's `name` is the end of its URI,
 * which most cloud providers make an opaque id. Only `Directory.info` returns display names, and it
 * walks the whole subtree, so its results are remembered.
 */
export class DocumentLister {
  private readonly namesByUri = new Map<string, string>();

  listChildren(directory: Directory): Map<string, DocumentEntry> {
    const entries = directory.list();
    const hasUnknownName = entries.some(({ uri }) => !this.namesByUri.has(uri));
    if (hasUnknownName && !directory.uri.startsWith(PATH_BASED_URI_PREFIX))
      this.readNames(directory, entries);
    return new Map(entries.map((entry) => [this.namesByUri.get(entry.uri) ?? entry.name, entry]));
  }

  rememberName(entry: DocumentEntry, name: string): void {
    this.namesByUri.set(entry.uri, name);
  }

  private readNames(directory: Directory, entries: readonly DocumentEntry[]): void {
    const names = directory.info().files ?? [];
    // Names and entries are paired by index, which holds only if the directory did not change in between.
    const isUnchanged = directory.list().every(({ uri }, index) => uri === entries[index]?.uri);
    if (!isUnchanged || names.length !== entries.length) {
      throw new Error(`Directory "${directory.uri}" changed while it was listed`);
    }
    entries.forEach((entry, index) => this.rememberName(entry, names[index]!));
  }
}
