import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import type { EntitlementClaims, SubscriptionClaims } from '../../../src/core/entitlement/entitlementClaims';
import { findProduct } from '../../../src/core/entitlement/products';
import type { PurchaseState } from '../stores/StoreVerifier';

/** The token has no `exp`: icon packs stay owned offline, and a subscription carries its own expiry. */
export function signEntitlement(
  activePurchases: readonly PurchaseState[],
  privateKey: KeyObject,
): Promise<string> {
  return new SignJWT(createClaims(activePurchases))
    .setProtectedHeader({ alg: 'EdDSA' })
    .setIssuedAt()
    .sign(privateKey);
}

function createClaims(activePurchases: readonly PurchaseState[]): EntitlementClaims {
  const subscriptions: SubscriptionClaims[] = [];
  const ownedIconPacks = new Set<string>();
  for (const { productId, status, expiresAt, isTrial, willRenew } of activePurchases) {
    const product = findProduct(productId);
    if (product?.kind === 'iconPack') ownedIconPacks.add(product.iconPackId);
    if (product?.kind === 'subscription' && expiresAt) {
      subscriptions.push({
        plan: product.plan,
        expiresAt: expiresAt.getTime(),
        isTrial,
        willRenew,
        isInGracePeriod: status === 'gracePeriod',
      });
    }
  }
  const [subscription] = subscriptions.sort((first, second) => second.expiresAt - first.expiresAt);
  return { subscription, ownedIconPacks: [...ownedIconPacks] };
}
