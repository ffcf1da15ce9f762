import { Mutex } from 'async-mutex';
import type { Purchase } from 'expo-iap';
import {
  entitlementEndpoint,
  type EntitlementResponse,
  type PurchaseProof,
  type PurchaseStatus,
  type StoreName,
} from '../../core/api/entitlementEndpoint';
import { verifySignedEntitlement } from '../../core/entitlement/verifySignedEntitlement';
import type { Backend } from '../backend/Backend';
import type { FileStorage } from '../files/FileStorage';
import type {
  Billing,
  EntitlementListener,
  EntitlementResult,
  ProductOffer,
  PurchaseResult,
} from './Billing';
import { classifyBillingError, hasErrorCode } from './billingErrors';
import type { IapModule } from './IapModule';
import { listStorePurchases } from './listStorePurchases';
import { listSubscriptions } from './listSubscriptions';
import { PurchaseProofCache } from './PurchaseProofCache';
import { requestStorePurchase } from './requestStorePurchase';
import { createProductOffer, fetchStoreProducts } from './storeOffers';

interface StoreBillingOptions {
  readonly iap: IapModule;
  readonly store: StoreName;
  readonly applicationId: string;
  readonly backend: Backend;
  readonly fileStorage: FileStorage;
  readonly publicKey: string;
}

interface Verification {
  readonly signedEntitlement: string;
  readonly activeProductIds: readonly string[];
  readonly pendingProductIds: readonly string[];
}

/** StoreKit or Play Billing takes the payment, and the backend verifies it and signs the entitlement. */
export class StoreBilling implements Billing {
  readonly publicKey: string;
  /** Verifications run in order, so that an older entitlement never arrives after a newer one. */
  private readonly verificationMutex = new Mutex();
  private readonly proofCache: PurchaseProofCache;

  constructor(private readonly options: StoreBillingOptions) {
    this.publicKey = options.publicKey;
    this.proofCache = new PurchaseProofCache(options.fileStorage);
  }

  async loadOffers(productIds: readonly string[]): Promise<ProductOffer[]> {
    const iap = await this.connectToStore();
    const products = await fetchStoreProducts(iap, productIds);
    const offers = await Promise.all(products.map((product) => createProductOffer(iap, product)));
    return offers.filter((offer) => offer.displayPrice !== '');
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    try {
      const purchase = await requestStorePurchase(await this.connectToStore(), this.options.store, productId);
      if (purchase.purchaseState === 'pending') return { kind: 'pending' };
      return await this.confirmOwnership(purchase.productId, purchase);
    } catch (error) {
      if (hasErrorCode(error, ['deferred-payment', 'pending'])) return { kind: 'pending' };
      // An earlier attempt was paid for, and the backend could not be reached.
      if (hasErrorCode(error, ['already-owned', 'duplicate-purchase'])) {
        return this.confirmOwnership(productId).catch(classifyBillingError);
      }
      return classifyBillingError(error);
    }
  }

  async refreshEntitlement(): Promise<EntitlementResult> {
    try {
      const verification = await this.verifyPurchases();
      if (!verification?.activeProductIds.length) return { kind: 'noPurchases' };
      return { kind: 'verified', signedEntitlement: verification.signedEntitlement };
    } catch (error) {
      if (!hasErrorCode(error, ['iap-not-available'])) return classifyBillingError(error);
      return this.verifyCachedProofs().catch(classifyBillingError);
    }
  }

  async restorePurchases(): Promise<EntitlementResult> {
    try {
      const iap = await this.connectToStore();
      await iap.restorePurchases();
    } catch (error) {
      if (hasErrorCode(error, ['user-cancelled', 'iap-not-available'])) return classifyBillingError(error);
      // On iOS, expo-iap passes on a failed synchronization without one of its error codes.
      return { kind: 'offline' };
    }
    return this.refreshEntitlement();
  }

  subscribeToEntitlement(listener: EntitlementListener): () => void {
    const subscription = this.options.iap.purchaseUpdatedListener(async (purchase) => {
      // After a failure the transaction stays unfinished, and the next refresh verifies it.
      const verification = await this.verifyPurchases(purchase).catch(() => undefined);
      if (verification) listener(verification.signedEntitlement);
    });
    return () => subscription.remove();
  }

  async openSubscriptionManagement(): Promise<void> {
    const iap = await this.connectToStore();
    const [subscription] = await listSubscriptions(iap);
    await iap.deepLinkToSubscriptions({
      packageNameAndroid: this.options.applicationId,
      skuAndroid: subscription?.productId,
    });
  }

  /** Play Billing can disconnect at any time. `initConnection` keeps a connection that is still open. */
  private async connectToStore(): Promise<IapModule> {
    if (!(await this.options.iap.initConnection())) {
      throw Object.assign(new Error('initConnection returned false'), { code: 'iap-not-available' });
    }
    return this.options.iap;
  }

  private async confirmOwnership(productId: string, newPurchase?: Purchase): Promise<PurchaseResult> {
    const verification = await this.verifyPurchases(newPurchase);
    if (verification?.activeProductIds.includes(productId)) {
      return { kind: 'verified', signedEntitlement: verification.signedEntitlement };
    }
    return { kind: verification?.pendingProductIds.includes(productId) ? 'pending' : 'refused' };
  }

  /** Resolves to undefined, without contacting the backend, when nothing has been paid for. */
  private verifyPurchases(newPurchase?: Purchase): Promise<Verification | undefined> {
    return this.verificationMutex.runExclusive(async () => {
      const purchases = await this.listPaidPurchases(newPurchase);
      if (purchases.length === 0) return undefined;
      const proofs = purchases.map(({ productId, purchaseToken }) => ({ productId, token: purchaseToken }));
      const { signedEntitlement, statuses } = await this.requestEntitlement(proofs);
      await this.proofCache.writeProofs(proofs);
      const filterPurchases = (status: PurchaseStatus): Purchase[] =>
        purchases.filter((_, index) => statuses[index] === status);
      await this.finishPurchases([...filterPurchases('active'), ...filterPurchases('ended')]);
      return {
        signedEntitlement,
        activeProductIds: filterPurchases('active').map(({ productId }) => productId),
        pendingProductIds: filterPurchases('pending').map(({ productId }) => productId),
      };
    });
  }

  /** Once Screen Time forbids purchases, expo-iap lists none, although a subscription keeps renewing. */
  private async verifyCachedProofs(): Promise<EntitlementResult> {
    const proofs = await this.proofCache.readProofs();
    if (proofs.length === 0) return { kind: 'refused' };
    const { signedEntitlement } = await this.requestEntitlement(proofs);
    return { kind: 'verified', signedEntitlement };
  }

  private async requestEntitlement(purchases: PurchaseProof[]): Promise<EntitlementResponse> {
    const { backend, store } = this.options;
    const response = await backend.postJson(entitlementEndpoint, { store, purchases });
    if (!verifySignedEntitlement(response.signedEntitlement, this.publicKey)) {
      throw new Error('signedEntitlement does not match the bundled public key');
    }
    return response;
  }

  /** The store's list can lag behind `newPurchase`. */
  private async listPaidPurchases(newPurchase?: Purchase): Promise<PaidPurchase[]> {
    const purchases = await listStorePurchases(await this.connectToStore(), this.options.store);
    const otherPurchases = purchases.filter(({ id }) => id !== newPurchase?.id);
    return (newPurchase ? [newPurchase, ...otherPurchases] : otherPurchases).filter(isPaidPurchase);
  }

  /** A failure does not withhold the entitlement: the next refresh finishes the transaction. */
  private async finishPurchases(purchases: readonly Purchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter((purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid))
        .map((purchase) => this.options.iap.finishTransaction({ purchase, isConsumable: false })),
    );
  }
}

type PaidPurchase = Purchase & { readonly purchaseToken: string };

function isPaidPurchase(purchase: Purchase): purchase is PaidPurchase {
  return purchase.purchaseState !== 'pending' && Boolean(purchase.purchaseToken);
}
