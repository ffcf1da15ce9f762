import { createCustomPersister } from 'tinybase/persisters/with-schemas';
import { z } from 'zod';
import { ObservableValue } from '../core/observable/ObservableValue';
import { FileJournal } from '../services/files/FileJournal';
import type { FileStorage } from '../services/files/FileStorage';
import { decodeJson, encodeJson } from '../services/files/jsonFiles';
import { createAppStore } from './createAppStore';
import { STORE_FORMAT_VERSION, type AppStore } from './schema';

const STORE_PATH = 'store/store.json';

/** Checks the envelope only: the store's own schema drops cells and values of the wrong type. */
const storeFileSchema = z.object({
  formatVersion: z.literal(STORE_FORMAT_VERSION),
  tables: z.record(z.string(), z.unknown()),
  values: z.record(z.string(), z.unknown()),
});

interface LoadedStore {
  readonly store: AppStore;
  /** True when the file could not be parsed, so it was backed up and the store starts from its defaults. */
  readonly wasReset: boolean;
}

export interface PersistedStore extends LoadedStore {
  /** Whether the store holds changes that could not be written. */
  readonly hasFailedSave: ObservableValue<boolean>;
  /** Retries a failed save. Never rejects. */
  readonly flush: () => Promise<unknown>;
}

/**
 * Loads the store and saves it after every change. Rejects when the file cannot be read, so that an
 * empty store never replaces it.
 */
export async function openStore(
  fileStorage: FileStorage,
  onSaveError?: (error: unknown) => void,
): Promise<PersistedStore> {
  const journal = new FileJournal(fileStorage, 'store/journal');
  const { store, wasReset } = await journal.runExclusive(() => loadStore(fileStorage));
  const hasFailedSave = new ObservableValue(false);
  let savedJson = store.getJson();

  async function saveStore(): Promise<void> {
    const json = store.getJson();
    if (json === savedJson && !hasFailedSave.getValue()) return;
    const [tables, values] = store.getContent();
    const bytes = encodeJson({ formatVersion: STORE_FORMAT_VERSION, tables, values });
    try {
      await journal.commitTransaction(new Map([[STORE_PATH, bytes]]));
      savedJson = json;
      hasFailedSave.setValue(false);
    } catch (error) {
      hasFailedSave.setValue(true);
      onSaveError?.(error);
    }
  }

  // The persister only saves: it would swallow a load error and then overwrite the file.
  const skipStep = async (): Promise<undefined> => undefined;
  const persister = createCustomPersister(store, skipStep, saveStore, skipStep, skipStep);
  await persister.startAutoSave();
  return { store, wasReset, hasFailedSave, flush: () => persister.save() };
}

async function loadStore(fileStorage: FileStorage): Promise<LoadedStore> {
  const store = createAppStore();
  const bytes = await fileStorage.readFile(STORE_PATH);
  const storeFile = decodeJson(bytes, storeFileSchema);
  if (storeFile) store.setJson(JSON.stringify([storeFile.tables, storeFile.values]));

  const wasReset = bytes !== undefined && storeFile === undefined;
  if (wasReset) await fileStorage.moveEntry(STORE_PATH, `store/backups/${Date.now()}`);
  return { store, wasReset };
}
