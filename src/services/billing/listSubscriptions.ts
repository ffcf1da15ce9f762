import type { Purchase } from 'expo-iap';
import { findProduct } from '../../core/entitlement/products';
import type { IapModule } from './IapModule';

/** Includes a Play plan that is paused or on hold. It grants nothing now, but bills again when it resumes. */
export async function listSubscriptions(iap: IapModule): Promise<Purchase[]> {
  const purchases = await iap.getAvailablePurchases({ includeSuspendedAndroid: true });
  return purchases.filter(({ productId }) => isSubscription(productId));
}

export function isSubscription(productId: string): boolean {
  return findProduct(productId)?.kind === 'subscription';
}
