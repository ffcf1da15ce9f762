import { DAY_MS } from '../../../src/core/time/durations';
import { listStorePurchases } from '../../../src/services/billing/listStorePurchases';

async function listAppStoreIds(history) {
  const purchases = await listStorePurchases({ getAvailablePurchases: async () => history }, 'apple');
  return purchases.map(({ id }) => id);
}

it('keeps only the latest renewal of a subscription', async () => {
  const history = [2, 3, 1].map((month) => ({
    id: `month-${month}`,
    originalTransactionIdentifierIOS: 'month-1',
    transactionDate: month,
  }));
  expect(await listAppStoreIds(history)).toEqual(['month-3']);
});

it('keeps every icon pack', async () => {
  expect(await listAppStoreIds([{ id: 'tools' }, { id: 'space' }])).toEqual(['tools', 'space']);
});

it('keeps a subscription that can still be in its grace period', async () => {
  expect(await listAppStoreIds([{ id: 'pro', expirationDateIOS: Date.now() - 27 * DAY_MS }])).toEqual([
    'pro',
  ]);
});

it('omits a subscription past the longest grace period', async () => {
  expect(await listAppStoreIds([{ id: 'pro', expirationDateIOS: Date.now() - 29 * DAY_MS }])).toEqual([]);
});

it('omits a refunded purchase', async () => {
  expect(await listAppStoreIds([{ id: 'tools', revocationDateIOS: Date.now() }])).toEqual([]);
});
