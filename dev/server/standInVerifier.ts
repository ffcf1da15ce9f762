import { createIconPackState, type StoreVerifier } from '../../server/src/stores/StoreVerifier';
import { findProduct } from '../../src/core/entitlement/products';
import { DAY_MS } from '../../src/core/time/durations';

const SUBSCRIPTION_DURATION_MS = 30 * DAY_MS;

/** Takes any token as proof of the product that it is sent with, and authenticates no notification. */
export const standInVerifier: StoreVerifier = {
  async identifyPurchase({ productId }) {
    const product = findProduct(productId);
    return product && { purchaseId: product.id, productKind: product.kind };
  },

  async fetchPurchaseState({ purchaseId: productId, productKind }) {
    if (productKind === 'iconPack') return createIconPackState(productId, 'active');
    const expiresAt = new Date(Date.now() + SUBSCRIPTION_DURATION_MS);
    return { productId, status: 'active', expiresAt, isTrial: false, willRenew: true };
  },

  async authenticateNotification() {
    return undefined;
  },
};
