import { createCustomPersister } from 'tinybase/persisters/with-schemas';
import { z } from 'zod';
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

/**
 * Loads the store and saves it after every change. Rejects when the file cannot be read, so that an
 * empty store never replaces it. A failed save goes to `onSaveError`; the next change saves everything.
 */
export async function openStore(
  fileStorage: FileStorage,
  onSaveError?: (error: unknown) => void,
): Promise<AppStore> {
  const journal = new FileJournal(fileStorage, 'store/journal');
  const store = await journal.runExclusive(() => loadStore(fileStorage));

  const saveStore = (): Promise<void> => {
    const [tables, values] = store.getContent();
    const bytes = encodeJson({ formatVersion: STORE_FORMAT_VERSION, tables, values });
    return journal.commitTransaction(new Map([[STORE_PATH, bytes]]));
  };
  // The persister only saves: it would swallow a load error and then overwrite the file.
  const skipStep = async (): Promise<undefined> => undefined;
  await createCustomPersister(store, skipStep, saveStore, skipStep, skipStep, onSaveError).startAutoSave();
  return store;
}

async function loadStore(fileStorage: FileStorage): Promise<AppStore> {
  const store = createAppStore();
  const bytes = await fileStorage.readFile(STORE_PATH);
  if (bytes === undefined) return store;

  const storeFile = decodeJson(bytes, storeFileSchema);
  if (storeFile === undefined) {
    await fileStorage.moveEntry(STORE_PATH, `store/backups/${Date.now()}`);
    return store;
  }
  return store.setJson(JSON.stringify([storeFile.tables, storeFile.values]));
}
