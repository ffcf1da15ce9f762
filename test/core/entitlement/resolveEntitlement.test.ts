import { resolveEntitlement } from '../../../src/core/entitlement/resolveEntitlement';
import { DAY_MS } from '../../../src/core/time/durations';

function isProOnDay(day, overrides = {}) {
  const subscription = {
    plan: 'monthly',
    expiresAt: 30 * DAY_MS,
    isTrial: false,
    willRenew: false,
    isInGracePeriod: false,
    ...overrides,
  };
  return resolveEntitlement({ subscription, ownedIconPacks: [] }, day * DAY_MS).pro;
}

it('grants only the starter icons without claims', () => {
  expect(resolveEntitlement(undefined, 0)).toEqual({ pro: false, ownedIconPacks: ['starter'] });
});

it('grants Pro before the expiry time', () => {
  expect(isProOnDay(29)).toBe(true);
});

it('ends a cancelled subscription at its expiry time', () => {
  expect(isProOnDay(30)).toBe(false);
});

it('keeps a renewing subscription for three more days', () => {
  expect([32, 33].map((day) => isProOnDay(day, { willRenew: true }))).toEqual([true, false]);
});

it('does not extend a grace period', () => {
  expect(isProOnDay(30, { willRenew: true, isInGracePeriod: true })).toBe(false);
});

it('ignores an icon pack that this version lacks', () => {
  expect(resolveEntitlement({ ownedIconPacks: ['unreleased'] }, 0).ownedIconPacks).toEqual(['starter']);
});
