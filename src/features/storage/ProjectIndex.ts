import { Mutex } from 'async-mutex';
import type { PackFiles } from '../../core/pack/packFiles';
import { runTask, type RunTaskOptions } from '../../core/scheduler';
import type { FileTransaction } from '../../services/files/FileJournal';
import type { FileStorage } from '../../services/files/FileStorage';
import { decodeJson, encodeJson } from '../../services/files/jsonFiles';
import type { AppStore } from '../../store';
import { createMetadata } from './deriveMetadata';
import { isExpired, projectMetadataSchema, toProject, type Project, type ProjectMetadata } from './Project';
import { METADATA_PATH, ProjectDirectory, PROJECTS_DIRECTORY, TEMPORARY_DIRECTORY } from './ProjectDirectory';

/** Keeps the store's `projects` table equal to the project directories. The disk is always written first. */
export class ProjectIndex {
  private readonly directories = new Map<string, ProjectDirectory>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly store: AppStore,
  ) {}

  /** Run once at launch. A project that cannot be read goes to `onError` and keeps its last known row. */
  async rebuildTable(onError?: (error: unknown) => void): Promise<void> {
    await this.fileStorage.deleteEntry(TEMPORARY_DIRECTORY);
    const entries = await this.fileStorage.listDirectory(PROJECTS_DIRECTORY);
    const projectIds = entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
    for (const rowId of this.store.getRowIds('projects')) {
      if (!projectIds.includes(rowId)) this.deleteRows(rowId);
    }
    await Promise.all(projectIds.map((id) => this.indexProject(id).catch((error) => onError?.(error))));
  }

  /** Includes Lab packs and deleted projects. */
  listProjects(): Project[] {
    return Object.entries(this.store.getTable('projects')).map(([id, metadata]) => toProject(id, metadata));
  }

  findProject(projectId: string): Project | undefined {
    if (!this.store.hasRow('projects', projectId)) return undefined;
    return toProject(projectId, this.store.getRow('projects', projectId));
  }

  getProject(projectId: string): Project {
    const project = this.findProject(projectId);
    if (project === undefined) throw new RangeError(`projectId "${projectId}" does not exist`);
    return project;
  }

  getDirectory(projectId: string): ProjectDirectory {
    const directory = this.directories.get(projectId) ?? new ProjectDirectory(this.fileStorage, projectId);
    this.directories.set(projectId, directory);
    return directory;
  }

  /** Rejects, and leaves nothing behind, when a write fails or `taskOptions.signal` aborts. */
  async addProject(
    projectId: string,
    metadata: ProjectMetadata,
    files: PackFiles,
    taskOptions?: RunTaskOptions,
  ): Promise<Project> {
    const outcome = await runTask(this.getDirectory(projectId).create(metadata, files), taskOptions);
    if (outcome.kind === 'cancelled') throw new Error(`Creation of project "${projectId}" was cancelled`);
    this.store.setRow('projects', projectId, metadata);
    return this.getProject(projectId);
  }

  /** Commits `changes` together with `transaction`, whose paths are relative to the project's directory. */
  updateProject(
    projectId: string,
    changes: Partial<ProjectMetadata>,
    transaction: FileTransaction = new Map(),
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const metadata = projectMetadataSchema.parse({ ...this.getProject(projectId), ...changes });
      const fullTransaction = new Map(transaction).set(METADATA_PATH, encodeJson(metadata));
      await this.getDirectory(projectId).commitTransaction(fullTransaction);
      this.store.setRow('projects', projectId, metadata);
    });
  }

  removeProject(projectId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.getDirectory(projectId).delete();
      this.deleteRows(projectId);
    });
  }

  private async indexProject(projectId: string): Promise<void> {
    const directory = this.getDirectory(projectId);
    const metadata =
      decodeJson(await directory.readFile(METADATA_PATH), projectMetadataSchema) ??
      this.findProject(projectId) ??
      createMetadata(await directory.readPackFiles());
    this.store.setRow('projects', projectId, metadata);
    // An expired cloud project waits until a sync has taken it off the drive.
    if (isExpired(metadata) && metadata.storage === 'device') await this.removeProject(projectId);
  }

  private deleteRows(projectId: string): void {
    const { store } = this;
    store.transaction(() => {
      store.delRow('projects', projectId).delRow('editorSessions', projectId);
      for (const [runId, run] of Object.entries(store.getTable('builderRuns'))) {
        if (run.projectId === projectId) store.delRow('builderRuns', runId);
      }
    });
  }
}
