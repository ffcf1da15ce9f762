import { z } from 'zod';
import type { StoreNotification } from '../StoreVerifier';

const VOIDED_SUBSCRIPTION_TYPE = 1;

const purchaseSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseSchema.optional(),
  oneTimeProductNotification: purchaseSchema.optional(),
  voidedPurchaseNotification: purchaseSchema.extend({ productType: z.number() }).optional(),
});

/** Reads a real-time developer notification. One for another app concerns no purchase. */
export function parsePlayNotification(base64Data: string, packageName: string): StoreNotification {
  const notification = decodeNotification(base64Data);
  if (notification?.packageName !== packageName) return {};
  const {
    subscriptionNotification: subscription,
    oneTimeProductNotification: oneTimeProduct,
    voidedPurchaseNotification: voidedPurchase,
  } = notification;
  const purchase = subscription ?? oneTimeProduct ?? voidedPurchase;
  if (!purchase) return {};

  const purchaseId = purchase.purchaseToken;
  // Voiding one payment of a subscription need not end it, so its state decides.
  if (subscription || voidedPurchase?.productType === VOIDED_SUBSCRIPTION_TYPE) {
    return { reference: { purchaseId, productKind: 'subscription' } };
  }
  return { reference: { purchaseId, productKind: 'iconPack' }, isVoided: voidedPurchase !== undefined };
}

/** Malformed data is acknowledged and ignored, because Pub/Sub redelivers a refused message for days. */
function decodeNotification(base64Data: string): z.infer<typeof notificationSchema> | undefined {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
  } catch {
    return undefined;
  }
}
