import { z } from 'zod';
import type { Endpoint } from './Endpoint';

const MAX_PURCHASE_COUNT = 64;
const MAX_PURCHASE_TOKEN_LENGTH = 12_000;

const storeNameSchema = z.enum(['apple', 'google']);

const purchaseProofSchema = z.object({
  productId: z.string().max(100),
  token: z
    .string()
    .max(MAX_PURCHASE_TOKEN_LENGTH)
    .regex(/^\w[\w.=-]*$/)
    .describe('The signed transaction from StoreKit, or the purchase token from Play Billing.'),
});

const purchaseStatusSchema = z
  .enum(['active', 'ended', 'pending', 'rejected'])
  .describe('An `active` or `ended` purchase is recorded, so the app may finish its transaction.');

export const entitlementEndpoint = {
  path: '/v1/entitlements',
  body: z.object({ store: storeNameSchema, purchases: z.array(purchaseProofSchema).max(MAX_PURCHASE_COUNT) }),
  response: z.object({
    signedEntitlement: z.string().describe('A compact JWS, signed with Ed25519.'),
    statuses: z.array(purchaseStatusSchema).describe('In the order of `purchases`.'),
  }),
} satisfies Endpoint;

export type StoreName = z.infer<typeof storeNameSchema>;
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;
export type EntitlementResponse = z.infer<typeof entitlementEndpoint.response>;
