import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PRODUCTS } from '../../src/core/entitlement/products';
import { DAY_MS } from '../../src/core/time/durations';
import { ICON_PRODUCT } from './support/MockStore';
import { startTestSystem } from './support/startTestSystem';

const NO_CLAIMS = { ownedIconPacks: [] };
const { appStore, googlePlay, database, startInstance } = await startTestSystem();
const server = await startInstance();

function ageRecords() {
  return database.runQuery("UPDATE purchases SET checked_at = now() - interval '25 hours'");
}

it('lists 2 subscriptions and 25 icon packs', async () => {
  const { body } = await server.sendRequest('/v1/products');
  const { subscription, iconPack } = Object.groupBy(body.products, (product) => product.kind);
  assert.deepEqual([subscription.length, iconPack.length], [2, 25]);
});

it('ends a voided icon pack that Google Play still reports as paid', async () => {
  const purchase = googlePlay.addPurchase(ICON_PRODUCT.id);
  await server.sendNotification(googlePlay, { ...purchase, state: 'refunded' });
  await server.sendNotification(googlePlay, purchase);
  assert.deepEqual((await server.submitPurchases(googlePlay, purchase)).statuses, ['ended']);
});

it('returns an icon pack whose refund the App Store reverses', async () => {
  const purchase = appStore.addPurchase(ICON_PRODUCT.id);
  await server.changePurchase(appStore, purchase, { state: 'refunded' });
  await server.changePurchase(appStore, purchase, { state: 'active' });
  assert.deepEqual((await server.submitPurchases(appStore, purchase)).statuses, ['active']);
});

it('grants an icon pack that is bought again after an App Store refund', async () => {
  const refundedPurchase = appStore.addPurchase(ICON_PRODUCT.id, { state: 'refunded' });
  const purchase = appStore.addPurchase(ICON_PRODUCT.id, { originalId: refundedPurchase.id });
  assert.deepEqual((await server.submitPurchases(appStore, purchase)).statuses, ['active']);
});

it('rejects no purchase when Google Play does not know GOOGLE_PACKAGE_NAME', async () => {
  const instance = await startInstance({ GOOGLE_PACKAGE_NAME: 'app.mistyped' });
  const { status } = await instance.submitPurchases(googlePlay, googlePlay.addPurchase('pro.monthly'));
  assert.equal(status, 503);
});

for (const store of [appStore, googlePlay]) {
  async function getClaims(...purchases) {
    return (await server.submitPurchases(store, ...purchases)).claims;
  }

  async function addRecordedPurchase(productId) {
    const purchase = store.addPurchase(productId);
    await server.submitPurchases(store, purchase);
    return purchase;
  }

  describe(`${store.name} verification`, () => {
    it('signs the terms of an active subscription', async () => {
      const purchase = store.addPurchase('pro.yearly', { isTrial: true });
      assert.deepEqual((await getClaims(purchase)).subscription, {
        plan: 'yearly',
        expiresAt: purchase.expiresAt,
        isTrial: true,
        willRenew: true,
        isInGracePeriod: false,
      });
    });

    it('grants a bought icon pack', async () => {
      assert.deepEqual(await getClaims(store.addPurchase(ICON_PRODUCT.id)), {
        ownedIconPacks: [ICON_PRODUCT.iconPackId],
      });
    });

    it('verifies every product in one request', async () => {
      const claims = await getClaims(...PRODUCTS.map(({ id }) => store.addPurchase(id)));
      assert.equal(claims.ownedIconPacks.length, 25);
    });

    it('grants the subscription that lasts longest', async () => {
      const yearly = store.addPurchase('pro.yearly', { expiresAt: Date.now() + 300 * DAY_MS });
      assert.equal((await getClaims(store.addPurchase('pro.monthly'), yearly)).subscription.plan, 'yearly');
    });

    it('keeps a cancelled subscription until it expires', async () => {
      const claims = await getClaims(store.addPurchase('pro.monthly', { state: 'cancelled' }));
      assert.equal(claims.subscription.willRenew, false);
    });

    for (const [description, productId, overrides] of [
      ['an expired subscription', 'pro.monthly', { state: 'expired' }],
      ['a subscription past its expiry time', 'pro.monthly', { expiresAt: Date.now() - 1000 }],
      ['a subscription in billing retry', 'pro.monthly', { state: 'billingRetry' }],
      ['a refunded subscription', 'pro.monthly', { state: 'refunded' }],
      ['a refunded icon pack', ICON_PRODUCT.id, { state: 'refunded' }],
      ['a purchase in another app', 'pro.monthly', { applicationId: 'com.other.app' }],
      ['an unknown product', 'constructor', {}],
    ]) {
      it(`grants nothing for ${description}`, async () => {
        assert.deepEqual(await getClaims(store.addPurchase(productId, overrides)), NO_CLAIMS);
      });
    }

    it('rejects a made-up token without affecting a valid one', async () => {
      const validToken = await store.createToken(store.addPurchase('pro.monthly'));
      const proofs = ['made.up.token', validToken].map((token) => ({ productId: 'pro.monthly', token }));
      assert.deepEqual((await server.submitProofs(store, proofs)).statuses, ['rejected', 'active']);
    });

    it('grants no subscription for an icon pack that is presented as one', async () => {
      const token = await store.createToken(await addRecordedPurchase(ICON_PRODUCT.id));
      const { claims } = await server.submitProofs(store, [{ productId: 'pro.yearly', token }]);
      assert.equal(claims.subscription, undefined);
    });

    it('grants nothing for a token that was issued before a refund', async () => {
      const purchase = store.addPurchase('pro.monthly');
      const token = await store.createToken(purchase);
      purchase.state = 'refunded';
      const { claims } = await server.submitProofs(store, [{ productId: 'pro.monthly', token }]);
      assert.deepEqual(claims, NO_CLAIMS);
    });

    it('records concurrent replays of a purchase once', async () => {
      await database.runQuery('TRUNCATE purchases');
      const purchase = store.addPurchase('pro.monthly');
      await Promise.all([getClaims(purchase), getClaims(purchase), getClaims(purchase, purchase)]);
      assert.deepEqual(await database.runQuery('SELECT product_id FROM purchases'), [
        { product_id: 'pro.monthly' },
      ]);
    });

    it('answers a replay without asking the store', async () => {
      const purchase = await addRecordedPurchase('pro.monthly');
      store.requestCount = 0;
      await getClaims(purchase);
      assert.equal(store.requestCount, 0);
    });

    it('notices within a day a refund whose notification was lost', async () => {
      const purchase = await addRecordedPurchase(ICON_PRODUCT.id);
      purchase.state = 'refunded';
      await ageRecords();
      assert.deepEqual(await getClaims(purchase), NO_CLAIMS);
    });

    it('notices at once a renewal whose notification was lost', async () => {
      const purchase = store.addPurchase('pro.monthly', { expiresAt: Date.now() - 1000 });
      await getClaims(purchase);
      purchase.expiresAt += 30 * DAY_MS;
      assert.equal((await getClaims(purchase)).subscription.expiresAt, purchase.expiresAt);
    });

    it('answers 503 for a new purchase while the store is down', async () => {
      store.isAvailable = false;
      assert.equal((await server.submitPurchases(store, store.addPurchase('pro.monthly'))).status, 503);
    });

    it('honours a recorded purchase while the store is down', async () => {
      const purchase = await addRecordedPurchase('pro.monthly');
      await ageRecords();
      store.isAvailable = false;
      assert.equal((await getClaims(purchase)).subscription.plan, 'monthly');
    });

    it('keeps the purchase id out of the log of a failed request', async () => {
      const purchase = store.addPurchase('pro.monthly');
      store.isAvailable = false;
      await getClaims(purchase);
      assert.doesNotMatch(server.logLines.join(''), new RegExp(purchase.id));
    });
  });

  describe(`${store.name} notifications`, () => {
    it('extends a renewed subscription', async () => {
      const purchase = await addRecordedPurchase('pro.monthly');
      await server.changePurchase(store, purchase, { expiresAt: purchase.expiresAt + 30 * DAY_MS });
      assert.equal((await getClaims(purchase)).subscription.expiresAt, purchase.expiresAt);
    });

    it('keeps access until a grace period ends', async () => {
      const purchase = await addRecordedPurchase('pro.monthly');
      const expiresAt = Date.now() + 6 * DAY_MS;
      await server.changePurchase(store, purchase, { state: 'gracePeriod', expiresAt });
      assert.partialDeepStrictEqual((await getClaims(purchase)).subscription, {
        isInGracePeriod: true,
        expiresAt,
      });
    });

    for (const [productId, state] of [
      ['pro.monthly', 'expired'],
      ['pro.monthly', 'refunded'],
      [ICON_PRODUCT.id, 'refunded'],
    ]) {
      it(`ends access once ${productId} is ${state}`, async () => {
        const purchase = await addRecordedPurchase(productId);
        await server.changePurchase(store, purchase, { state });
        assert.deepEqual(await getClaims(purchase), NO_CLAIMS);
      });
    }

    it('does not undo a refund when an older notification arrives', async () => {
      const purchase = await addRecordedPurchase('pro.monthly');
      await server.changePurchase(store, purchase, { state: 'refunded' });
      await server.sendNotification(store, { ...purchase, state: 'active' });
      assert.deepEqual(await getClaims(purchase), NO_CLAIMS);
    });

    it('asks for redelivery while the store is down', async () => {
      const purchase = store.addPurchase('pro.monthly');
      await server.sendNotification(store, purchase);
      store.isAvailable = false;
      assert.equal((await server.sendNotification(store, purchase)).status, 503);
    });
  });
}
