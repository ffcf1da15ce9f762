/** Purchases through the platform's store. Product ids come from core/entitlement/products. */
export interface Billing {
  /** The key for verifySignedEntitlement. */
  readonly publicKey: string;
  /** Omits products that the store does not sell to this user. Rejects when the store is unreachable. */
  loadOffers(productIds: readonly string[]): Promise<ProductOffer[]>;
  /** Shows the store's payment sheet. Never rejects. */
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  /** Verifies the purchases that the device knows of, without any prompt. Never rejects. */
  refreshEntitlement(): Promise<EntitlementResult>;
  /** Like refreshEntitlement, after synchronizing with the store account, which may ask for a sign-in. */
  restorePurchases(): Promise<EntitlementResult>;
  /** Reports changes that no call asked for, such as a parent's approval. Returns the unsubscribe function. */
  subscribeToEntitlement(listener: EntitlementListener): () => void;
  openSubscriptionManagement(): Promise<void>;
}

export type EntitlementListener = (signedEntitlement: string) => void;

export interface ProductOffer {
  readonly productId: string;
  /** The billed amount, formatted by the store. */
  readonly displayPrice: string;
  readonly price?: number;
  /** An ISO 4217 code. */
  readonly currency: string;
  /** Present when this user is eligible for a free trial. */
  readonly trialDayCount?: number;
}

/** Replaces the cached entitlement. */
export interface VerifiedResult {
  readonly kind: 'verified';
  readonly signedEntitlement: string;
}

/** Leaves the cached entitlement as it is. After `offline`, a retry never charges twice. */
export type BillingFailure =
  { readonly kind: 'cancelled' } | { readonly kind: 'refused' } | { readonly kind: 'offline' };

/** `pending` awaits a parent's approval or a cash payment. */
export type PurchaseResult = VerifiedResult | { readonly kind: 'pending' } | BillingFailure;

/** `noPurchases` means that the store account owns nothing now: delete the cached entitlement. */
export type EntitlementResult = VerifiedResult | { readonly kind: 'noPurchases' } | BillingFailure;
