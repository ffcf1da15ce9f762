import { base64 } from '@scure/base';
import { getBaseName } from '../../src/core/paths/relativePaths';
import type { DirectoryEntry, FileStorage } from '../../src/services/files/FileStorage';
import { assertSafeRelativePath } from '../../src/services/files/safePaths';
import { FaultInjector } from './FaultInjector';
import { listChildEntries, selectEntryPaths } from './flatPaths';

/** Keeps files in memory. A write that fails leaves half of its bytes behind. */
export class MemoryFileStorage implements FileStorage {
  readonly faults = new FaultInjector();
  readonly files: Map<string, Uint8Array>;

  /** Pass another instance's `files` to simulate a relaunch. */
  constructor(files: Iterable<[string, Uint8Array]> = []) {
    this.files = new Map(files);
  }

  async readFile(path: string): Promise<Uint8Array | undefined> {
    this.faults.checkRead(path);
    return this.files.get(path);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    assertSafeRelativePath(path);
    try {
      this.faults.checkWrite(path);
    } catch (error) {
      if (this.faults.isPartialWrite) this.files.set(path, bytes.slice(0, bytes.length / 2));
      throw error;
    }
    this.files.set(path, bytes.slice());
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    this.faults.checkRead(path);
    return listChildEntries(this.files.keys(), path);
  }

  async moveEntry(path: string, directoryPath: string): Promise<void> {
    const destinationPath = `${directoryPath}/${getBaseName(path)}`;
    assertSafeRelativePath(destinationPath);
    const sourcePaths = this.getEntryPaths(path);
    if (sourcePaths.length === 0) throw new Error(`path "${path}" does not exist`);
    if (this.getEntryPaths(destinationPath).length > 0) {
      throw new Error(`destinationPath "${destinationPath}" exists`);
    }
    this.faults.checkMutation(path);
    for (const sourcePath of sourcePaths) {
      this.files.set(destinationPath + sourcePath.slice(path.length), this.files.get(sourcePath)!);
      this.files.delete(sourcePath);
    }
  }

  async deleteEntry(path: string): Promise<void> {
    for (const filePath of this.getEntryPaths(path)) {
      this.faults.checkMutation(filePath);
      this.files.delete(filePath);
    }
  }

  async getFileUri(path: string): Promise<string | undefined> {
    const bytes = this.files.get(path);
    return bytes && `data:application/octet-stream;base64,${base64.encode(bytes)}`;
  }

  private getEntryPaths(path: string): string[] {
    return selectEntryPaths(this.files.keys(), path);
  }
}
