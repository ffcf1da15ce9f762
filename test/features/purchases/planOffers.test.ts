import { listPlanOffers } from '../../../src/features/purchases/paywall/planOffers';

function listOffers(pricesByProductId) {
  const entries = Object.entries(pricesByProductId).map(([productId, price]) => [
    productId,
    { productId, price },
  ]);
  return listPlanOffers(new Map(entries));
}

it('lists the yearly plan first', () => {
  expect(listOffers({ 'pro.monthly': 4, 'pro.yearly': 24 })).toMatchObject([
    { plan: 'yearly' },
    { plan: 'monthly' },
  ]);
});

it('omits a plan that the store does not sell', () => {
  expect(listOffers({ 'pro.monthly': 4 })).toMatchObject([{ plan: 'monthly' }]);
});

it('rounds the saving of the yearly plan down', () => {
  expect(listOffers({ 'pro.monthly': 3.99, 'pro.yearly': 24.99 })[0].savingPercent).toBe(47);
});

it('claims no saving when a year costs twelve months', () => {
  expect(listOffers({ 'pro.monthly': 2, 'pro.yearly': 24 })[0].savingPercent).toBeUndefined();
});

it('claims no saving without a monthly price', () => {
  expect(listOffers({ 'pro.yearly': 24 })[0].savingPercent).toBeUndefined();
});
