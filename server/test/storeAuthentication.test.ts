import { decodeJwt, generateKeyPair } from 'jose';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readEnvironment } from '../src/config/readEnvironment';
import { storeConfigSchema } from '../src/config/storeConfig';
import { createStoreVerifiers } from '../src/stores/createStoreVerifiers';
import { createAppleSigner } from './support/createAppleSigner';
import { createStoreEnvironment } from './support/environment';
import { createMockConnections, startTestSystem } from './support/startTestSystem';

const { appStore, googlePlay, startInstance } = await startTestSystem();
const server = await startInstance();
const untrustedSigner = await createAppleSigner();
const untrustedKeys = await generateKeyPair('RS256');

describe('App Store', () => {
  async function getTokenStatus(token, instance = server) {
    const { statuses } = await instance.submitProofs(appStore, [{ productId: 'pro.monthly', token }]);
    return statuses[0];
  }

  function createToken(overrides, signer) {
    return appStore.createToken(appStore.addPurchase('pro.monthly', overrides), signer);
  }

  it('rejects a transaction under another root certificate', async () => {
    assert.equal(await getTokenStatus(await createToken({}, untrustedSigner)), 'rejected');
  });

  it('rejects a transaction whose payload was edited', async () => {
    const token = await createToken();
    const payload = Buffer.from(JSON.stringify({ ...decodeJwt(token), productId: 'pro.yearly' }));
    const editedToken = token.split('.').with(1, payload.toString('base64url')).join('.');
    assert.equal(await getTokenStatus(editedToken), 'rejected');
  });

  it('identifies a purchase whose certificates have expired since it was signed', async () => {
    const signer = await createAppleSigner({ notBefore: new Date('2020'), notAfter: new Date('2022') });
    const config = readEnvironment(storeConfigSchema, createStoreEnvironment(signer.rootCertificate));
    // The certificates name no OCSP responder, so an online check sends no request.
    const connections = {
      ...createMockConnections(appStore, googlePlay),
      checksAppleCertificatesOnline: true,
    };
    const token = await signer.signPayload({ ...decodeJwt(await createToken()), signedDate: Date.UTC(2021) });
    const reference = await createStoreVerifiers(config, connections).apple.identifyPurchase({ token });
    assert.equal(reference?.productKind, 'subscription');
  });

  for (const environment of ['Xcode', 'LocalTesting']) {
    it(`rejects a transaction from the ${environment} environment`, async () => {
      assert.equal(await getTokenStatus(await createToken({ environment })), 'rejected');
    });
  }

  it('accepts a sandbox transaction, as App Review makes', async () => {
    assert.equal(await getTokenStatus(await createToken({ environment: 'Sandbox' })), 'active');
  });

  it('rejects a sandbox transaction when APPLE_ACCEPT_SANDBOX is false', async () => {
    const instance = await startInstance({ APPLE_ACCEPT_SANDBOX: 'false' });
    assert.equal(await getTokenStatus(await createToken({ environment: 'Sandbox' }), instance), 'rejected');
  });

  it('applies an upgrade before its notification arrives', async () => {
    const purchase = appStore.addPurchase('pro.monthly');
    await server.submitPurchases(appStore, purchase);
    purchase.productId = 'pro.yearly';
    assert.equal((await server.submitPurchases(appStore, purchase)).claims.subscription.plan, 'yearly');
  });

  it('refuses a notification under another root certificate', async () => {
    const { status } = await server.sendNotification(
      appStore,
      appStore.addPurchase('pro.monthly'),
      untrustedSigner,
    );
    assert.equal(status, 401);
  });

  it('refuses a notification for another app', async () => {
    const purchase = appStore.addPurchase('pro.monthly', { applicationId: 'com.other.app' });
    assert.equal((await server.sendNotification(appStore, purchase)).status, 401);
  });
});

describe('Google Play', () => {
  const purchase = googlePlay.addPurchase('pro.monthly');

  for (const [description, signingOptions] of [
    ['another signing key', { privateKey: untrustedKeys.privateKey }],
    ['another audience', { aud: 'other-backend' }],
    ['another issuer', { iss: 'other-issuer' }],
    ['another service account', { email: 'other@project.invalid' }],
    ['an unverified address', { email_verified: false }],
    ['an expired token', { exp: 1 }],
  ]) {
    it(`refuses a notification with ${description}`, async () => {
      assert.equal((await server.sendNotification(googlePlay, purchase, signingOptions)).status, 401);
    });
  }

  it('refuses a notification without a token', async () => {
    const { body } = await googlePlay.createNotification(purchase);
    assert.equal((await server.postJson('/v1/notifications/google', body)).status, 401);
  });

  it('ignores a notification for another app', async () => {
    const { body } = await server.sendNotification(googlePlay, {
      ...purchase,
      applicationId: 'com.other.app',
    });
    assert.deepEqual(body, { isPurchaseUpdated: false });
  });

  it('acknowledges a message that is not a notification', async () => {
    const { headers } = await googlePlay.createNotification(purchase);
    const { status } = await server.postJson(
      '/v1/notifications/google',
      { message: { data: btoa('hello') } },
      headers,
    );
    assert.equal(status, 200);
  });
});
