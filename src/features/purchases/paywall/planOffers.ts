import { getSubscriptionProductId, type SubscriptionPlan } from '../../../core/entitlement/products';
import type { ProductOffer } from '../../../services/billing/Billing';

export interface PlanOffer extends ProductOffer {
  readonly plan: SubscriptionPlan;
  /** Against twelve monthly payments, rounded down. Absent when the plan saves nothing. */
  readonly savingPercent?: number;
}

const MONTHS_PER_YEAR = 12;

/** Returns the plans that the store sells, the yearly one first. */
export function listPlanOffers(offers: ReadonlyMap<string, ProductOffer>): PlanOffer[] {
  const monthlyOffer = offers.get(getSubscriptionProductId('monthly'));
  const yearlyOffer = offers.get(getSubscriptionProductId('yearly'));
  const planOffers: PlanOffer[] = [];
  if (yearlyOffer) {
    const savingPercent = getSavingPercent(yearlyOffer.price, monthlyOffer?.price);
    planOffers.push({ ...yearlyOffer, plan: 'yearly', savingPercent });
  }
  if (monthlyOffer) planOffers.push({ ...monthlyOffer, plan: 'monthly' });
  return planOffers;
}

function getSavingPercent(yearlyPrice?: number, monthlyPrice?: number): number | undefined {
  if (!yearlyPrice || !monthlyPrice) return undefined;
  const savingPercent = Math.floor(100 - (100 * yearlyPrice) / (MONTHS_PER_YEAR * monthlyPrice));
  return savingPercent > 0 ? savingPercent : undefined;
}
