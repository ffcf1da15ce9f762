import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/Services';
import { useAppStore } from '../../../store';
import { EntitlementManager } from './EntitlementManager';

const EntitlementContext = createContext<EntitlementManager | undefined>(undefined);

/** Provides the entitlement, and refreshes it at launch and on a return to the foreground. */
export function EntitlementProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { billing } = useServices();
  const store = useAppStore();
  const manager = useMemo(() => new EntitlementManager(billing, store), [billing, store]);

  useEffect(() => manager.startUpdates(), [manager]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void manager.refreshIfStale();
    });
    return () => subscription.remove();
  }, [manager]);

  return <EntitlementContext value={manager}>{children}</EntitlementContext>;
}

export function useEntitlementManager(): EntitlementManager {
  const manager = use(EntitlementContext);
  if (!manager) throw new Error('useEntitlementManager requires an EntitlementProvider ancestor');
  return manager;
}
