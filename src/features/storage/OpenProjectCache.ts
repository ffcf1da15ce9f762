import { ObservableValue } from '../../core/observable/ObservableValue';
import type { PackFiles } from '../../core/pack/packFiles';
import type { FileTransaction } from '../../services/files/FileJournal';
import { deriveMetadata } from './deriveMetadata';
import { OpenProject, type ReadOnlyReason } from './OpenProject';
import { PACK_DIRECTORY, prefixPaths } from './ProjectDirectory';
import type { ProjectIndex } from './ProjectIndex';

/** Hands out one OpenProject per project, and lets it be garbage-collected once it is saved and unused. */
export class OpenProjectCache {
  /** Whether any project holds edits that could not be written. */
  readonly hasFailedSave = new ObservableValue(false);
  /** The projects that are read-only because they exceed the free limit. */
  readonly lockedProjectIds = new ObservableValue<ReadonlySet<string>>(new Set());
  private readonly references = new Map<string, WeakRef<OpenProject>>();
  private readonly unsavedProjects = new Set<OpenProject>();
  private isCloudAvailable = true;

  constructor(private readonly index: ProjectIndex) {}

  findOpenProject(projectId: string): OpenProject | undefined {
    return this.references.get(projectId)?.deref();
  }

  async openProject(projectId: string): Promise<OpenProject> {
    const { id } = this.index.getProject(projectId);
    const cachedProject = this.findOpenProject(id);
    if (cachedProject) return cachedProject;
    const files = await this.index.getDirectory(id).readPackFiles();
    // Another caller may have opened the project during the read.
    return this.findOpenProject(id) ?? this.createOpenProject(id, files);
  }

  async flushAll(): Promise<void> {
    await Promise.all([...this.unsavedProjects].map((project) => project.flush()));
  }

  /** Drops a project that no longer exists, with any edits that could not be saved. */
  discardProject(projectId: string): void {
    const project = this.findOpenProject(projectId);
    this.references.delete(projectId);
    if (project) this.trackSaveStatus(project);
  }

  setCloudAvailable(isCloudAvailable: boolean): void {
    this.isCloudAvailable = isCloudAvailable;
    this.updateReadOnlyReasons();
  }

  setLockedProjectIds(projectIds: readonly string[]): void {
    this.lockedProjectIds.setValue(new Set(projectIds));
    this.updateReadOnlyReasons();
  }

  private updateReadOnlyReasons(): void {
    for (const projectId of this.references.keys()) {
      this.findOpenProject(projectId)?.setReadOnlyReason(this.getReadOnlyReason(projectId));
    }
  }

  private createOpenProject(projectId: string, files: PackFiles): OpenProject {
    const project = new OpenProject(projectId, files, (changedFiles, allFiles) =>
      this.saveFiles(projectId, changedFiles, allFiles),
    );
    project.setReadOnlyReason(this.getReadOnlyReason(projectId));
    project.subscribe(() => this.trackSaveStatus(project));
    this.references.set(projectId, new WeakRef(project));
    return project;
  }

  private saveFiles(projectId: string, changedFiles: FileTransaction, allFiles: PackFiles): Promise<void> {
    // Only an export changes a locked project, which must not displace one of the latest, editable ones.
    const saveTime = this.lockedProjectIds.getValue().has(projectId) ? 0 : Date.now();
    // Sync and image caches detect a save by modifiedAt, so it rises even when the clock does not.
    const modifiedAt = Math.max(saveTime, this.index.getProject(projectId).modifiedAt + 1);
    const changes = { ...deriveMetadata(allFiles), modifiedAt };
    return this.index.updateProject(projectId, changes, prefixPaths(PACK_DIRECTORY, changedFiles));
  }

  private trackSaveStatus(project: OpenProject): void {
    const isDiscarded = !this.references.has(project.id);
    if (isDiscarded || project.saveStatus === 'saved') this.unsavedProjects.delete(project);
    else this.unsavedProjects.add(project);
    this.hasFailedSave.setValue([...this.unsavedProjects].some(({ saveStatus }) => saveStatus === 'failed'));
  }

  private getReadOnlyReason(projectId: string): ReadOnlyReason | undefined {
    const isInCloud = this.index.findProject(projectId)?.storage === 'cloud';
    if (isInCloud && !this.isCloudAvailable) return 'cloudOffline';
    return this.lockedProjectIds.getValue().has(projectId) ? 'projectLimit' : undefined;
  }
}
