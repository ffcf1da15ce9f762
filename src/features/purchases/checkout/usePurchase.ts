import { useMutation } from '@tanstack/react-query';
import type { BillingFailure } from '../../../services/billing/Billing';
import { playHaptic } from '../../../ui';
import { useEntitlementManager } from '../entitlement/EntitlementProvider';

type StoreRequest =
  { readonly kind: 'purchasing'; readonly productId: string } | { readonly kind: 'restoring' };
type StoreOutcome = 'purchased' | 'pending' | 'restored' | 'noPurchases' | BillingFailure['kind'];

export type PurchaseStatus = 'idle' | StoreRequest['kind'] | StoreOutcome;

export interface Purchase {
  readonly status: PurchaseStatus;
  readonly isBusy: boolean;
  readonly purchaseProduct: (productId: string) => void;
  readonly restorePurchases: () => void;
  /** Repeats the last purchase or restore. */
  readonly retryRequest: () => void;
  /** Returns to `idle`. */
  readonly resetStatus: () => void;
}

/** Runs one purchase or restore at a time. `PurchaseNotice` shows its outcome. */
export function usePurchase(): Purchase {
  const manager = useEntitlementManager();

  async function sendRequest(request: StoreRequest): Promise<StoreOutcome> {
    if (request.kind === 'restoring') {
      const { kind } = await manager.restorePurchases();
      return kind === 'verified' ? 'restored' : kind;
    }
    const { kind } = await manager.purchaseProduct(request.productId);
    return kind === 'verified' ? 'purchased' : kind;
  }

  const {
    data: outcome,
    variables: lastRequest,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationFn: sendRequest,
    onSuccess: (newOutcome) => {
      if (newOutcome === 'purchased') playHaptic('success');
    },
  });

  function startRequest(request: StoreRequest | undefined): void {
    if (request && !isPending) mutate(request);
  }

  return {
    status: isPending ? lastRequest.kind : (outcome ?? 'idle'),
    isBusy: isPending,
    purchaseProduct: (productId) => startRequest({ kind: 'purchasing', productId }),
    restorePurchases: () => startRequest({ kind: 'restoring' }),
    retryRequest: () => startRequest(lastRequest),
    resetStatus: reset,
  };
}
