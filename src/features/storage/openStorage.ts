import type { CloudDrive } from '../../services/cloud/CloudDrive';
import type { CryptoProvider } from '../../services/crypto/CryptoProvider';
import type { FileStorage } from '../../services/files/FileStorage';
import type { AppStore } from '../../store';
import { openStore, type PersistedStore } from '../../store/openStore';
import { CloudSync } from './cloud/CloudSync';
import { OpenProjectCache } from './OpenProjectCache';
import { ProjectIndex } from './ProjectIndex';
import { ProjectRepository } from './ProjectRepository';

export interface StorageDependencies {
  readonly fileStorage: FileStorage;
  readonly cloudDrive: CloudDrive;
  readonly cryptoProvider: CryptoProvider;
  /** Receives the failures of background work, which is retried later. Messages may contain file paths. */
  readonly onError?: (error: unknown) => void;
}

export interface AppStorage {
  readonly store: AppStore;
  readonly persistedStore: PersistedStore;
  readonly repository: ProjectRepository;
  readonly openProjects: OpenProjectCache;
  readonly cloudSync: CloudSync;
}

/** Loads the store and recovers interrupted writes, without waiting for the cloud drive. */
export async function openStorage(dependencies: StorageDependencies): Promise<AppStorage> {
  const { fileStorage, cloudDrive, cryptoProvider, onError } = dependencies;
  const persistedStore = await openStore(fileStorage, onError);
  const { store } = persistedStore;
  const index = new ProjectIndex(fileStorage, store);
  await index.rebuildTable(onError);
  const openProjects = new OpenProjectCache(index);
  return {
    store,
    persistedStore,
    openProjects,
    repository: new ProjectRepository(index, openProjects, cryptoProvider.createUuid),
    cloudSync: new CloudSync({ cloudDrive, cryptoProvider, index, openProjects }, onError),
  };
}
