import { createSubscription, FakeBilling } from '../../../dev/standIns/FakeBilling';
import { signDevelopmentEntitlement } from '../../../dev/standIns/signDevelopmentEntitlement';
import { EntitlementManager } from '../../../src/features/purchases/entitlement/EntitlementManager';
import { createAppStore } from '../../../src/store/createAppStore';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function signProEntitlement(overrides = {}) {
  return signDevelopmentEntitlement({
    subscription: createSubscription('monthly', overrides),
    ownedIconPacks: [],
  });
}

/** Returns Pro claims under the signature of a free entitlement. */
function createTamperedEntitlement() {
  const [header, , signature] = signDevelopmentEntitlement({ ownedIconPacks: [] }).split('.');
  const [, proPayload] = signProEntitlement().split('.');
  return `${header}.${proPayload}.${signature}`;
}

function createManager({ cachedEntitlement, isOffline = false } = {}) {
  const billing = new FakeBilling();
  billing.network.isOffline = isOffline;
  const store = createAppStore();
  if (cachedEntitlement) store.setValue('signedEntitlement', cachedEntitlement);
  return { billing, store, manager: new EntitlementManager(billing, store) };
}

async function launchManager({ accountSubscription, ...options } = {}) {
  const context = createManager(options);
  await context.billing.updateAccount({ subscription: accountSubscription });
  const stopUpdates = context.manager.startUpdates();
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, stopUpdates };
}

function hasPro(manager) {
  return manager.entitlement.getValue().pro;
}

describe('at launch', () => {
  it('defers verification until after the first render', () => {
    const { manager } = createManager({ cachedEntitlement: signProEntitlement() });
    manager.startUpdates();
    expect(manager.entitlement.getValue()).toBeUndefined();
  });

  it('verifies on demand for a gate that asks earlier', () => {
    const { manager } = createManager({ cachedEntitlement: signProEntitlement() });
    expect(manager.getEntitlement().pro).toBe(true);
  });

  it('grants the subscription of the store account', async () => {
    const { manager } = await launchManager({ accountSubscription: createSubscription('yearly') });
    expect(hasPro(manager)).toBe(true);
  });

  it('keeps the cached entitlement after a network error', async () => {
    const { manager } = await launchManager({ cachedEntitlement: signProEntitlement(), isOffline: true });
    expect(hasPro(manager)).toBe(true);
  });

  it('revokes the cached entitlement when the store account owns nothing', async () => {
    const { manager } = await launchManager({ cachedEntitlement: signProEntitlement() });
    expect(hasPro(manager)).toBe(false);
  });

  it('grants nothing for a tampered cache', async () => {
    const { manager } = await launchManager({
      cachedEntitlement: createTamperedEntitlement(),
      isOffline: true,
    });
    expect(hasPro(manager)).toBe(false);
  });
});

describe('purchaseProduct', () => {
  it('caches Pro for an offline relaunch', async () => {
    const { manager, store } = await launchManager();
    await manager.purchaseProduct('pro.monthly');
    const relaunch = await launchManager({
      cachedEntitlement: store.getValue('signedEntitlement'),
      isOffline: true,
    });
    expect(hasPro(relaunch.manager)).toBe(true);
  });

  it('grants an icon pack without Pro', async () => {
    const { manager } = await launchManager();
    await manager.purchaseProduct('icons.space');
    expect(manager.getEntitlement()).toEqual({ pro: false, ownedIconPacks: ['starter', 'space'] });
  });

  it.each(['pending', 'cancelled', 'refused'])('grants nothing when the purchase is %s', async (outcome) => {
    const { manager, billing } = await launchManager();
    billing.purchaseOutcome = outcome;
    await manager.purchaseProduct('pro.monthly');
    expect(hasPro(manager)).toBe(false);
  });

  it('grants a pending purchase once it is approved', async () => {
    const { manager, billing } = await launchManager();
    billing.purchaseOutcome = 'pending';
    await manager.purchaseProduct('pro.monthly');
    await billing.approvePendingPurchase();
    expect(hasPro(manager)).toBe(true);
  });

  it('reports a tampered result as refused', async () => {
    const { manager, billing } = await launchManager();
    billing.purchaseProduct = async () => ({
      kind: 'verified',
      signedEntitlement: createTamperedEntitlement(),
    });
    expect(await manager.purchaseProduct('pro.monthly')).toEqual({ kind: 'refused' });
  });

  it('is not undone by a refresh that started before it', async () => {
    const { manager, billing } = createManager();
    const refreshResult = Promise.withResolvers();
    billing.refreshEntitlement = () => refreshResult.promise;
    const refresh = manager.refreshIfStale();
    await manager.purchaseProduct('pro.monthly');
    refreshResult.resolve({ kind: 'noPurchases' });
    await refresh;
    expect(hasPro(manager)).toBe(true);
  });
});

describe('while the app runs', () => {
  it('keeps the current entitlement when a forged one arrives', async () => {
    const { manager, billing } = await launchManager({ accountSubscription: createSubscription('monthly') });
    billing.sendForgedEntitlement();
    expect(manager.getEntitlement().subscription.plan).toBe('monthly');
  });

  it('ends Pro at the expiry time without a connection', async () => {
    const cachedEntitlement = signProEntitlement({ expiresAt: Date.now() + MINUTE_MS, willRenew: false });
    const { manager } = await launchManager({ cachedEntitlement, isOffline: true });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(hasPro(manager)).toBe(false);
  });

  it('refreshes a yearly subscription once a day', async () => {
    const { billing } = await launchManager({ accountSubscription: createSubscription('yearly') });
    const refreshSpy = jest.spyOn(billing, 'refreshEntitlement');
    await jest.advanceTimersByTimeAsync(2 * DAY_MS);
    expect(refreshSpy).toHaveBeenCalledTimes(2);
  });

  it('leaves no timer after updates stop', async () => {
    const { stopUpdates } = await launchManager({ accountSubscription: createSubscription('yearly') });
    stopUpdates();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('shows a cancellation on the return from the subscription page', async () => {
    const { manager, billing } = createManager();
    await billing.updateAccount({ subscription: createSubscription('monthly') });
    await manager.refreshIfStale();
    await manager.openSubscriptionManagement();
    await manager.refreshIfStale();
    expect(manager.getEntitlement().subscription.willRenew).toBe(false);
  });
});

describe('refreshIfStale', () => {
  it.each([
    { elapsedMinutes: 9, expectedCallCount: 0 },
    { elapsedMinutes: 10, expectedCallCount: 1 },
  ])(
    'makes $expectedCallCount calls $elapsedMinutes minutes after a refresh',
    async ({ elapsedMinutes, expectedCallCount }) => {
      const { manager, billing } = await launchManager();
      const refreshSpy = jest.spyOn(billing, 'refreshEntitlement');
      jest.advanceTimersByTime(elapsedMinutes * MINUTE_MS);
      await manager.refreshIfStale();
      expect(refreshSpy).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('retries at once after a failed refresh', async () => {
    const { manager, billing } = await launchManager({
      accountSubscription: createSubscription('monthly'),
      isOffline: true,
    });
    billing.network.isOffline = false;
    await manager.refreshIfStale();
    expect(hasPro(manager)).toBe(true);
  });
});
