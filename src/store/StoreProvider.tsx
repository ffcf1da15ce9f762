import type { ReactElement, ReactNode } from 'react';
import * as UiReact from 'tinybase/ui-react/with-schemas';
import type { AppStore, Schemas } from './schema';

/** tinybase's hooks, typed by the app's schema. They read the store of the nearest StoreProvider. */
export const storeHooks = UiReact as UiReact.WithSchemas<Schemas>;

export function StoreProvider({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  return <storeHooks.Provider store={store}>{children}</storeHooks.Provider>;
}

export function useAppStore(): AppStore {
  const store = storeHooks.useStore();
  if (store === undefined) throw new Error('useAppStore requires a StoreProvider ancestor');
  return store;
}
