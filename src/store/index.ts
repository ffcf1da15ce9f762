export { createAppStore } from './createAppStore';
export { openStore } from './openStore';
export type { AppStore, Preferences, StoreRow } from './schema';
export { storeHooks, StoreProvider, useAppStore } from './StoreProvider';
export { usePreference } from './usePreference';
