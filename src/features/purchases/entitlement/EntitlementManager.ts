import type { EntitlementClaims } from '../../../core/entitlement/entitlementClaims';
import {
  getAccessEndTime,
  resolveEntitlement,
  type Entitlement,
} from '../../../core/entitlement/resolveEntitlement';
import { verifySignedEntitlement } from '../../../core/entitlement/verifySignedEntitlement';
import { ObservableValue } from '../../../core/observable/ObservableValue';
import type { Billing, EntitlementResult, PurchaseResult } from '../../../services/billing/Billing';
import type { AppStore } from '../../../store';

const STALE_AFTER_MS = 10 * 60 * 1000;
/** Keeps a timer's delay within 32 bits. An app that stays open therefore also refreshes daily. */
const MAX_EXPIRY_TIMEOUT_MS = 24 * 60 * 60 * 1000;

/** Owns the cached entitlement. Every result from `Billing` passes through here, and is verified first. */
export class EntitlementManager {
  /** Undefined until the cached entitlement has been verified. */
  readonly entitlement = new ObservableValue<Entitlement | undefined>(undefined);
  private verification?: { readonly signedEntitlement: string; readonly claims?: EntitlementClaims };
  /** Rises with every accepted entitlement, by which a refresh detects that its result is outdated. */
  private revision = 0;
  private refreshedAt = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private isStarted = false;

  constructor(
    private readonly billing: Billing,
    private readonly store: AppStore,
  ) {}

  /** Verifies the cache after the first render, then refreshes it. Returns the function that stops updates. */
  startUpdates(): () => void {
    this.isStarted = true;
    this.scheduleRefresh(0);
    const unsubscribe = this.billing.subscribeToEntitlement((signedEntitlement) =>
      this.acceptEntitlement(signedEntitlement),
    );
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      unsubscribe();
    };
  }

  /** Returns what the cached entitlement grants now. */
  getEntitlement(): Entitlement {
    const signedEntitlement = this.store.getValue('signedEntitlement');
    const claims = signedEntitlement === undefined ? undefined : this.verifyClaims(signedEntitlement);
    return resolveEntitlement(claims, Date.now());
  }

  async refreshIfStale(): Promise<void> {
    if (Date.now() - this.refreshedAt >= STALE_AFTER_MS) await this.refreshEntitlement();
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    const result = await this.billing.purchaseProduct(productId);
    if (result.kind !== 'verified') return result;
    return this.acceptEntitlement(result.signedEntitlement) ? result : { kind: 'refused' };
  }

  restorePurchases(): Promise<EntitlementResult> {
    return this.replaceEntitlement(() => this.billing.restorePurchases());
  }

  /** Rejects when the store's page cannot be opened. */
  async openSubscriptionManagement(): Promise<void> {
    // The page opens in the store's app, and the return from there must refresh.
    this.refreshedAt = 0;
    await this.billing.openSubscriptionManagement();
  }

  private async refreshEntitlement(): Promise<void> {
    this.publishEntitlement();
    const { kind } = await this.replaceEntitlement(() => this.billing.refreshEntitlement());
    if (kind === 'verified' || kind === 'noPurchases') this.refreshedAt = Date.now();
  }

  private async replaceEntitlement(loadResult: () => Promise<EntitlementResult>): Promise<EntitlementResult> {
    const { revision } = this;
    const result = await loadResult();
    if (revision !== this.revision) return result;
    if (result.kind === 'verified') {
      return this.acceptEntitlement(result.signedEntitlement) ? result : { kind: 'refused' };
    }
    if (result.kind === 'noPurchases') {
      this.store.delValue('signedEntitlement');
      this.publishEntitlement();
    }
    return result;
  }

  /** Returns false, and keeps the cached entitlement, when the signature is invalid. */
  private acceptEntitlement(signedEntitlement: string): boolean {
    if (!this.verifyClaims(signedEntitlement)) return false;
    this.revision += 1;
    this.store.setValue('signedEntitlement', signedEntitlement);
    this.publishEntitlement();
    return true;
  }

  /** Memoizes the last result, since Ed25519 is slow without a JIT. */
  private verifyClaims(signedEntitlement: string): EntitlementClaims | undefined {
    if (this.verification?.signedEntitlement !== signedEntitlement) {
      const claims = verifySignedEntitlement(signedEntitlement, this.billing.publicKey);
      this.verification = { signedEntitlement, claims };
    }
    return this.verification.claims;
  }

  private publishEntitlement(): void {
    const entitlement = this.getEntitlement();
    this.entitlement.setValue(entitlement);
    if (!entitlement.subscription) return;
    const remainingMs = getAccessEndTime(entitlement.subscription) - Date.now();
    this.scheduleRefresh(Math.min(remainingMs, MAX_EXPIRY_TIMEOUT_MS));
  }

  private scheduleRefresh(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => void this.refreshEntitlement(), delayMs);
  }
}
