import { AppState } from 'react-native';
import type { AppStorage } from './openStorage';

const SYNC_DELAY_MS = 2000;
/** Neither cloud drive reports changes, so it is polled. Timers do not run in the background. */
const POLL_INTERVAL_MS = 30_000;

/** Saves and synchronizes on app state changes and on a timer. Returns the function that stops it. */
export function startBackgroundWork({ store, openProjects, cloudSync }: AppStorage): () => void {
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
    void openProjects.flushAll();
    runSync();
  });
  runSync();

  return () => {
    clearTimeout(syncTimer);
    store.delListener(listenerId);
    appStateSubscription.remove();
  };
}
