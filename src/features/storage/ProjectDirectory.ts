import type { PackFiles } from '../../core/pack/packFiles';
import type { AsyncTask } from '../../core/scheduler';
import { FileJournal, type FileTransaction } from '../../services/files/FileJournal';
import type { FileStorage } from '../../services/files/FileStorage';
import { encodeJson } from '../../services/files/jsonFiles';
import { listFilePaths } from '../../services/files/listFilePaths';
import type { ProjectMetadata } from './Project';

export const PROJECTS_DIRECTORY = 'projects';
/** Holds directories that are being created or deleted. Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

// Paths inside a project's directory.
export const PACK_DIRECTORY = 'pack';
export const ATTACHMENTS_DIRECTORY = 'attachments';
export const METADATA_PATH = 'project.json';
export const THUMBNAIL_PATH = 'thumbnail.png';

/** Each read starts with blocking native calls, so starting all of them at once would hold the thread. */
const READ_BATCH_SIZE = 32;

/** One project on disk. Its directory appears and disappears by a single rename, so it is never partial. */
export class ProjectDirectory {
  private readonly path: string;
  private readonly temporaryPath: string;
  private readonly journal: FileJournal;

  constructor(
    private readonly fileStorage: FileStorage,
    projectId: string,
  ) {
    this.path = `${PROJECTS_DIRECTORY}/${projectId}`;
    this.temporaryPath = `${TEMPORARY_DIRECTORY}/${projectId}`;
    this.journal = new FileJournal(fileStorage, `${this.path}/journal`);
  }

  async *create(metadata: ProjectMetadata, packFiles: PackFiles): AsyncTask<void> {
    const { fileStorage, temporaryPath } = this;
    try {
      for (const [index, [path, bytes]] of [...packFiles].entries()) {
        await fileStorage.writeFile(`${temporaryPath}/${PACK_DIRECTORY}/${path}`, bytes);
        yield index / packFiles.size;
      }
      await fileStorage.writeFile(`${temporaryPath}/${METADATA_PATH}`, encodeJson(metadata));
      await fileStorage.moveEntry(temporaryPath, PROJECTS_DIRECTORY);
    } finally {
      await fileStorage.deleteEntry(temporaryPath);
    }
  }

  async delete(): Promise<void> {
    const { fileStorage, path } = this;
    // The move creates a directory, which a full disk refuses. Deleting needs no space.
    await fileStorage.moveEntry(path, TEMPORARY_DIRECTORY).catch(() => fileStorage.deleteEntry(path));
    await fileStorage.deleteEntry(this.temporaryPath);
  }

  readFile(path: string): Promise<Uint8Array | undefined> {
    return this.journal.runExclusive(() => this.fileStorage.readFile(`${this.path}/${path}`));
  }

  readPackFiles(): Promise<PackFiles> {
    const packPath = `${this.path}/${PACK_DIRECTORY}`;
    const readEntry = async (path: string): Promise<[string, Uint8Array]> => {
      const bytes = await this.fileStorage.readFile(`${packPath}/${path}`);
      if (bytes === undefined) throw new Error(`Listed file "${packPath}/${path}" cannot be read`);
      return [path, bytes];
    };
    return this.journal.runExclusive(async () => {
      const paths = (await listFilePaths(this.fileStorage, packPath)).sort();
      const entries: [string, Uint8Array][] = [];
      for (let index = 0; index < paths.length; index += READ_BATCH_SIZE) {
        entries.push(...(await Promise.all(paths.slice(index, index + READ_BATCH_SIZE).map(readEntry))));
      }
      return new Map(entries);
    });
  }

  /** The paths of `transaction` are relative to this directory. */
  commitTransaction(transaction: FileTransaction): Promise<void> {
    return this.journal.commitTransaction(prefixPaths(this.path, transaction));
  }

  getFileUri(path: string): Promise<string | undefined> {
    return this.fileStorage.getFileUri(`${this.path}/${path}`);
  }
}

export function prefixPaths(directoryPath: string, transaction: FileTransaction): FileTransaction {
  return new Map([...transaction].map(([path, bytes]) => [`${directoryPath}/${path}`, bytes]));
}
