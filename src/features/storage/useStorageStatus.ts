import { useSyncExternalStore } from 'react';
import type { CloudStatus } from './cloud/CloudSync';
import type { ObservableValue } from './ObservableValue';
import { useStorage } from './StorageProvider';

export interface StorageStatus {
  readonly cloudStatus: CloudStatus;
  /** False while the first check is running. */
  readonly isCloudOffline: boolean;
  readonly hasFailedSync: boolean;
  readonly hasFailedSave: boolean;
}

export function useStorageStatus(): StorageStatus {
  const { cloudSync, openProjects } = useStorage();
  const cloudStatus = useObservableValue(cloudSync.status);
  return {
    cloudStatus,
    isCloudOffline: cloudStatus === 'unavailable' || cloudStatus === 'needsAccess',
    hasFailedSync: useObservableValue(cloudSync.hasFailedSync),
    hasFailedSave: useObservableValue(openProjects.hasFailedSave),
  };
}

function useObservableValue<Value>({ subscribe, getValue }: ObservableValue<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
