import { Directory, FileMode } from 'expo-file-system';
import { z } from 'zod';
import type { FileStorage } from '../files/FileStorage';
import { decodeJson, encodeJson } from '../files/jsonFiles';
import { assertSafeRelativePath } from '../files/safePaths';
import type { CloudAvailability, CloudDrive, CloudReadResult } from './CloudDrive';
import { DocumentLister, type DocumentEntry } from './DocumentLister';

const ROOT_URI_PATH = 'cloud-directory.json';
/** With any other type, a provider appends that type's extension to the name. */
const MIME_TYPE = 'application/octet-stream';

/**
 * A directory that the user chose through the Storage Access Framework. Its content URIs cannot be
 * joined with a path, so each path is resolved through listings of its parents.
 */
export class AndroidCloudDrive implements CloudDrive {
  private rootDirectory?: Directory;
  private readonly lister = new DocumentLister();
  /** Children by name, by directory URI. Each listing is a slow, blocking call to the provider. */
  private readonly listings = new Map<string, Map<string, DocumentEntry>>();

  /** `fileStorage` keeps the chosen directory's URI. */
  constructor(
    private readonly fileStorage: FileStorage,
    private readonly pickDirectory: () => Promise<Directory> = () => Directory.pickDirectoryAsync(),
  ) {}

  /** Every sync starts with this call, so it also discards the cached listings. */
  async getAvailability(): Promise<CloudAvailability> {
    this.listings.clear();
    const rootUri = decodeJson(await this.fileStorage.readFile(ROOT_URI_PATH), z.string());
    this.rootDirectory = rootUri === undefined ? undefined : new Directory(rootUri);
    return this.rootDirectory?.exists ? 'available' : 'needsAccess';
  }

  async requestAccess(): Promise<void> {
    // The picker rejects when the user cancels it.
    const directory = await this.pickDirectory().catch(() => undefined);
    if (directory) await this.fileStorage.writeFile(ROOT_URI_PATH, encodeJson(directory.uri));
  }

  async listRootNames(): Promise<string[]> {
    return [...this.listChildren(this.getRootDirectory()).keys()];
  }

  async readFile(path: string): Promise<CloudReadResult> {
    const entry = this.findEntry(splitPath(path));
    if (entry === undefined || entry instanceof Directory) return { kind: 'missing' };
    return { kind: 'found', bytes: await entry.bytes() };
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const segments = splitPath(path);
    const name = segments.at(-1)!;
    const directory = this.createDirectories(segments.slice(0, -1));
    const file = this.listChildren(directory).get(name) ?? directory.createFile(name, MIME_TYPE);
    if (file instanceof Directory) throw new Error(`path "${path}" is a directory`);
    this.recordChild(directory, name, file);
    // Writing alone keeps the old bytes past the end of shorter content.
    file.open(FileMode.Truncate).close();
    await file.write(bytes);
  }

  async deleteEntry(path: string): Promise<void> {
    const segments = splitPath(path);
    const parent = this.findEntry(segments.slice(0, -1));
    const entry = this.findEntry(segments);
    if (parent === undefined || entry === undefined) return;
    entry.delete();
    if (entry instanceof Directory) this.listings.clear();
    else this.listings.get(parent.uri)?.delete(segments.at(-1)!);
  }

  private findEntry(segments: readonly string[]): DocumentEntry | undefined {
    let entry: DocumentEntry | undefined = this.getRootDirectory();
    for (const name of segments) {
      entry = entry instanceof Directory ? this.listChildren(entry).get(name) : undefined;
    }
    return entry;
  }

  private createDirectories(segments: readonly string[]): Directory {
    let directory = this.getRootDirectory();
    for (const name of segments) {
      const child = this.listChildren(directory).get(name) ?? directory.createDirectory(name);
      if (!(child instanceof Directory)) throw new Error(`Path segment "${name}" is a file`);
      this.recordChild(directory, name, child);
      directory = child;
    }
    return directory;
  }

  private listChildren(directory: Directory): Map<string, DocumentEntry> {
    const children = this.listings.get(directory.uri) ?? this.lister.listChildren(directory);
    this.listings.set(directory.uri, children);
    return children;
  }

  private recordChild(directory: Directory, name: string, child: DocumentEntry): void {
    this.listChildren(directory).set(name, child);
    this.lister.rememberName(child, name);
  }

  private getRootDirectory(): Directory {
    if (this.rootDirectory === undefined) throw new Error('No cloud directory has been chosen');
    return this.rootDirectory;
  }
}

function splitPath(path: string): string[] {
  assertSafeRelativePath(path);
  return path.split('/');
}
