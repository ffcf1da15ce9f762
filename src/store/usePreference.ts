import { useCallback } from 'react';
import type { Preferences } from './schema';
import { storeHooks, useAppStore } from './StoreProvider';

/** Returns a persisted preference and its setter, like useState. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const store = useAppStore();
  // Every preference has a default, which tinybase's types cannot infer from a generic name.
  const value = storeHooks.useValue(name) as Preferences[Name];
  const setValue = useCallback(
    (newValue: Preferences[Name]) => {
      store.setPartialValues({ [name]: newValue });
    },
    [store, name],
  );
  return [value, setValue];
}
