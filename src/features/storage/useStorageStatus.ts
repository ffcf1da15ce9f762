import { useSyncExternalStore } from 'react';
import type { CloudStatus } from './cloud/CloudSync';
import type { ObservableValue } from '../../core/observable/ObservableValue';
import { useStorage } from './StorageProvider';

export interface StorageStatus {
  readonly cloudStatus: CloudStatus;
  /** False while the first check is running. */
  readonly isCloudOffline: boolean;
  readonly hasFailedSync: boolean;
  readonly hasFailedSave: boolean;
}

export function useStorageStatus(): StorageStatus {
  const { cloudSync, openProjects, persistedStore } = useStorage();
  const hasFailedStoreSave = useObservableValue(persistedStore.hasFailedSave);
  const cloudStatus = useObservableValue(cloudSync.status);
  return {
    cloudStatus,
    isCloudOffline: cloudStatus === 'unavailable' || cloudStatus === 'needsAccess',
    hasFailedSync: useObservableValue(cloudSync.hasFailedSync),
    hasFailedSave: useObservableValue(openProjects.hasFailedSave) || hasFailedStoreSave,
  };
}

/** Whether the project is read-only because it exceeds the free limit. */
export function useIsProjectLocked(projectId: string | undefined): boolean {
  const { subscribe, getValue } = useStorage().openProjects.lockedProjectIds;
  return useSyncExternalStore(subscribe, () => projectId !== undefined && getValue().has(projectId));
}

function useObservableValue<Value>({ subscribe, getValue }: ObservableValue<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
