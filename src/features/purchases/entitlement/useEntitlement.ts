import { useSyncExternalStore } from 'react';
import { resolveEntitlement, type Entitlement } from '../../../core/entitlement/resolveEntitlement';
import { useEntitlementManager } from './EntitlementProvider';

const FREE_ENTITLEMENT = resolveEntitlement(undefined, 0);

/** Returns what the user owns. Nothing is granted before it has been verified. */
export function useEntitlement(): Entitlement {
  return useVerifiedEntitlement() ?? FREE_ENTITLEMENT;
}

/** Returns undefined during the first render, so that a subscriber never sees the free tier's limits. */
export function useVerifiedEntitlement(): Entitlement | undefined {
  const { subscribe, getValue } = useEntitlementManager().entitlement;
  return useSyncExternalStore(subscribe, getValue);
}
