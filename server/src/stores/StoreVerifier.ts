import type { PurchaseProof, StoreName } from '../../../src/core/api/entitlementEndpoint';
import type { Product } from '../../../src/core/entitlement/products';

/** One store's view of purchases. A method rejects only when the store cannot give an answer. */
export interface StoreVerifier {
  /** Resolves to undefined when `proof` is forged, or is for another app or an unknown product. */
  identifyPurchase(proof: PurchaseProof): Promise<PurchaseReference | undefined>;
  /** Asks the store for the current state. Resolves to undefined when it knows no such purchase. */
  fetchPurchaseState(reference: PurchaseReference): Promise<PurchaseState | undefined>;
  /** Resolves to undefined unless the store sent the notification. */
  authenticateNotification(
    payload: string,
    authorization: string | undefined,
  ): Promise<StoreNotification | undefined>;
}

export type StoreVerifiers = Readonly<Record<StoreName, StoreVerifier>>;

export interface PurchaseReference {
  /** Google's purchase token or Apple's transaction id (a subscription's original one). Renewals keep it. */
  readonly purchaseId: string;
  readonly productKind: Product['kind'];
  readonly isSandbox?: boolean;
}

export interface PurchaseState {
  readonly productId: string;
  /** Only `voided` is final: Apple can reverse a refund. */
  readonly status: 'pending' | 'active' | 'gracePeriod' | 'expired' | 'revoked' | 'voided';
  /** Null for an icon pack. In a grace period, the end of that period. */
  readonly expiresAt: Date | null;
  readonly isTrial: boolean;
  readonly willRenew: boolean;
}

export interface StoreNotification {
  /** Absent from notifications that concern no purchase of this app, such as tests. */
  readonly reference?: PurchaseReference;
  /** The purchase was refunded or charged back, even if the store's API still reports it as paid. */
  readonly isVoided?: boolean;
}

export function createIconPackState(productId: string, status: PurchaseState['status']): PurchaseState {
  return { productId, status, expiresAt: null, isTrial: false, willRenew: false };
}
