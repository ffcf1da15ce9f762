import { useLingui } from '@lingui/react/macro';
import { useToast } from '../../ui';
import { useProjectGate } from '../purchases';
import {
  CLOUD_FAILURE_MESSAGE,
  DISK_FAILURE_MESSAGE,
  useStorage,
  type Project,
  type StorageLocation,
} from '../storage';
import { useRecordEvent } from '../telemetry';
import { getCopyName } from './projectName';

/** Each action reports its own outcome in a toast, and never rejects. */
export interface ProjectActions {
  duplicateProject(project: Project): Promise<void>;
  moveProject(project: Project, storage: StorageLocation): Promise<void>;
  /** On a full disk, where only purging can work, it offers `confirmPurge`. */
  deleteProject(project: Project, confirmPurge: () => void): Promise<void>;
  restoreProject(project: Project): Promise<void>;
  purgeProject(project: Project): Promise<void>;
}

export function useProjectActions(): ProjectActions {
  const { t } = useLingui();
  const { repository, cloudSync } = useStorage();
  const { requestProjectSlot } = useProjectGate();
  const recordEvent = useRecordEvent();
  const showToast = useToast();
  const showDiskFailure = (): void => showToast({ tone: 'error', message: t(DISK_FAILURE_MESSAGE) });
  const showCloudFailure = (): void => showToast({ tone: 'error', message: t(CLOUD_FAILURE_MESSAGE) });

  async function duplicateProject({ id, name }: Project): Promise<void> {
    if (!(await requestProjectSlot())) return;
    const existingNames = repository.listProjects().map((project) => project.name);
    showToast({ message: t`Copying “${name}”…` });
    try {
      await repository.duplicateProject(id, getCopyName(name, existingNames));
      recordEvent({ name: 'project_created' });
      showToast({ tone: 'accent', message: t`Copied “${name}”` });
    } catch {
      showDiskFailure();
    }
  }

  async function moveProject({ id, name }: Project, storage: StorageLocation): Promise<void> {
    try {
      if (!(await cloudSync.requestAccess())) return;
      showToast({ message: t`Moving “${name}”…` });
      await cloudSync.moveProject(id, storage);
      showToast({ tone: 'accent', message: t`Moved “${name}”` });
    } catch {
      showCloudFailure();
    }
  }

  async function deleteProject(project: Project, confirmPurge: () => void): Promise<void> {
    const { id, name } = project;
    try {
      await repository.deleteProject(id);
      const action = { label: t`Undo`, onPress: () => restoreProject(project) };
      showToast({ message: t`Deleted “${name}”`, action });
    } catch {
      // Taking a project off the cloud drive also writes to the disk.
      if (project.storage === 'cloud') return showDiskFailure();
      showToast({
        tone: 'error',
        message: t`Your device is too full to keep it in Recently deleted.`,
        action: { label: t`Delete forever`, onPress: confirmPurge },
      });
    }
  }

  /** Needs no project slot: the free limit never withholds existing work. */
  async function restoreProject({ id, name }: Project): Promise<void> {
    await repository
      .restoreProject(id)
      .then(() => showToast({ tone: 'accent', message: t`Restored “${name}”` }), showDiskFailure);
  }

  async function purgeProject({ id }: Project): Promise<void> {
    await cloudSync
      .moveProject(id, 'device')
      .then(() => repository.purgeProject(id).catch(showDiskFailure), showCloudFailure);
  }

  return { duplicateProject, moveProject, deleteProject, restoreProject, purgeProject };
}
