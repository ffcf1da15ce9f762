import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { getParentPath } from '../../core/paths/relativePaths';
import type { FileStorage } from './FileStorage';
import { decodeJson, encodeJson } from './jsonFiles';
import { listFilePaths } from './listFilePaths';

/** The new content of each path, which must lie inside a directory. Undefined deletes the path. */
export type FileTransaction = ReadonlyMap<string, Uint8Array | undefined>;

const deletedPathsSchema = z.array(z.string());

/**
 * Applies a group of writes and deletions entirely or not at all, even if the process is killed.
 * A transaction is written under `staging`, committed by one move to `committed`, and then applied
 * file by file. Recovery discards a staged transaction and finishes a committed one.
 */
export class FileJournal {
  private readonly mutex = new Mutex();
  private readonly stagingPath: string;
  private readonly committedPath: string;

  /** No other journal may use `directoryPath`. */
  constructor(
    private readonly fileStorage: FileStorage,
    directoryPath: string,
  ) {
    this.stagingPath = `${directoryPath}/staging/transaction`;
    this.committedPath = `${directoryPath}/committed/transaction`;
  }

  commitTransaction(transaction: FileTransaction): Promise<void> {
    return this.runExclusive(async () => {
      await this.stageTransaction(transaction);
      await this.fileStorage.moveEntry(this.stagingPath, getParentPath(this.committedPath));
      await this.applyCommittedTransaction();
    });
  }

  /** Recovers from any interrupted transaction, then runs `operation` while no other can start. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.fileStorage.deleteEntry(this.stagingPath);
      // Launch recovers every project, so the usual case takes one call and not the four of a replay.
      const committedEntries = await this.fileStorage.listDirectory(getParentPath(this.committedPath));
      if (committedEntries.length > 0) await this.applyCommittedTransaction();
      return operation();
    });
  }

  private async stageTransaction(transaction: FileTransaction): Promise<void> {
    const deletedPaths: string[] = [];
    for (const [path, bytes] of transaction) {
      if (bytes === undefined) deletedPaths.push(path);
      else await this.fileStorage.writeFile(`${this.stagingPath}/files/${path}`, bytes);
    }
    await this.fileStorage.writeFile(`${this.stagingPath}/deletions.json`, encodeJson(deletedPaths));
  }

  private async applyCommittedTransaction(): Promise<void> {
    const { fileStorage, committedPath } = this;
    const deletionsPath = `${committedPath}/deletions.json`;
    for (const path of decodeJson(await fileStorage.readFile(deletionsPath), deletedPathsSchema) ?? []) {
      await fileStorage.deleteEntry(path);
    }
    // A replay must not repeat the deletions: a new file may by then lie at or below a deleted path.
    await fileStorage.deleteEntry(deletionsPath);

    for (const path of await listFilePaths(fileStorage, `${committedPath}/files`)) {
      await fileStorage.deleteEntry(path);
      await fileStorage.moveEntry(`${committedPath}/files/${path}`, getParentPath(path));
    }
    await fileStorage.deleteEntry(committedPath);
  }
}
