import {
  APIError,
  APIException,
  Environment,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import type { PurchaseProof } from '../../../../src/core/api/entitlementEndpoint';
import { findProduct } from '../../../../src/core/entitlement/products';
import type { PurchaseReference, PurchaseState, StoreNotification, StoreVerifier } from '../StoreVerifier';
import { fetchIconPackState, fetchSubscriptionState } from './appStoreStates';

const UNKNOWN_PURCHASE_ERRORS: readonly unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

export interface AppStoreEnvironment {
  readonly client: AppStoreServerAPIClient;
  readonly verifier: SignedDataVerifier;
}

/**
 * A valid signature proves only that a purchase once happened: it stays valid after expiry and refund.
 * The state therefore always comes from the App Store Server API.
 */
export class AppStoreVerifier implements StoreVerifier {
  constructor(
    private readonly production: AppStoreEnvironment,
    private readonly sandbox: AppStoreEnvironment | undefined,
  ) {}

  identifyPurchase({ token }: PurchaseProof): Promise<PurchaseReference | undefined> {
    return this.verifyInAnyEnvironment(async (verifier) =>
      createReference(await verifier.verifyAndDecodeTransaction(token)),
    );
  }

  async fetchPurchaseState({
    purchaseId,
    productKind,
    isSandbox,
  }: PurchaseReference): Promise<PurchaseState | undefined> {
    const environment = isSandbox ? this.sandbox : this.production;
    if (!environment) return undefined;
    const fetchState = productKind === 'subscription' ? fetchSubscriptionState : fetchIconPackState;
    try {
      return await fetchState(environment, purchaseId);
    } catch (error) {
      if (!(error instanceof APIException && UNKNOWN_PURCHASE_ERRORS.includes(error.apiError))) throw error;
      return undefined;
    }
  }

  authenticateNotification(signedPayload: string): Promise<StoreNotification | undefined> {
    return this.verifyInAnyEnvironment(async (verifier) => {
      const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
      if (!data?.signedTransactionInfo) return {};
      return {
        reference: createReference(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)),
      };
    });
  }

  private async verifyInAnyEnvironment<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result | undefined> {
    for (const { verifier } of this.sandbox ? [this.production, this.sandbox] : [this.production]) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!isDefiniteRejection(error)) throw error;
      }
    }
    return undefined;
  }
}

/** The retryable status means that an OCSP responder was unreachable. */
function isDefiniteRejection(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

function createReference({
  originalTransactionId,
  productId,
  environment,
}: JWSTransactionDecodedPayload): PurchaseReference | undefined {
  const product = findProduct(productId);
  if (!product || !originalTransactionId) return undefined;
  return {
    purchaseId: originalTransactionId,
    productKind: product.kind,
    isSandbox: environment === Environment.SANDBOX,
  };
}
