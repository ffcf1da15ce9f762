import { Mutex } from 'async-mutex';
import type { FileChange, PackFiles } from '../../core/pack/packFiles';
import { getFunctionName } from '../../core/pack/packPaths';
import type { PackSource } from '../../core/pack/packSource';
import { buildPackSource, isSourcePath } from '../../core/pack/readPackSource';
import type { FileTransaction } from '../../services/files/FileJournal';
import { changeProjectFiles } from './changeProjectFiles';
import { createFileFromBytes, type ProjectFiles } from './ProjectFile';

const AUTO_SAVE_DELAY_MS = 1000;
/** Continuous typing postpones a save by no more than this. */
const MAX_AUTO_SAVE_DELAY_MS = 5000;

/** `saving` lasts from an edit until that edit is on disk. */
export type SaveStatus = 'saved' | 'saving' | 'failed';

/** `cloudOffline`: a cloud project while the drive is unavailable. `projectLimit`: beyond the free limit. */
export type ReadOnlyReason = 'cloudOffline' | 'projectLimit';

/** `changes` is empty when only `saveStatus` or `readOnlyReason` changed. */
export type ProjectListener = (changes: readonly FileChange[]) => void;

/** A project's files in memory, shared by every screen. Reads always include unsaved edits. */
export class OpenProject {
  saveStatus: SaveStatus = 'saved';
  readOnlyReason: ReadOnlyReason | undefined;

  private files: ProjectFiles;
  private savedFiles: ProjectFiles;
  private cachedPaths?: readonly string[];
  private cachedSource?: PackSource;
  private saveTimer?: ReturnType<typeof setTimeout>;
  private saveDeadline?: number;
  /** A save can fail after its commit, so the disk holds either version of these until one succeeds. */
  private readonly unconfirmedPaths = new Set<string>();
  private readonly saveMutex = new Mutex();
  private readonly listeners = new Set<ProjectListener>();

  constructor(
    readonly id: string,
    packFiles: PackFiles,
    private readonly saveFiles: (changedFiles: FileTransaction, allFiles: PackFiles) => Promise<void>,
  ) {
    this.files = new Map([...packFiles].map(([path, bytes]) => [path, createFileFromBytes(path, bytes)]));
    this.savedFiles = this.files;
  }

  /** While true, screens must offer no edits. */
  get isReadOnly(): boolean {
    return this.readOnlyReason !== undefined;
  }

  /** Sorted. The array keeps its identity until a file is added, moved or deleted. */
  get paths(): readonly string[] {
    return (this.cachedPaths ??= [...this.files.keys()].sort());
  }

  /** Keeps its identity until a file changes. */
  get source(): PackSource {
    return (this.cachedSource ??= buildPackSource(
      [...this.files].filter(([path]) => isSourcePath(path)).map(([, file]) => file.getSourceFile()),
      [...this.files.keys()],
    ));
  }

  /** Without a BOM, and with `\n` line ends. */
  readText(path: string): string | undefined {
    return this.files.get(path)?.getSourceFile().text;
  }

  readBytes(path: string): Uint8Array | undefined {
    return this.files.get(path)?.getBytes();
  }

  readFiles(): PackFiles {
    return new Map([...this.files].map(([path, file]) => [path, file.getBytes()]));
  }

  /** Applies `changes` in order, at once, and saves them together. Paths name files, not directories. */
  applyChanges(changes: readonly FileChange[]): void {
    if (changes.length === 0) return;
    const keepsPaths = changes.every(({ kind, path }) => kind.startsWith('write') && this.files.has(path));
    this.files = changeProjectFiles(this.files, changes);
    if (!keepsPaths) this.cachedPaths = undefined;
    this.cachedSource = keepsPaths ? this.patchCachedSource(changes) : undefined;
    if (this.saveStatus === 'saved') this.saveStatus = 'saving';
    this.scheduleSave();
    this.notifyListeners(changes);
  }

  /** Saves now, or retries a failed save. Resolves to whether it succeeded; failed edits stay in memory. */
  flush(): Promise<boolean> {
    clearTimeout(this.saveTimer);
    this.saveDeadline = undefined;
    return this.saveMutex.runExclusive(async () => {
      const { files, savedFiles } = this;
      if (files === savedFiles) return true;
      for (const path of listChangedPaths(savedFiles, files)) this.unconfirmedPaths.add(path);
      const transaction = new Map(
        [...this.unconfirmedPaths].map((path) => [path, files.get(path)?.getBytes()]),
      );
      try {
        await this.saveFiles(transaction, this.readFiles());
        this.unconfirmedPaths.clear();
        this.savedFiles = files;
        this.saveStatus = this.files === files ? 'saved' : 'saving';
      } catch {
        this.saveStatus = 'failed';
      }
      this.notifyListeners([]);
      return this.savedFiles === files;
    });
  }

  setReadOnlyReason(reason: ReadOnlyReason | undefined): void {
    if (reason === this.readOnlyReason) return;
    this.readOnlyReason = reason;
    this.notifyListeners([]);
  }

  /** Returns the function that unsubscribes. Bound, for useSyncExternalStore. */
  readonly subscribe = (listener: ProjectListener): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Keeps a keystroke from re-reading the pack's JSON. Returns undefined when a full rebuild is needed. */
  private patchCachedSource(changes: readonly FileChange[]): PackSource | undefined {
    if (this.cachedSource === undefined) return undefined;
    const functions = new Map(this.cachedSource.functions);
    for (const { path } of changes) {
      const functionName = getFunctionName(path);
      const file = this.files.get(path);
      if (functionName === undefined || file === undefined) return undefined;
      functions.set(functionName, file.getSourceFile());
    }
    return { ...this.cachedSource, functions };
  }

  private scheduleSave(): void {
    clearTimeout(this.saveTimer);
    this.saveDeadline ??= Date.now() + MAX_AUTO_SAVE_DELAY_MS;
    const delayMs = Math.min(AUTO_SAVE_DELAY_MS, this.saveDeadline - Date.now());
    this.saveTimer = setTimeout(() => void this.flush(), delayMs);
  }

  private notifyListeners(changes: readonly FileChange[]): void {
    for (const listener of [...this.listeners]) listener(changes);
  }
}

function listChangedPaths(oldFiles: ProjectFiles, newFiles: ProjectFiles): string[] {
  const paths = new Set([...oldFiles.keys(), ...newFiles.keys()]);
  return [...paths].filter((path) => oldFiles.get(path) !== newFiles.get(path));
}
