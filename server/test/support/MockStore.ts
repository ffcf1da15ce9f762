import fastify from 'fastify';
import { randomUUID } from 'node:crypto';
import { findProduct, PRODUCTS } from '../../../src/core/entitlement/products';
import { DAY_MS } from '../../../src/core/time/durations';
import { APPLICATION_ID } from './environment';

export const ICON_PRODUCT = PRODUCTS.find((product) => product.kind === 'iconPack');

/** A store's purchase records behind an HTTP server on loopback. Subclasses add the store's own formats. */
export class MockStore {
  purchases = new Map();
  isAvailable = true;
  requestCount = 0;
  server = fastify();
  url = '';

  async start() {
    this.server.addHook('onRequest', async (_request, reply) => {
      this.requestCount += 1;
      if (!this.isAvailable) await reply.code(503).send({});
    });
    this.url = await this.server.listen({ host: '127.0.0.1', port: 0 });
  }

  /** `state` is pending, active, cancelled, gracePeriod, billingRetry, expired or refunded. */
  addPurchase(productId, overrides = {}) {
    const purchase = {
      id: randomUUID(),
      productId,
      isSubscription: findProduct(productId)?.kind === 'subscription',
      applicationId: APPLICATION_ID,
      state: 'active',
      expiresAt: Date.now() + 30 * DAY_MS,
      isTrial: false,
      isFinished: false,
      ...overrides,
    };
    this.purchases.set(purchase.id, purchase);
    return purchase;
  }
}
