import { z } from 'zod';
import { entitlementEndpoint } from '../../../src/core/api/entitlementEndpoint';
import { PRODUCTS, SUBSCRIPTION_PLANS } from '../../../src/core/entitlement/products';
import type { App } from '../http/createApp';
import { createRouteSchema } from '../http/createRouteSchema';
import type { ServerContext } from '../ServerContext';
import { getPurchaseStatus } from './getPurchaseStatus';
import type { PurchaseLedger } from './PurchaseLedger';
import { signEntitlement } from './signEntitlement';

/** Each of Apple's signed transactions carries its own certificate chain. */
const ENTITLEMENT_BODY_LIMIT_BYTES = 1024 * 1024;

const productSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('subscription'), id: z.string(), plan: z.enum(SUBSCRIPTION_PLANS) }),
  z.object({ kind: z.literal('iconPack'), id: z.string(), iconPackId: z.string() }),
]);
const productListSchema = {
  summary: 'List the products. Prices come from the stores',
  response: { 200: z.object({ products: z.array(productSchema) }) },
};

export function registerPurchaseRoutes(
  app: App,
  { config, rateLimitHooks }: ServerContext,
  ledger: PurchaseLedger,
): void {
  app.get('/v1/products', { schema: productListSchema }, async () => ({ products: [...PRODUCTS] }));

  app.post(
    entitlementEndpoint.path,
    {
      schema: createRouteSchema(entitlementEndpoint, 'Verify and record purchases, and sign what they grant'),
      bodyLimit: ENTITLEMENT_BODY_LIMIT_BYTES,
      onRequest: rateLimitHooks.purchases,
    },
    async ({ body: { store, purchases } }) => {
      const states = await Promise.all(purchases.map((proof) => ledger.verifyPurchase(store, proof)));
      const activePurchases = states
        .filter((state) => state !== undefined)
        .filter((state) => getPurchaseStatus(state) === 'active');
      return {
        signedEntitlement: await signEntitlement(activePurchases, config.ENTITLEMENT_PRIVATE_KEY),
        statuses: states.map(getPurchaseStatus),
      };
    },
  );
}
