import { APIError, Status } from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import { createAppleSigner } from './createAppleSigner';
import { APPLE_APP_ID } from './environment';
import { MockStore } from './MockStore';

const STATUSES = {
  active: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  billingRetry: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

/** The App Store Server API, under /Production and /Sandbox. */
export class MockAppStore extends MockStore {
  name = 'apple';
  signer;

  async start() {
    this.signer = await createAppleSigner();
    this.addRoute('transactions', async (purchase) => ({
      signedTransactionInfo: await this.createToken(purchase),
    }));
    this.addRoute('subscriptions', async (purchase) => ({
      data: [{ lastTransactions: [await this.createStatusItem(purchase)] }],
    }));
    await super.start();
  }

  addPurchase(productId, overrides = {}) {
    return super.addPurchase(productId, { environment: 'Production', ...overrides });
  }

  createToken(purchase, signer = this.signer) {
    const paidUntil = purchase.state === 'gracePeriod' ? Date.now() - 1000 : purchase.expiresAt;
    return signer.signPayload({
      transactionId: purchase.id,
      originalTransactionId: purchase.originalId ?? purchase.id,
      bundleId: purchase.applicationId,
      productId: purchase.productId,
      environment: purchase.environment,
      expiresDate: purchase.isSubscription ? paidUntil : undefined,
      revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
      offerDiscountType: purchase.isTrial ? 'FREE_TRIAL' : undefined,
    });
  }

  async createNotification(purchase, signer = this.signer) {
    const data = {
      bundleId: purchase.applicationId,
      appAppleId: APPLE_APP_ID,
      environment: purchase.environment,
      signedTransactionInfo: await this.createToken(purchase, signer),
    };
    return { body: { signedPayload: await signer.signPayload({ version: '2.0', data }) } };
  }

  async createStatusItem(purchase) {
    return {
      originalTransactionId: purchase.id,
      status: STATUSES[purchase.state],
      signedTransactionInfo: await this.createToken(purchase),
      signedRenewalInfo: await this.signer.signPayload({
        environment: purchase.environment,
        autoRenewStatus: purchase.state === 'cancelled' ? 0 : 1,
        gracePeriodExpiresDate: purchase.state === 'gracePeriod' ? purchase.expiresAt : undefined,
      }),
    };
  }

  addRoute(resource, createResponse) {
    this.server.get(`/:environment/inApps/v1/${resource}/:id`, async ({ params, headers }, reply) => {
      const { bid: bundleId } = decodeJwt(headers.authorization.replace('Bearer ', ''));
      const purchase = this.purchases.get(params.id);
      if (purchase?.applicationId === bundleId && purchase.environment === params.environment)
        return createResponse(purchase);
      return reply.code(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    });
  }
}
