import { useLingui } from '@lingui/react/macro';
import { useToast } from '../../ui';
import { CLOUD_FAILURE_MESSAGE, useStorage } from '../storage';

/** Returns an action that asks for access if needed, starts a sync, and resolves to the drive's availability. */
export function useCloudConnection(): () => Promise<boolean> {
  const { t } = useLingui();
  const { cloudSync } = useStorage();
  const showToast = useToast();
  return async function connectCloudDrive() {
    try {
      const isAvailable = await cloudSync.requestAccess();
      void cloudSync.syncProjects();
      return isAvailable;
    } catch {
      showToast({ tone: 'error', message: t(CLOUD_FAILURE_MESSAGE) });
      return false;
    }
  };
}
