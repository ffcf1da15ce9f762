import { verifySignedEntitlement } from '../../../src/core/entitlement/verifySignedEntitlement';
import { PUBLIC_KEY } from './environment';

/** Calls one server instance over HTTP. */
export class TestClient {
  url;

  constructor(
    readonly app,
    readonly logLines,
  ) {
    this.url = app.listeningOrigin;
  }

  async sendRequest(path, options = {}) {
    const response = await fetch(this.url + path, options);
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  postJson(path, body, headers = {}) {
    return this.sendRequest(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  /** Resolves to the verified claims, with the HTTP status and the status of each proof. */
  async submitProofs(store, purchases) {
    const { status, body } = await this.postJson('/v1/entitlements', { store: store.name, purchases });
    const claims = verifySignedEntitlement(body.signedEntitlement ?? '', PUBLIC_KEY);
    return { status, statuses: body.statuses, claims };
  }

  async submitPurchases(store, ...purchases) {
    const proofs = purchases.map(async (purchase) => ({
      productId: purchase.productId,
      token: await store.createToken(purchase),
    }));
    return this.submitProofs(store, await Promise.all(proofs));
  }

  async sendNotification(store, purchase, signingOptions) {
    const { body, headers } = await store.createNotification(purchase, signingOptions);
    return this.postJson(`/v1/notifications/${store.name}`, body, headers);
  }

  /** Changes the purchase in the store, which then notifies the server. */
  changePurchase(store, purchase, changes) {
    return this.sendNotification(store, Object.assign(purchase, changes));
  }
}
