import { Trans, useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { isConflictCopyPath } from '../../core/pack/conflictCopy';
import { useRootNavigation } from '../../navigation/routes';
import { Notice } from '../../ui';
import {
  CLOUD_FAILURE_MESSAGE,
  flushStorage,
  UNSAVED_CHANGES_MESSAGE,
  useProjects,
  useStorage,
  useStorageStatus,
} from '../storage';
import { useCloudConnection } from './useCloudConnection';
import { useStoreFailureToast } from './useStoreFailureToast';

/** Tells the user about unsaved edits, an unreachable cloud drive and conflicts, for as long as they last. */
export function StorageNotices(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const storage = useStorage();
  const { hasFailedSave, hasFailedSync, isCloudOffline } = useStorageStatus();
  const projects = useProjects();
  const hasCloudProjects = projects.some((project) => project.storage === 'cloud');
  const conflictedProjects = projects.filter((project) => project.conflictCopyCount > 0);
  const reconnectAction = { label: t`Try again`, onPress: useCloudConnection() };
  useStoreFailureToast();

  async function openConflictCopy(projectId: string): Promise<void> {
    // The editor explains a project that cannot be opened.
    const project = await storage.repository.openProject(projectId).catch(() => undefined);
    navigation.navigate('Editor', { projectId, path: project?.paths.find(isConflictCopyPath) });
  }

  return (
    <>
      {hasFailedSave && (
        <Notice tone="error" action={{ label: t`Try again`, onPress: () => flushStorage(storage) }}>
          {t(UNSAVED_CHANGES_MESSAGE)}
        </Notice>
      )}
      {storage.persistedStore.wasReset && (
        <Notice tone="warning">
          <Trans>Your settings and Lab progress couldn’t be read. Your packs are safe.</Trans>
        </Notice>
      )}
      {hasCloudProjects && isCloudOffline && (
        <Notice tone="warning" icon={CloudOff} action={reconnectAction}>
          <Trans>Your cloud drive is offline, so you can read its packs but not change them.</Trans>
        </Notice>
      )}
      {hasFailedSync && (
        <Notice tone="warning" action={reconnectAction}>
          {t(CLOUD_FAILURE_MESSAGE)}
        </Notice>
      )}
      {conflictedProjects.map(({ id, name }) => (
        <Notice key={id} tone="warning" action={{ label: t`Show`, onPress: () => openConflictCopy(id) }}>
          <Trans>
            “{name}” was changed on two devices. Both versions are kept: the older file has “conflict” in its
            name.
          </Trans>
        </Notice>
      ))}
    </>
  );
}
