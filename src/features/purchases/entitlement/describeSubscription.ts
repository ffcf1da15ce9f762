import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { SubscriptionClaims } from '../../../core/entitlement/entitlementClaims';
import type { SubscriptionPlan } from '../../../core/entitlement/products';

export const PLAN_NAMES: Readonly<Record<SubscriptionPlan, MessageDescriptor>> = {
  monthly: msg`Monthly`,
  yearly: msg`Yearly`,
};

/** Says what happens to the subscription next, and when. */
export function describeSubscription(i18n: I18n, subscription: SubscriptionClaims): string {
  const dateFormat = new Intl.DateTimeFormat(i18n.locale, { year: 'numeric', month: 'long', day: 'numeric' });
  const date = dateFormat.format(subscription.expiresAt);
  if (subscription.isInGracePeriod) {
    return i18n._(msg`The last payment didn’t go through. Fix it in the store by ${date} to keep Pro.`);
  }
  if (!subscription.willRenew) return i18n._(msg`Pro ends on ${date}.`);
  if (subscription.isTrial) return i18n._(msg`Your free trial ends on ${date}. Then you start paying.`);
  return i18n._(msg`Pro renews on ${date}.`);
}
