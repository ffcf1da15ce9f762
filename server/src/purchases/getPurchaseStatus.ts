import type { PurchaseStatus } from '../../../src/core/api/entitlementEndpoint';
import { findProduct } from '../../../src/core/entitlement/products';
import type { PurchaseState } from '../stores/StoreVerifier';

export function getPurchaseStatus(state: PurchaseState | undefined): PurchaseStatus {
  if (!state || !findProduct(state.productId)) return 'rejected';
  switch (state.status) {
    case 'pending':
      return 'pending';
    case 'expired':
    case 'revoked':
    case 'voided':
      return 'ended';
    case 'active':
    case 'gracePeriod':
      return state.expiresAt === null || state.expiresAt > new Date() ? 'active' : 'ended';
  }
}
