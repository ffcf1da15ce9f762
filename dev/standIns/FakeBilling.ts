import {
  entitlementClaimsSchema,
  type EntitlementClaims,
  type SubscriptionClaims,
} from '../../src/core/entitlement/entitlementClaims';
import { findProduct, type Product, type SubscriptionPlan } from '../../src/core/entitlement/products';
import { DAY_MS } from '../../src/core/time/durations';
import type {
  Billing,
  EntitlementListener,
  EntitlementResult,
  ProductOffer,
  PurchaseResult,
} from '../../src/services/billing/Billing';
import type { FileStorage } from '../../src/services/files/FileStorage';
import { decodeJson, encodeJson } from '../../src/services/files/jsonFiles';
import type { FakeNetwork } from './FakeNetwork';
import { MemoryFileStorage } from './MemoryFileStorage';
import { DEVELOPMENT_PUBLIC_KEY, signDevelopmentEntitlement } from './signDevelopmentEntitlement';

const ACCOUNT_PATH = 'billing/account.json';
const TRIAL_DAY_COUNT = 7;
const PLAN_DAY_COUNTS = { monthly: 30, yearly: 365 };
const PRICES = { monthly: 3.99, yearly: 24.99, iconPack: 0.99 };

/** A store account that takes no payment and signs its own entitlements. */
export class FakeBilling implements Billing {
  readonly publicKey = DEVELOPMENT_PUBLIC_KEY;
  purchaseOutcome: 'verified' | 'pending' | 'cancelled' | 'refused' = 'verified';
  /** While true, `loadOffers` never settles. */
  isStalled = false;
  private pendingProduct: Product | undefined;
  private readonly listeners = new Set<EntitlementListener>();

  constructor(
    private readonly fileStorage: FileStorage = new MemoryFileStorage(),
    readonly network: FakeNetwork = { isOffline: false },
  ) {}

  async loadOffers(productIds: readonly string[]): Promise<ProductOffer[]> {
    if (this.network.isOffline) throw new Error('FakeBilling is offline');
    if (this.isStalled) return new Promise(() => undefined);
    return productIds.flatMap((productId) => findProduct(productId) ?? []).map(createOffer);
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    if (this.network.isOffline) return { kind: 'offline' };
    const product = findProduct(productId);
    if (!product) return { kind: 'refused' };
    if (this.purchaseOutcome === 'pending') this.pendingProduct = product;
    if (this.purchaseOutcome !== 'verified') return { kind: this.purchaseOutcome };
    return { kind: 'verified', signedEntitlement: await this.grantProduct(product) };
  }

  async refreshEntitlement(): Promise<EntitlementResult> {
    if (this.network.isOffline) return { kind: 'offline' };
    const claims = await this.readAccount();
    if (!claims.subscription && claims.ownedIconPacks.length === 0) return { kind: 'noPurchases' };
    return { kind: 'verified', signedEntitlement: signDevelopmentEntitlement(claims) };
  }

  restorePurchases(): Promise<EntitlementResult> {
    return this.refreshEntitlement();
  }

  subscribeToEntitlement(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Acts as a user who toggles automatic renewal on the store's page. */
  async openSubscriptionManagement(): Promise<void> {
    const { subscription } = await this.readAccount();
    if (!subscription) return;
    await this.updateAccount({ subscription: { ...subscription, willRenew: !subscription.willRenew } });
  }

  /** Changes what the account owns, notifies the app, and resolves to the signed entitlement. */
  async updateAccount(changes: Partial<EntitlementClaims>): Promise<string> {
    const claims = { ...(await this.readAccount()), ...changes };
    await this.fileStorage.writeFile(ACCOUNT_PATH, encodeJson(claims));
    const signedEntitlement = signDevelopmentEntitlement(claims);
    this.notifyListeners(signedEntitlement);
    return signedEntitlement;
  }

  async approvePendingPurchase(): Promise<void> {
    if (this.pendingProduct) await this.grantProduct(this.pendingProduct);
    this.pendingProduct = undefined;
  }

  /** Sends the app a Pro entitlement that another key signed. */
  sendForgedEntitlement(): void {
    const claims = { subscription: createSubscription('yearly'), ownedIconPacks: [] };
    this.notifyListeners(signDevelopmentEntitlement(claims, new Uint8Array(32).fill(2)));
  }

  private async grantProduct(product: Product): Promise<string> {
    if (product.kind === 'subscription') {
      return this.updateAccount({
        subscription: createSubscription(product.plan, { isTrial: hasTrial(product) }),
      });
    }
    const { ownedIconPacks } = await this.readAccount();
    return this.updateAccount({ ownedIconPacks: [...ownedIconPacks, product.iconPackId] });
  }

  private async readAccount(): Promise<EntitlementClaims> {
    const bytes = await this.fileStorage.readFile(ACCOUNT_PATH);
    return decodeJson(bytes, entitlementClaimsSchema) ?? { ownedIconPacks: [] };
  }

  private notifyListeners(signedEntitlement: string): void {
    for (const listener of this.listeners) listener(signedEntitlement);
  }
}

/** Returns a subscription that starts now. */
export function createSubscription(
  plan: SubscriptionPlan,
  overrides: Partial<SubscriptionClaims> = {},
): SubscriptionClaims {
  const expiresAt = Date.now() + (overrides.isTrial ? TRIAL_DAY_COUNT : PLAN_DAY_COUNTS[plan]) * DAY_MS;
  return { plan, expiresAt, isTrial: false, willRenew: true, isInGracePeriod: false, ...overrides };
}

function createOffer(product: Product): ProductOffer {
  const price = PRICES[product.kind === 'subscription' ? product.plan : 'iconPack'];
  const trialDayCount = hasTrial(product) ? TRIAL_DAY_COUNT : undefined;
  return { productId: product.id, displayPrice: `$${price}`, price, currency: 'USD', trialDayCount };
}

function hasTrial(product: Product): boolean {
  return product.kind === 'subscription' && product.plan === 'yearly';
}
