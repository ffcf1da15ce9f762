import { AppState } from 'react-native';
import { flushStorage } from './flushStorage';
import type { AppStorage } from './openStorage';

const SYNC_DELAY_MS = 2000;
/** Neither cloud drive reports changes, so it is polled. Timers do not run in the background. */
const POLL_INTERVAL_MS = 30_000;
const SAVE_RETRY_INTERVAL_MS = 30_000;

/** Saves and synchronizes on app state changes and on a timer. Returns the function that stops it. */
export function startBackgroundWork(storage: AppStorage): () => void {
  const { store, cloudSync } = storage;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(delayMs: number): void {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(runSync, delayMs);
  }

  function runSync(): void {
    scheduleSync(POLL_INTERVAL_MS);
    void cloudSync.syncProjects();
  }

  const listenerId = store.addTableListener('projects', () => scheduleSync(SYNC_DELAY_MS));
  const appStateSubscription = AppState.addEventListener('change', () => {
    void flushStorage(storage);
    runSync();
  });
  const retryTimer = setInterval(() => void flushStorage(storage), SAVE_RETRY_INTERVAL_MS);
  runSync();

  return () => {
    clearInterval(retryTimer);
    clearTimeout(syncTimer);
    store.delListener(listenerId);
    appStateSubscription.remove();
  };
}
