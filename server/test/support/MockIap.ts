import { EventEmitter } from 'node:events';

/** expo-iap on one device, signed in to the store account whose purchases are `account`. */
export class MockIap {
  /** `paid`, `pending`, or the error code with which the payment sheet closes. */
  paymentOutcome = 'paid';
  /** False on a device that has not yet downloaded the account's purchases. */
  isSynchronized = true;
  events = new EventEmitter();

  constructor(
    readonly store,
    readonly account,
  ) {}

  async initConnection() {
    return true;
  }

  async fetchProducts({ skus }) {
    return skus.map((id) => ({
      id,
      type: 'subs',
      platform: 'android',
      subscriptionOffers: [{ offerTokenAndroid: 'offer' }],
    }));
  }

  purchaseUpdatedListener(listener) {
    return this.addListener('updated', listener);
  }

  purchaseErrorListener(listener) {
    return this.addListener('failed', listener);
  }

  async requestPurchase({ request }) {
    const productId = this.store.name === 'apple' ? request.apple.sku : request.google.skus[0];
    const errorCode = this.getPaymentErrorCode(productId);
    if (errorCode && this.store.name === 'apple')
      throw Object.assign(new Error(errorCode), { code: errorCode });
    if (errorCode) this.events.emit('failed', { code: errorCode });
    else await this.deliverPurchase(productId, this.paymentOutcome === 'pending' ? 'pending' : 'active');
    return null;
  }

  /** On iOS, the active items omit a subscription in its grace period. */
  async getAvailablePurchases({ onlyIncludeActiveItemsIOS = true } = {}) {
    const omitsGracePeriod = this.store.name === 'apple' && onlyIncludeActiveItemsIOS;
    const purchases = this.listOwnedPurchases().filter(
      ({ state }) => !(omitsGracePeriod && state === 'gracePeriod'),
    );
    return Promise.all(purchases.map((purchase) => this.convertPurchase(purchase)));
  }

  async restorePurchases() {
    this.isSynchronized = true;
  }

  async finishTransaction({ purchase }) {
    this.store.purchases.get(purchase.id).isFinished = true;
  }

  async deliverPurchase(productId, state = 'active') {
    const purchase = this.store.addPurchase(productId, { state });
    this.account.push(purchase);
    this.events.emit('updated', await this.convertPurchase(purchase));
  }

  /** Ended purchases stay listed, as in a stale cache, so that only the server can end access. */
  listOwnedPurchases() {
    return this.isSynchronized ? this.account : [];
  }

  getPaymentErrorCode(productId) {
    if (this.account.some((purchase) => purchase.productId === productId)) return 'already-owned';
    if (this.paymentOutcome === 'pending')
      return this.store.name === 'apple' ? 'deferred-payment' : undefined;
    return this.paymentOutcome === 'paid' ? undefined : this.paymentOutcome;
  }

  async convertPurchase(purchase) {
    return {
      id: purchase.id,
      productId: purchase.productId,
      purchaseState: purchase.state === 'pending' ? 'pending' : 'purchased',
      purchaseToken: await this.store.createToken({ ...purchase, state: 'active' }),
    };
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }
}
