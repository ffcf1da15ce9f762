import { useState } from 'react';
import {
  getSubscriptionProductId,
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
} from '../../../core/entitlement/products';
import { useOffers } from '../checkout/useOffers';
import type { Purchase } from '../checkout/usePurchase';
import { listPlanOffers, type PlanOffer } from './planOffers';

export type PlanChoice =
  | { readonly status: 'loading' }
  /** `unavailable` means that the store answered, and sells neither plan to this user. */
  | { readonly status: 'offline' | 'unavailable'; readonly reloadOffers: () => void }
  | {
      readonly status: 'ready';
      readonly offers: readonly PlanOffer[];
      readonly selectedOffer: PlanOffer;
      readonly selectPlan: (plan: SubscriptionPlan) => void;
    };

export function usePlanChoice(purchase: Purchase): PlanChoice {
  const {
    data: offersById,
    isFetching,
    refetch,
  } = useOffers(SUBSCRIPTION_PLANS.map(getSubscriptionProductId));
  const [selectedPlan, setSelectedPlan] = useState<SubscriptionPlan>();
  const offers = offersById ? listPlanOffers(offersById) : [];
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  function selectPlan(plan: SubscriptionPlan): void {
    if (purchase.isBusy) return;
    // Otherwise the retry button of a failed purchase would buy the previous plan.
    purchase.resetStatus();
    setSelectedPlan(plan);
  }

  if (selectedOffer) return { status: 'ready', offers, selectedOffer, selectPlan };
  if (isFetching) return { status: 'loading' };
  return { status: offersById ? 'unavailable' : 'offline', reloadOffers: refetch };
}
