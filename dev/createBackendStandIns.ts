import type { SubscriptionClaims } from '../src/core/entitlement/entitlementClaims';
import type { FileStorage } from '../src/services/files/FileStorage';
import type { BackendServices } from '../src/services/Services';
import type { PanelControl } from './DevelopmentEnvironment';
import { createSubscription, FakeBilling } from './standIns/FakeBilling';
import { MemoryRecorder } from './standIns/MemoryRecorder';
import { MemorySupportClient } from './standIns/MemorySupportClient';

interface BackendStandIns {
  readonly services: BackendServices;
  readonly controls: readonly PanelControl[];
}

const LEGAL_URLS = {
  terms: 'https://command-editor.invalid/terms',
  privacy: 'https://command-editor.invalid/privacy',
};

/** Stand-ins for the store and the backend. The store account is kept in `standInStorage`. */
export function createBackendStandIns(standInStorage: FileStorage): BackendStandIns {
  const network = { isOffline: false };
  const billing = new FakeBilling(standInStorage, network);
  const recorder = new MemoryRecorder();
  const supportClient = new MemorySupportClient(network);
  return {
    services: { billing, recorder, supportClient, legalUrls: LEGAL_URLS },
    controls: [
      createEntitlementControl(billing),
      createPurchaseControl(billing),
      {
        title: 'Prices',
        actions: { Load: () => (billing.isStalled = false), Stall: () => (billing.isStalled = true) },
      },
      {
        title: 'Network',
        actions: { Online: () => (network.isOffline = false), Offline: () => (network.isOffline = true) },
      },
      {
        title: 'Log to console',
        actions: {
          'Usage events': () => console.log(JSON.stringify(recorder.events)),
          'Support messages': () => console.log(JSON.stringify(supportClient.messages)),
        },
      },
    ],
  };
}

function createEntitlementControl(billing: FakeBilling): PanelControl {
  function setSubscription(subscription: SubscriptionClaims | undefined): Promise<string> {
    return billing.updateAccount({ subscription });
  }
  return {
    title: 'Entitlement',
    actions: {
      Free: () => billing.updateAccount({ subscription: undefined, ownedIconPacks: [] }),
      Pro: () => setSubscription(createSubscription('monthly')),
      Trial: () => setSubscription(createSubscription('yearly', { isTrial: true })),
      'Grace period': () => setSubscription(createSubscription('monthly', { isInGracePeriod: true })),
      Lapsed: () => setSubscription(undefined),
      Forged: () => billing.sendForgedEntitlement(),
    },
  };
}

function createPurchaseControl(billing: FakeBilling): PanelControl {
  return {
    title: 'Purchase outcome',
    actions: {
      Success: () => (billing.purchaseOutcome = 'verified'),
      Pending: () => (billing.purchaseOutcome = 'pending'),
      Cancelled: () => (billing.purchaseOutcome = 'cancelled'),
      Refused: () => (billing.purchaseOutcome = 'refused'),
      'Approve pending': () => billing.approvePendingPurchase(),
    },
  };
}
