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
  /** For API responses and notifications, which Apple has just signed. */
  readonly verifier: SignedDataVerifier;
  /** Checks certificates as of the signing date: a device can keep a transaction after they expire. */
  readonly deviceTokenVerifier: SignedDataVerifier;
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
    return this.verifyInAnyEnvironment(async ({ deviceTokenVerifier }) =>
      createReference(await deviceTokenVerifier.verifyAndDecodeTransaction(token)),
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
    return this.verifyInAnyEnvironment(async ({ verifier }) => {
      const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
      if (!data?.signedTransactionInfo) return {};
      return {
        reference: createReference(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)),
      };
    });
  }

  private async verifyInAnyEnvironment<Result>(
    verify: (environment: AppStoreEnvironment) => Promise<Result>,
  ): Promise<Result | undefined> {
    for (const environment of this.sandbox ? [this.production, this.sandbox] : [this.production]) {
      try {
        return await verify(environment);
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
  transactionId,
  originalTransactionId,
  productId,
  environment,
}: JWSTransactionDecodedPayload): PurchaseReference | undefined {
  const product = findProduct(productId);
  // The original transaction of an icon pack stays revoked when the pack is bought again after a refund.
  const purchaseId = product?.kind === 'subscription' ? originalTransactionId : transactionId;
  if (!product || !purchaseId) return undefined;
  return {
    purchaseId,
    productKind: product.kind,
    isSandbox: environment === Environment.SANDBOX,
  };
}
