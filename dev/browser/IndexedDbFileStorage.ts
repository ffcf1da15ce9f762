import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { getBaseName } from '../../src/core/paths/relativePaths';
import type { DirectoryEntry, FileStorage } from '../../src/services/files/FileStorage';
import { assertSafeRelativePath } from '../../src/services/files/safePaths';
import { FaultInjector } from '../standIns/FaultInjector';
import { listChildEntries } from '../standIns/flatPaths';

interface FileDatabase extends DBSchema {
  files: { key: string; value: Uint8Array<ArrayBuffer> };
}

/** Keeps files in IndexedDB, so that they survive a reload of the browser preview. */
export class IndexedDbFileStorage implements FileStorage {
  readonly faults = new FaultInjector();
  private readonly database: Promise<IDBPDatabase<FileDatabase>>;

  constructor(databaseName = 'device-files') {
    this.database = openDB<FileDatabase>(databaseName, 1, {
      upgrade: (database) => database.createObjectStore('files'),
    });
  }

  async readFile(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    this.faults.checkRead(path);
    return (await this.database).get('files', path);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    assertSafeRelativePath(path);
    this.faults.checkWrite(path);
    await (await this.database).put('files', bytes.slice(), path);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    this.faults.checkRead(path);
    return listChildEntries(await (await this.database).getAllKeys('files', getDescendantRange(path)), path);
  }

  async moveEntry(path: string, directoryPath: string): Promise<void> {
    const destinationPath = `${directoryPath}/${getBaseName(path)}`;
    assertSafeRelativePath(destinationPath);
    this.faults.checkMutation(path);
    const { store, done } = (await this.database).transaction('files', 'readwrite');
    const sourcePaths = await getEntryPaths(store, path);
    if (sourcePaths.length === 0) throw new Error(`path "${path}" does not exist`);
    if ((await getEntryPaths(store, destinationPath)).length > 0) {
      throw new Error(`destinationPath "${destinationPath}" exists`);
    }
    const moves = sourcePaths.map(async (sourcePath) => {
      await store.put((await store.get(sourcePath))!, destinationPath + sourcePath.slice(path.length));
      await store.delete(sourcePath);
    });
    await Promise.all([...moves, done]);
  }

  async deleteEntry(path: string): Promise<void> {
    this.faults.checkMutation(path);
    const { store, done } = (await this.database).transaction('files', 'readwrite');
    await Promise.all([store.delete(path), store.delete(getDescendantRange(path)), done]);
  }

  async getFileUri(path: string): Promise<string | undefined> {
    const bytes = await this.readFile(path);
    return bytes && URL.createObjectURL(new Blob([bytes]));
  }
}

function getDescendantRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

async function getEntryPaths(
  store: IDBPObjectStore<FileDatabase, ['files'], 'files', 'readwrite'>,
  path: string,
): Promise<string[]> {
  return [...(await store.getAllKeys(path)), ...(await store.getAllKeys(getDescendantRange(path)))];
}
