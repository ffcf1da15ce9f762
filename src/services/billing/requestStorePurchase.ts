import type { MutationRequestPurchaseArgs, Purchase, RequestSubscriptionAndroidProps } from 'expo-iap';
import type { StoreName } from '../../core/api/entitlementEndpoint';
import type { IapModule } from './IapModule';
import { isSubscription, listSubscriptions } from './listSubscriptions';
import { fetchStoreProducts, selectPlayOffer } from './storeOffers';

/** Shows the payment sheet. Resolves to the unfinished purchase, or rejects with expo-iap's error. */
export async function requestStorePurchase(
  iap: IapModule,
  store: StoreName,
  productId: string,
): Promise<Purchase> {
  const request = await createPurchaseRequest(iap, store, productId);
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        iap.purchaseUpdatedListener((purchase) => {
          if (purchase.productId === productId) resolve(purchase);
        }),
      );
      // On iOS the call itself rejects, and the error listener also reports failures of unrelated calls.
      if (store === 'google') listeners.push(iap.purchaseErrorListener(reject));
      // The update listener skips a transaction that it has reported before, and a downgrade returns the
      // transaction of the current plan. Both arrive only as the call's result.
      iap.requestPurchase(request).then((result) => {
        const purchase = Array.isArray(result) ? result[0] : result;
        if (purchase) resolve(purchase);
      }, reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

async function createPurchaseRequest(
  iap: IapModule,
  store: StoreName,
  sku: string,
): Promise<MutationRequestPurchaseArgs> {
  if (!isSubscription(sku)) return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  if (store === 'apple') return { type: 'subs', request: { apple: { sku } } };
  return { type: 'subs', request: { google: await createPlaySubscriptionRequest(iap, sku) } };
}

async function createPlaySubscriptionRequest(
  iap: IapModule,
  sku: string,
): Promise<RequestSubscriptionAndroidProps> {
  const [product] = await fetchStoreProducts(iap, [sku]);
  const offer =
    product?.type === 'subs' && product.platform === 'android' ? selectPlayOffer(product) : undefined;
  const offerToken = offer?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Play Billing has no subscription offer for sku ${sku}`);
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };

  // Play bills both plans unless the request names the one that it replaces.
  const otherPlan = (await listSubscriptions(iap)).find(({ productId }) => productId !== sku);
  if (!otherPlan) return request;
  return {
    ...request,
    purchaseToken: otherPlan.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: otherPlan.productId,
      replacementMode: 'with-time-proration',
    },
  };
}
