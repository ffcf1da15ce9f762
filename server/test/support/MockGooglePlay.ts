import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { APPLICATION_ID, PUSH_AUDIENCE, PUSH_EMAIL } from './environment';
import { MockStore } from './MockStore';

export const GOOGLE_ACCESS_TOKEN = 'mock-access-token';

const SUBSCRIPTION_STATES = {
  pending: 'PENDING',
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  billingRetry: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};
const PRODUCT_STATES = { pending: 'PENDING', active: 'PURCHASED', refunded: 'CANCELLED' };

/** The Google Play Developer API, and the keys that sign Pub/Sub push tokens. */
export class MockGooglePlay extends MockStore {
  name = 'google';
  keys;

  async start() {
    this.keys = await generateKeyPair('RS256');
    this.server.get('/certs', async () => ({ keys: [await exportJWK(this.keys.publicKey)] }));
    this.addRoute('subscriptionsv2', true, (purchase) => ({
      subscriptionState: `SUBSCRIPTION_STATE_${SUBSCRIPTION_STATES[purchase.state]}`,
      lineItems: [
        {
          productId: purchase.productId,
          expiryTime: new Date(purchase.expiresAt).toISOString(),
          autoRenewingPlan: purchase.state === 'cancelled' ? {} : { autoRenewEnabled: true },
          offerPhase: purchase.isTrial ? { freeTrial: {} } : { basePrice: {} },
        },
      ],
    }));
    this.addRoute('productsv2', false, (purchase) => ({
      productLineItem: [{ productId: purchase.productId }],
      purchaseStateContext: { purchaseState: PRODUCT_STATES[purchase.state] },
    }));
    await super.start();
  }

  async createToken(purchase) {
    return purchase.id;
  }

  async createNotification(purchase, { privateKey = this.keys.privateKey, ...claims } = {}) {
    const idToken = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      email: PUSH_EMAIL,
      email_verified: true,
      exp: Math.floor(Date.now() / 1000) + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
    const notification = { packageName: purchase.applicationId, ...createNotificationDetails(purchase) };
    return {
      headers: { authorization: `Bearer ${idToken}` },
      body: { message: { data: btoa(JSON.stringify(notification)) } },
    };
  }

  addRoute(resource, isSubscription, createResponse) {
    const path = `/androidpublisher/v3/applications/:packageName/purchases/${resource}/tokens/:token`;
    this.server.get(path, async ({ params, headers }, reply) => {
      if (headers.authorization !== `Bearer ${GOOGLE_ACCESS_TOKEN}`) return reply.code(401).send({});
      if (params.packageName !== APPLICATION_ID)
        return reply.code(404).send({ error: { code: 404, errors: [{ reason: 'applicationNotFound' }] } });
      const purchase = this.purchases.get(params.token);
      if (purchase?.applicationId === params.packageName && purchase.isSubscription === isSubscription)
        return createResponse(purchase);
      return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
    });
  }
}

function createNotificationDetails({ id: purchaseToken, state, isSubscription }) {
  if (state === 'refunded')
    return { voidedPurchaseNotification: { purchaseToken, productType: isSubscription ? 1 : 2 } };
  return { [isSubscription ? 'subscriptionNotification' : 'oneTimeProductNotification']: { purchaseToken } };
}
