import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StoreProvider } from '../../store';
import type { AppStorage } from './openStorage';
import type { ProjectRepository } from './ProjectRepository';
import { startBackgroundWork } from './startBackgroundWork';

const StorageContext = createContext<AppStorage | undefined>(undefined);

interface StorageProviderProps {
  readonly storage: AppStorage;
  readonly children: ReactNode;
}

/** Provides the store and the projects, and keeps them saved and synchronized while mounted. */
export function StorageProvider({ storage, children }: StorageProviderProps): ReactElement {
  useEffect(() => startBackgroundWork(storage), [storage]);
  return (
    <StorageContext value={storage}>
      <StoreProvider store={storage.store}>{children}</StoreProvider>
    </StorageContext>
  );
}

export function useStorage(): AppStorage {
  const storage = use(StorageContext);
  if (storage === undefined) throw new Error('useStorage requires a StorageProvider ancestor');
  return storage;
}

export function useProjectRepository(): ProjectRepository {
  return useStorage().repository;
}
