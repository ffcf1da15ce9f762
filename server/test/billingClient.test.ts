import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { DEVELOPMENT_PUBLIC_KEY } from '../../dev/standIns/signDevelopmentEntitlement';
import { resolveEntitlement } from '../../src/core/entitlement/resolveEntitlement';
import { verifySignedEntitlement } from '../../src/core/entitlement/verifySignedEntitlement';
import { DAY_MS } from '../../src/core/time/durations';
import { HttpBackend } from '../../src/services/backend/HttpBackend';
import { StoreBilling } from '../../src/services/billing/StoreBilling';
import { APPLICATION_ID, PUBLIC_KEY } from './support/environment';
import { MockIap } from './support/MockIap';
import { ICON_PRODUCT } from './support/MockStore';
import { startTestSystem } from './support/startTestSystem';

const { appStore, googlePlay, database, startInstance } = await startTestSystem();
const server = await startInstance();

function getEntitlement({ signedEntitlement }) {
  return resolveEntitlement(verifySignedEntitlement(signedEntitlement, PUBLIC_KEY), Date.now());
}

it('reports pending when only the device has seen a Google Play payment arrive', async (context) => {
  const iap = new MockIap(googlePlay, [googlePlay.addPurchase('pro.monthly', { state: 'pending' })]);
  const [purchase] = await iap.getAvailablePurchases();
  context.mock.method(iap, 'getAvailablePurchases', async () => [
    { ...purchase, purchaseState: 'purchased' },
  ]);
  const backend = new HttpBackend(server.url);
  const billing = new StoreBilling({
    iap,
    store: 'google',
    backend,
    fileStorage: new MemoryFileStorage(),
    publicKey: PUBLIC_KEY,
  });
  assert.deepEqual(await billing.purchaseProduct('pro.monthly'), { kind: 'pending' });
});

for (const store of [appStore, googlePlay]) {
  function createDevice({ account = [], serverUrl = server.url, publicKey = PUBLIC_KEY } = {}) {
    const iap = new MockIap(store, account);
    const backend = new HttpBackend(serverUrl);
    const billing = new StoreBilling({
      iap,
      store: store.name,
      applicationId: APPLICATION_ID,
      backend,
      fileStorage: new MemoryFileStorage(),
      publicKey,
    });
    return { iap, billing, account };
  }

  describe(`the app's billing client on ${store.name}`, () => {
    it('unlocks Pro after a purchase', async () => {
      const { billing } = createDevice();
      assert.equal(getEntitlement(await billing.purchaseProduct('pro.yearly')).pro, true);
    });

    it('keeps Pro when an icon pack is bought', async () => {
      const { billing } = createDevice();
      await billing.purchaseProduct('pro.monthly');
      assert.partialDeepStrictEqual(getEntitlement(await billing.purchaseProduct(ICON_PRODUCT.id)), {
        pro: true,
        ownedIconPacks: ['starter', ICON_PRODUCT.iconPackId],
      });
    });

    it('finishes a purchase that the server recorded', async () => {
      const { billing, account } = createDevice();
      await billing.purchaseProduct('pro.monthly');
      assert.equal(account[0].isFinished, true);
    });

    it('leaves a purchase unfinished when the server cannot record it', async (context) => {
      await database.runQuery('ALTER TABLE purchases ADD CONSTRAINT no_writes CHECK (false) NOT VALID');
      context.after(() => database.runQuery('ALTER TABLE purchases DROP CONSTRAINT no_writes'));
      const { billing, account } = createDevice();
      await billing.purchaseProduct('pro.monthly');
      assert.equal(account[0].isFinished, false);
    });

    it('completes an interrupted purchase on retry', async () => {
      const { billing } = createDevice();
      store.isAvailable = false;
      assert.deepEqual(await billing.purchaseProduct('pro.monthly'), { kind: 'offline' });
      store.isAvailable = true;
      assert.equal(getEntitlement(await billing.purchaseProduct('pro.monthly')).pro, true);
    });

    it('finishes an interrupted purchase at the next refresh', async () => {
      const { billing, account } = createDevice({ account: [store.addPurchase('pro.monthly')] });
      await billing.refreshEntitlement();
      assert.equal(account[0].isFinished, true);
    });

    it('restores a purchase on a second device', async () => {
      const firstDevice = createDevice();
      await firstDevice.billing.purchaseProduct('pro.yearly');
      const secondDevice = createDevice({ account: firstDevice.account });
      secondDevice.iap.isSynchronized = false;
      assert.equal(getEntitlement(await secondDevice.billing.restorePurchases()).pro, true);
    });

    it('keeps Pro during a grace period', async () => {
      const { billing, account } = createDevice();
      await billing.purchaseProduct('pro.monthly');
      await server.changePurchase(store, account[0], { state: 'gracePeriod' });
      assert.equal(getEntitlement(await billing.refreshEntitlement()).pro, true);
    });

    it('follows a renewal after a parent forbids purchases on the device', async () => {
      const { billing, iap, account } = createDevice();
      await billing.purchaseProduct('pro.monthly');
      iap.initConnection = async () => false;
      iap.getAvailablePurchases = () => Promise.reject(new Error('Payments are not allowed'));
      const expiresAt = account[0].expiresAt + 30 * DAY_MS;
      await server.changePurchase(store, account[0], { expiresAt });
      assert.equal(getEntitlement(await billing.refreshEntitlement()).subscription.expiresAt, expiresAt);
    });

    it('loses only Pro when the subscription lapses', async () => {
      const { billing, account } = createDevice();
      await billing.purchaseProduct('pro.monthly');
      await billing.purchaseProduct(ICON_PRODUCT.id);
      await server.changePurchase(store, account[0], { state: 'expired' });
      assert.deepEqual(getEntitlement(await billing.refreshEntitlement()), {
        pro: false,
        ownedIconPacks: ['starter', ICON_PRODUCT.iconPackId],
      });
    });

    for (const productId of ['pro.yearly', ICON_PRODUCT.id]) {
      it(`loses ${productId} after a refund`, async () => {
        const { billing, account } = createDevice();
        await billing.purchaseProduct(productId);
        await server.changePurchase(store, account[0], { state: 'refunded' });
        assert.deepEqual(await billing.refreshEntitlement(), { kind: 'noPurchases' });
      });
    }

    for (const [paymentOutcome, kind] of [
      ['pending', 'pending'],
      ['user-cancelled', 'cancelled'],
      ['billing-unavailable', 'refused'],
      ['network-error', 'offline'],
    ]) {
      it(`reports the payment outcome ${paymentOutcome} as ${kind}`, async () => {
        const { billing, iap } = createDevice();
        iap.paymentOutcome = paymentOutcome;
        assert.deepEqual(await billing.purchaseProduct('pro.monthly'), { kind });
      });
    }

    it('leaves a pending purchase unfinished', async () => {
      const { billing, account } = createDevice({
        account: [store.addPurchase('pro.monthly', { state: 'pending' })],
      });
      await billing.refreshEntitlement();
      assert.equal(account[0].isFinished, false);
    });

    it('reports a purchase that a parent approves later', async () => {
      const { billing, iap } = createDevice();
      const update = new Promise((resolve) => billing.subscribeToEntitlement(resolve));
      await iap.deliverPurchase('pro.monthly');
      assert.equal(getEntitlement({ signedEntitlement: await update }).pro, true);
    });

    it('reports offline when the server is unreachable', async () => {
      const stoppedServer = await startInstance();
      await stoppedServer.app.close();
      const { billing } = createDevice({
        account: [store.addPurchase('pro.monthly')],
        serverUrl: stoppedServer.url,
      });
      assert.deepEqual(await billing.refreshEntitlement(), { kind: 'offline' });
    });

    it('does not contact the server for a user who has bought nothing', async (context) => {
      const fetchSpy = context.mock.method(globalThis, 'fetch');
      await createDevice().billing.refreshEntitlement();
      assert.equal(fetchSpy.mock.callCount(), 0);
    });

    it('refuses an entitlement that the bundled key did not sign', async () => {
      const { billing } = createDevice({ publicKey: DEVELOPMENT_PUBLIC_KEY });
      assert.deepEqual(await billing.purchaseProduct('pro.monthly'), { kind: 'refused' });
    });
  });
}
