import { DAY_MS } from '../time/durations';
import type { EntitlementClaims, SubscriptionClaims } from './entitlementClaims';
import { FREE_ICON_PACK_ID, ICON_PACK_IDS, type IconPackId } from './products';

/** A device that cannot reach the backend on the renewal date keeps Pro for this long. */
const RENEWAL_LEEWAY_MS = 3 * DAY_MS;

export interface Entitlement {
  readonly pro: boolean;
  /** Present exactly when `pro` is true. */
  readonly subscription?: SubscriptionClaims;
  /** Includes the free icon pack. */
  readonly ownedIconPacks: readonly IconPackId[];
}

/** Returns what verified `claims` grant at the timestamp `now`. Without claims that is the free tier. */
export function resolveEntitlement(claims: EntitlementClaims | undefined, now: number): Entitlement {
  const ownedIconPacks = ICON_PACK_IDS.filter(
    (iconPackId) => iconPackId === FREE_ICON_PACK_ID || claims?.ownedIconPacks.includes(iconPackId),
  );
  const subscription = claims?.subscription;
  if (!subscription || now >= getAccessEndTime(subscription)) return { pro: false, ownedIconPacks };
  return { pro: true, subscription, ownedIconPacks };
}

/** Returns the timestamp at which Pro ends unless a newer entitlement arrives. */
export function getAccessEndTime({ expiresAt, willRenew, isInGracePeriod }: SubscriptionClaims): number {
  return willRenew && !isInGracePeriod ? expiresAt + RENEWAL_LEEWAY_MS : expiresAt;
}
