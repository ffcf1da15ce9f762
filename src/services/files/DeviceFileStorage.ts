import { Directory, File, Paths } from 'expo-file-system';
import { getBaseName, getParentPath } from '../../core/paths/relativePaths';
import type { DirectoryEntry, FileStorage } from './FileStorage';
import { assertSafeRelativePath } from './safePaths';

/** Stores files in the app's document directory, which the system backs up and never purges. */
export class DeviceFileStorage implements FileStorage {
  constructor(private readonly rootDirectory: Directory = Paths.document) {}

  async readFile(path: string): Promise<Uint8Array | undefined> {
    const file = this.getFile(path);
    return file.exists ? file.bytes() : undefined;
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const file = this.getFile(path);
    createDirectory(new Directory(getParentPath(file.uri)));
    await file.write(bytes);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    const directory = this.getDirectory(path);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  }

  async moveEntry(path: string, directoryPath: string): Promise<void> {
    const destinationPath = `${directoryPath}/${getBaseName(path)}`;
    const source = this.findEntry(path);
    if (source === undefined) throw new Error(`path "${path}" does not exist`);
    if (this.findEntry(destinationPath)) throw new Error(`destinationPath "${destinationPath}" exists`);
    const directory = this.getDirectory(directoryPath);
    createDirectory(directory);
    await source.move(directory);
  }

  async deleteEntry(path: string): Promise<void> {
    this.findEntry(path)?.delete();
  }

  async getFileUri(path: string): Promise<string | undefined> {
    const file = this.getFile(path);
    return file.exists ? file.uri : undefined;
  }

  private findEntry(path: string): File | Directory | undefined {
    return [this.getFile(path), this.getDirectory(path)].find((entry) => entry.exists);
  }

  private getFile(path: string): File {
    return new File(this.getUri(path));
  }

  private getDirectory(path: string): Directory {
    return new Directory(this.getUri(path));
  }

  /** expo-file-system's own joining, and `parentDirectory`, leave `[`, `]` and `|` unescaped, which Android refuses. */
  private getUri(path: string): string {
    assertSafeRelativePath(path);
    const rootUri = this.rootDirectory.uri.replace(/\/$/, '');
    return [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
  }
}

function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}
