import { createSubscription } from '../../../dev/standIns/FakeBilling';
import { describeSubscription } from '../../../src/features/purchases/entitlement/describeSubscription';
import { describeBilling } from '../../../src/features/purchases/paywall/describeBilling';
import { i18n } from '../../support/i18n';

it.each([
  [{}, 'Pro renews on March 5, 2030.'],
  [{ willRenew: false }, 'Pro ends on March 5, 2030.'],
  [{ isTrial: true }, 'Your free trial ends on March 5, 2030. Then you start paying.'],
  [{ isTrial: true, willRenew: false }, 'Pro ends on March 5, 2030.'],
  [
    { isInGracePeriod: true },
    'The last payment didn’t go through. Fix it in the store by March 5, 2030 to keep Pro.',
  ],
])('describes a subscription with %j', (overrides, expectedText) => {
  const subscription = createSubscription('yearly', {
    expiresAt: new Date(2030, 2, 5).getTime(),
    ...overrides,
  });
  expect(describeSubscription(i18n, subscription)).toBe(expectedText);
});

it.each([
  [{ plan: 'monthly' }, '4,99 € every month, until you cancel in the store.'],
  [{ plan: 'yearly' }, '4,99 € every year, until you cancel in the store.'],
  [
    { plan: 'yearly', trialDayCount: 7 },
    'Free for 7 days. Then 4,99 € every year, until you cancel in the store.',
  ],
  [
    { plan: 'monthly', trialDayCount: 1 },
    'Free for 1 day. Then 4,99 € every month, until you cancel in the store.',
  ],
])('states the billing terms of %j', (offer, expectedText) => {
  expect(i18n._(describeBilling({ displayPrice: '4,99 €', ...offer }))).toBe(expectedText);
});
