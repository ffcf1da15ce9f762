import { Mutex } from 'async-mutex';
import { isUuid } from '../../../core/pack/uuid';
import type { CloudAvailability } from '../../../services/cloud/CloudDrive';
import { ObservableValue } from '../../../core/observable/ObservableValue';
import { isExpired, type StorageLocation } from '../Project';
import { CloudMirror } from './CloudMirror';
import { downloadProject } from './downloadProject';
import type { SyncContext } from './SyncContext';
import { syncProject } from './syncProject';

export type CloudStatus = CloudAvailability | 'checking';

/** Keeps cloud projects and the drive in step. Runs one operation at a time. */
export class CloudSync {
  readonly status = new ObservableValue<CloudStatus>('checking');
  /** Whether the last `syncProjects` failed for any project. */
  readonly hasFailedSync = new ObservableValue(false);
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: SyncContext,
    private readonly onError?: (error: unknown) => void,
  ) {}

  /** Synchronizes every cloud project and adds those from other devices. Never rejects. */
  syncProjects(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const errors: unknown[] = [];
      try {
        const projectIds = (await this.refreshStatus()) ? await this.listProjectIds() : [];
        for (const projectId of projectIds) {
          await this.syncOrDownloadProject(projectId).catch((error) => errors.push(error));
        }
      } catch (error) {
        errors.push(error);
      }
      this.hasFailedSync.setValue(errors.length > 0);
      for (const error of errors) this.onError?.(error);
    });
  }

  /** Asks the user for a directory if the platform needs one. Resolves to whether the drive is available. */
  async requestAccess(): Promise<boolean> {
    const { cloudDrive } = this.context;
    if ((await cloudDrive.getAvailability()) === 'needsAccess') await cloudDrive.requestAccess();
    return this.refreshStatus();
  }

  /** Rejects when the drive is unavailable or fails. The working copy is never touched. */
  moveProject(projectId: string, storage: StorageLocation): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.context.index.getProject(projectId).storage === storage) return;
      if (!(await this.refreshStatus())) throw new Error('The cloud drive is unavailable');
      await (storage === 'cloud' ? this.moveToCloud(projectId) : this.moveToDevice(projectId));
    });
  }

  private async refreshStatus(): Promise<boolean> {
    const availability = await this.context.cloudDrive.getAvailability();
    this.context.openProjects.setCloudAvailable(availability === 'available');
    this.status.setValue(availability);
    return availability === 'available';
  }

  private async listProjectIds(): Promise<string[]> {
    const localIds = this.context.index.listProjects().map((project) => project.id);
    const remoteIds = (await this.context.cloudDrive.listRootNames()).filter(isUuid);
    return [...new Set([...localIds, ...remoteIds])];
  }

  private async syncOrDownloadProject(projectId: string): Promise<void> {
    const { index } = this.context;
    const project = index.findProject(projectId);
    if (project === undefined) return downloadProject(this.context, projectId);
    if (project.storage === 'device') return;
    await syncProject(this.context, projectId);
    if (isExpired(index.getProject(projectId))) await this.moveToDevice(projectId);
  }

  private async moveToCloud(projectId: string): Promise<void> {
    const mirror = new CloudMirror(this.context, projectId);
    const mirrorIndex = await mirror.readIndex();
    if (mirrorIndex === 'downloading') throw new Error(`The index of project "${projectId}" is downloading`);
    if (mirrorIndex?.isRemoved) await this.context.cloudDrive.deleteEntry(projectId);
    await this.context.index.updateProject(projectId, { storage: 'cloud' });
    await syncProject(this.context, projectId);
  }

  /** Leaves the index behind: without it, other devices would upload the project again. */
  private async moveToDevice(projectId: string): Promise<void> {
    const { index } = this.context;
    if ((await syncProject(this.context, projectId)) === 'waiting') {
      throw new Error(`Project "${projectId}" has changes on the drive that have not arrived`);
    }
    const mirror = new CloudMirror(this.context, projectId);
    await mirror.writeIndex({ metadata: index.getProject(projectId), isRemoved: true, versions: [] });
    await mirror.deletePackFiles();
    await index.updateProject(projectId, { storage: 'device' });
  }
}
