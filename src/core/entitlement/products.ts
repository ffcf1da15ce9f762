export const ICON_PACK_IDS = [
  'starter',
  'tools',
  'armory',
  'treasure',
  'magic',
  'castle',
  'pirates',
  'space',
  'robots',
  'circuits',
  'vehicles',
  'farm',
  'pets',
  'ocean',
  'forest',
  'desert',
  'winter',
  'weather',
  'dinosaurs',
  'monsters',
  'food',
  'sweets',
  'music',
  'sports',
  'science',
  'arcade',
] as const;
export type IconPackId = (typeof ICON_PACK_IDS)[number];

export const FREE_ICON_PACK_ID = 'starter' satisfies IconPackId;

export const SUBSCRIPTION_PLANS = ['monthly', 'yearly'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

/** `id` is the product identifier in both App Store Connect and Play Console. */
export type Product =
  | { readonly kind: 'subscription'; readonly id: string; readonly plan: SubscriptionPlan }
  | { readonly kind: 'iconPack'; readonly id: string; readonly iconPackId: IconPackId };

export const PRODUCTS: readonly Product[] = [
  ...SUBSCRIPTION_PLANS.map((plan): Product => ({
    kind: 'subscription',
    id: getSubscriptionProductId(plan),
    plan,
  })),
  ...ICON_PACK_IDS.filter((iconPackId) => iconPackId !== FREE_ICON_PACK_ID).map((iconPackId): Product => ({
    kind: 'iconPack',
    id: getIconPackProductId(iconPackId),
    iconPackId,
  })),
];

export function getSubscriptionProductId(plan: SubscriptionPlan): string {
  return `pro.${plan}`;
}

export function getIconPackProductId(iconPackId: IconPackId): string {
  return `icons.${iconPackId}`;
}

export function findProduct(productId: string | null | undefined): Product | undefined {
  return PRODUCTS.find((product) => product.id === productId);
}
