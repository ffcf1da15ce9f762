import { z } from 'zod';
import type { StoreName } from '../../../src/core/api/entitlementEndpoint';
import type { App } from '../http/createApp';
import { createRouteSchema } from '../http/createRouteSchema';
import { HttpError } from '../http/errors';
import type { StoreVerifiers } from '../stores/StoreVerifier';
import type { PurchaseLedger } from './PurchaseLedger';

const response = z.object({ isPurchaseUpdated: z.boolean() });
const appleEndpoint = {
  path: '/v1/notifications/apple',
  body: z.object({ signedPayload: z.string() }),
  response,
};
const googleEndpoint = {
  path: '/v1/notifications/google',
  body: z.object({ message: z.object({ data: z.string() }) }),
  response,
};

/**
 * A notification only names a purchase, whose state is then read from the store. Renewal, grace period,
 * expiry and refund therefore share one path, and neither a replay nor the order of delivery matters.
 */
export function registerNotificationRoutes(
  app: App,
  verifiers: StoreVerifiers,
  ledger: PurchaseLedger,
): void {
  async function handleNotification(
    store: StoreName,
    payload: string,
    authorization?: string,
  ): Promise<z.infer<typeof response>> {
    const notification = await verifiers[store].authenticateNotification(payload, authorization);
    if (!notification) throw new HttpError(401, `The notification is not authenticated by store ${store}`);
    return { isPurchaseUpdated: await ledger.applyNotification(store, notification) };
  }

  app.post(
    appleEndpoint.path,
    { schema: createRouteSchema(appleEndpoint, 'Receive an App Store Server Notification (version 2)') },
    ({ body }) => handleNotification('apple', body.signedPayload),
  );
  app.post(
    googleEndpoint.path,
    { schema: createRouteSchema(googleEndpoint, 'Receive a Pub/Sub push with its OIDC bearer token') },
    ({ body, headers }) => handleNotification('google', body.message.data, headers.authorization),
  );
}
