import type { AppStorage } from './openStorage';

/** Writes every unsaved change now, including those whose last save failed. Never rejects. */
export async function flushStorage({ openProjects, persistedStore }: AppStorage): Promise<void> {
  await openProjects.flushAll();
  await persistedStore.flush();
}
