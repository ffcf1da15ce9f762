import type { Purchase, PurchaseIOS } from 'expo-iap';
import type { StoreName } from '../../core/api/entitlementEndpoint';
import { DAY_MS } from '../../core/time/durations';
import type { IapModule } from './IapModule';

const MAX_GRACE_PERIOD_MS = 28 * DAY_MS;

/** Returns the purchases of the store account that may still grant something. The backend decides. */
export async function listStorePurchases(iap: IapModule, store: StoreName): Promise<Purchase[]> {
  if (store === 'google') return iap.getAvailablePurchases();
  // expo-iap's active items omit a subscription past its expiration date, although it may be in its
  // grace period or have renewed while the device was offline.
  const history = (await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false })) as PurchaseIOS[];
  return selectLatestTransactions(history).filter((transaction) => !hasEnded(transaction));
}

/** Renewals and plan changes share an original transaction. */
function selectLatestTransactions(history: readonly PurchaseIOS[]): PurchaseIOS[] {
  const latestByOriginalId = new Map<string, PurchaseIOS>();
  const sortedHistory = [...history].sort((first, second) => first.transactionDate - second.transactionDate);
  for (const transaction of sortedHistory) {
    latestByOriginalId.set(transaction.originalTransactionIdentifierIOS ?? transaction.id, transaction);
  }
  return [...latestByOriginalId.values()];
}

function hasEnded({ revocationDateIOS, expirationDateIOS }: PurchaseIOS): boolean {
  return Boolean(revocationDateIOS) || (expirationDateIOS ?? Infinity) + MAX_GRACE_PERIOD_MS < Date.now();
}
