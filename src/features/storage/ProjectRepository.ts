import { applyFileChanges } from '../../core/pack/applyFileChanges';
import { changeManifest, regenerateUuids } from '../../core/pack/editManifest';
import type { ExportRecord } from '../../core/pack/export/exportRecord';
import type { PackFiles } from '../../core/pack/packFiles';
import { PACK_ICON_PATH } from '../../core/pack/packPaths';
import type { UuidGenerator } from '../../core/pack/uuid';
import type { RunTaskOptions } from '../../core/scheduler';
import { createMetadata } from './deriveMetadata';
import type { OpenProject } from './OpenProject';
import type { OpenProjectCache } from './OpenProjectCache';
import type { Project, ProjectMetadata } from './Project';
import { ATTACHMENTS_DIRECTORY, PACK_DIRECTORY, THUMBNAIL_PATH } from './ProjectDirectory';
import type { ProjectIndex } from './ProjectIndex';

type NewProjectField =
  | 'name'
  | 'namespace'
  | 'storage'
  | 'iconPackId'
  | 'iconKey'
  | 'labId'
  | 'lastExportVersion'
  | 'lastExportContentHash';

/** `name` defaults to the manifest's, `namespace` to a form of the name, and `storage` to the device. */
export interface NewProject extends Partial<Pick<ProjectMetadata, NewProjectField>> {
  readonly files: PackFiles;
}

/** What screens do to whole projects. Every asynchronous method rejects when the disk fails. */
export class ProjectRepository {
  constructor(
    private readonly index: ProjectIndex,
    private readonly openProjects: OpenProjectCache,
    readonly createUuid: UuidGenerator,
  ) {}

  /** Includes Lab packs, but no deleted project. */
  listProjects(): Project[] {
    return this.index.listProjects().filter((project) => project.deletedAt === undefined);
  }

  findProject(projectId: string): Project | undefined {
    return this.index.findProject(projectId);
  }

  findProjectByPackUuid(packUuid: string): Project | undefined {
    return this.listProjects().find((project) => project.packUuid?.toLowerCase() === packUuid.toLowerCase());
  }

  findLabPack(labId: string): Project | undefined {
    return this.listProjects().find((project) => project.labId === labId);
  }

  openProject(projectId: string): Promise<OpenProject> {
    return this.openProjects.openProject(projectId);
  }

  /** Rejects, and creates nothing, when `taskOptions.signal` aborts. */
  createProject({ files, ...overrides }: NewProject, taskOptions?: RunTaskOptions): Promise<Project> {
    return this.index.addProject(this.createUuid(), createMetadata(files, overrides), files, taskOptions);
  }

  /** Also renames the pack in its manifest, when that is readable. */
  async renameProject(projectId: string, name: string): Promise<void> {
    const project = await this.openProject(projectId);
    const changes = changeManifest(project.readFiles(), () => ({ name }));
    if (changes.length === 0) return this.index.updateProject(projectId, { name });
    project.applyChanges(changes);
    if (!(await project.flush())) throw new Error(`Project "${projectId}" could not be saved`);
  }

  /** The copy gets new UUIDs, so that the game takes it for another pack. */
  async duplicateProject(projectId: string, name: string): Promise<Project> {
    const { namespace, storage, iconPackId, iconKey } = this.index.getProject(projectId);
    const original = await this.openProject(projectId);
    const originalFiles = original.readFiles();
    const renamedFiles = applyFileChanges(
      originalFiles,
      changeManifest(originalFiles, () => ({ name })),
    );
    const files = applyFileChanges(renamedFiles, regenerateUuids(renamedFiles, this.createUuid));
    const copyStorage = original.isReadOnly ? 'device' : storage;
    return this.createProject({ files, name, namespace, iconPackId, iconKey, storage: copyStorage });
  }

  updateProject(
    projectId: string,
    changes: Partial<Pick<ProjectMetadata, 'namespace' | 'iconPackId' | 'iconKey'>>,
  ): Promise<void> {
    return this.index.updateProject(projectId, changes);
  }

  /** Moves the project to Recently deleted. */
  deleteProject(projectId: string): Promise<void> {
    return this.index.updateProject(projectId, { deletedAt: Date.now() });
  }

  restoreProject(projectId: string): Promise<void> {
    return this.index.updateProject(projectId, { deletedAt: undefined });
  }

  /** Deletes this device's copy for good. Move a cloud project to the device first. */
  async purgeProject(projectId: string): Promise<void> {
    await this.index.removeProject(projectId);
    this.openProjects.discardProject(projectId);
  }

  findLastExport(projectId: string): ExportRecord | undefined {
    const { lastExportVersion: version, lastExportContentHash: contentHash } =
      this.index.getProject(projectId);
    return version === undefined || contentHash === undefined ? undefined : { version, contentHash };
  }

  recordExport(projectId: string, { version, contentHash }: ExportRecord): Promise<void> {
    const changes = { lastExportVersion: version, lastExportContentHash: contentHash };
    return this.index.updateProject(projectId, changes);
  }

  /** Saves the picture on the project's card, which crops it to 3:2. */
  saveThumbnail(projectId: string, pngBytes: Uint8Array): Promise<void> {
    const transaction = new Map([[THUMBNAIL_PATH, pngBytes]]);
    return this.index.updateProject(projectId, { thumbnailSavedAt: Date.now() }, transaction);
  }

  /** Reads a file that belongs to the project but not to its pack, and so is neither exported nor synchronized. */
  readAttachment(projectId: string, name: string): Promise<Uint8Array | undefined> {
    return this.index.getDirectory(projectId).readFile(`${ATTACHMENTS_DIRECTORY}/${name}`);
  }

  /** Deletes the attachment when `bytes` is undefined. */
  saveAttachment(projectId: string, name: string, bytes: Uint8Array | undefined): Promise<void> {
    return this.index.updateProject(projectId, {}, new Map([[`${ATTACHMENTS_DIRECTORY}/${name}`, bytes]]));
  }

  getThumbnailUri(projectId: string): Promise<string | undefined> {
    return this.index.getDirectory(projectId).getFileUri(THUMBNAIL_PATH);
  }

  getIconUri(projectId: string): Promise<string | undefined> {
    return this.index.getDirectory(projectId).getFileUri(`${PACK_DIRECTORY}/${PACK_ICON_PATH}`);
  }
}
