import type {
  PricingPhaseAndroid,
  ProductOrSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';
import type { ProductOffer } from './Billing';
import type { IapModule } from './IapModule';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };
const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const MICROS_PER_UNIT = 1_000_000;

export async function fetchStoreProducts(
  iap: IapModule,
  productIds: readonly string[],
): Promise<ProductOrSubscription[]> {
  return (await iap.fetchProducts({ skus: [...productIds], type: 'all' })) ?? [];
}

export async function createProductOffer(
  iap: IapModule,
  product: ProductOrSubscription,
): Promise<ProductOffer> {
  const offer = {
    productId: product.id,
    displayPrice: product.displayPrice,
    price: product.price ?? undefined,
    currency: product.currency,
  };
  if (product.type !== 'subs') return offer;
  if (product.platform === 'android') return { ...offer, ...getPlayTerms(product) };
  return { ...offer, trialDayCount: await loadAppStoreTrialDayCount(iap, product) };
}

/** Play lists only the offers that the user is eligible for. A free trial is preferred. */
export function selectPlayOffer({
  subscriptionOffers,
}: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return (
    subscriptionOffers.find((offer) => getPricingPhases(offer).some(isFreePhase)) ?? subscriptionOffers[0]
  );
}

function getPlayTerms(product: ProductSubscriptionAndroid): Partial<ProductOffer> {
  const phases = getPricingPhases(selectPlayOffer(product));
  const recurringPhase = phases.at(-1);
  if (!recurringPhase) return {};
  const trialPhase = phases.find(isFreePhase);
  return {
    displayPrice: recurringPhase.formattedPrice,
    price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
    trialDayCount: trialPhase && countPeriodDays(trialPhase.billingPeriod),
  };
}

/** StoreKit lists an introductory offer even after the user has used it. */
async function loadAppStoreTrialDayCount(
  iap: IapModule,
  product: ProductSubscriptionIOS,
): Promise<number | undefined> {
  const trial = product.subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  if (!trial?.period || !product.subscriptionGroupIdIOS) return undefined;
  const isEligible = await iap.isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS);
  return isEligible ? trial.period.value * DAYS_PER_UNIT[trial.period.unit] : undefined;
}

function getPricingPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function isFreePhase(phase: PricingPhaseAndroid): boolean {
  return Number(phase.priceAmountMicros) === 0;
}

function countPeriodDays(isoPeriod: string): number {
  const [, years = 0, months = 0, weeks = 0, days = 0] = ISO_PERIOD_PATTERN.exec(isoPeriod) ?? [];
  const { year, month, week } = DAYS_PER_UNIT;
  return Number(years) * year + Number(months) * month + Number(weeks) * week + Number(days);
}
