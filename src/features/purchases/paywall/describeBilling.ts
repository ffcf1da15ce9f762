import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { PlanOffer } from './planOffers';

/** States the trial, the billed amount and the renewal, as both stores require beside the button. */
export function describeBilling({ plan, displayPrice: price, trialDayCount }: PlanOffer): MessageDescriptor {
  if (trialDayCount === undefined) {
    return plan === 'yearly'
      ? msg`${price} every year, until you cancel in the store.`
      : msg`${price} every month, until you cancel in the store.`;
  }
  return plan === 'yearly'
    ? msg`Free for ${plural(trialDayCount, { one: '# day', other: '# days' })}. Then ${price} every year, until you cancel in the store.`
    : msg`Free for ${plural(trialDayCount, { one: '# day', other: '# days' })}. Then ${price} every month, until you cancel in the store.`;
}
