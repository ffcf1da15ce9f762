import { z } from 'zod';
import { SUBSCRIPTION_PLANS } from './products';

/** Timestamps are milliseconds since the Unix epoch. */
const subscriptionClaimsSchema = z.object({
  plan: z.enum(SUBSCRIPTION_PLANS),
  expiresAt: z.number(),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
  /** The last payment failed, and the store keeps access open until `expiresAt` while it retries. */
  isInGracePeriod: z.boolean(),
});

/** The payload of a signed entitlement. */
export const entitlementClaimsSchema = z.object({
  subscription: subscriptionClaimsSchema.optional(),
  /** Plain strings, so that an older app accepts an entitlement that names a newer icon pack. */
  ownedIconPacks: z.array(z.string()),
});

export type SubscriptionClaims = z.infer<typeof subscriptionClaimsSchema>;
export type EntitlementClaims = z.infer<typeof entitlementClaimsSchema>;
