import { AutoRenewStatus, OfferDiscountType, Status } from '@apple/app-store-server-library';
import { createIconPackState, type PurchaseState } from '../StoreVerifier';
import type { AppStoreEnvironment } from './AppStoreVerifier';

/** Any other status, such as billing retry after the grace period, counts as expired. */
const SUBSCRIPTION_STATUSES = new Map<unknown, PurchaseState['status']>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'gracePeriod'],
  [Status.REVOKED, 'revoked'],
]);

export async function fetchSubscriptionState(
  { client, verifier }: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<PurchaseState | undefined> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return undefined;

  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const status = transaction.revocationDate
    ? 'revoked'
    : (SUBSCRIPTION_STATUSES.get(latest.status) ?? 'expired');
  const expiresAt = status === 'gracePeriod' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  if (!transaction.productId || !expiresAt) return undefined;
  return {
    productId: transaction.productId,
    status,
    expiresAt: new Date(expiresAt),
    isTrial: status === 'active' && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

export async function fetchIconPackState(
  { client, verifier }: AppStoreEnvironment,
  transactionId: string,
): Promise<PurchaseState | undefined> {
  const { signedTransactionInfo } = await client.getTransactionInfo(transactionId);
  if (!signedTransactionInfo) return undefined;
  const { productId, revocationDate } = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  return productId ? createIconPackState(productId, revocationDate ? 'revoked' : 'active') : undefined;
}
