import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { createIconPackState, type PurchaseState } from '../StoreVerifier';

/** Any other state, such as on hold or paused, counts as expired. */
const SUBSCRIPTION_STATUSES = new Map<unknown, PurchaseState['status']>([
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  // A cancelled subscription is paid for until its expiry time.
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'gracePeriod'],
]);

const ICON_PACK_STATUSES = new Map<unknown, PurchaseState['status']>([
  ['PENDING', 'pending'],
  ['PURCHASED', 'active'],
]);

export function getSubscriptionState({
  subscriptionState,
  lineItems = [],
}: androidpublisher_v3.Schema$SubscriptionPurchaseV2): PurchaseState | undefined {
  // A deferred plan change lists both plans. The one that expires last is in effect.
  const [item] = lineItems.toSorted((first, second) => getExpiryTime(second) - getExpiryTime(first));
  if (!item?.productId) return undefined;
  return {
    productId: item.productId,
    status: SUBSCRIPTION_STATUSES.get(subscriptionState) ?? 'expired',
    expiresAt: new Date(getExpiryTime(item)),
    isTrial: item.offerPhase?.freeTrial !== undefined,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled === true,
  };
}

export function getIconPackState({
  productLineItem,
  purchaseStateContext,
}: androidpublisher_v3.Schema$ProductPurchaseV2): PurchaseState | undefined {
  const productId = productLineItem?.[0]?.productId;
  if (!productId) return undefined;
  return createIconPackState(
    productId,
    ICON_PACK_STATUSES.get(purchaseStateContext?.purchaseState) ?? 'revoked',
  );
}

/** An item that has not been paid for has no expiry time, and counts as expired. */
function getExpiryTime({ expiryTime }: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}
