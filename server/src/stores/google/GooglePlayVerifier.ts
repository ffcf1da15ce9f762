import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { PurchaseProof } from '../../../../src/core/api/entitlementEndpoint';
import { findProduct } from '../../../../src/core/entitlement/products';
import type { StoreConfig } from '../../config/storeConfig';
import type { PurchaseReference, PurchaseState, StoreNotification, StoreVerifier } from '../StoreVerifier';
import { isUnknownPurchaseError } from './isUnknownPurchaseError';
import { parsePlayNotification } from './parsePlayNotification';
import { getIconPackState, getSubscriptionState } from './playStates';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export class GooglePlayVerifier implements StoreVerifier {
  constructor(
    private readonly config: StoreConfig,
    private readonly purchases: androidpublisher_v3.Resource$Purchases,
    private readonly getGoogleKey: JWTVerifyGetKey,
  ) {}

  /** A token is opaque. `productId` only selects the API to ask, whose answer names the real product. */
  async identifyPurchase({ productId, token }: PurchaseProof): Promise<PurchaseReference | undefined> {
    const product = findProduct(productId);
    return product && { purchaseId: token, productKind: product.kind };
  }

  async fetchPurchaseState({
    purchaseId,
    productKind,
  }: PurchaseReference): Promise<PurchaseState | undefined> {
    const query = { packageName: this.config.GOOGLE_PACKAGE_NAME, token: purchaseId };
    try {
      return productKind === 'subscription'
        ? getSubscriptionState((await this.purchases.subscriptionsv2.get(query)).data)
        : getIconPackState((await this.purchases.productsv2.getproductpurchasev2(query)).data);
    } catch (error) {
      if (!isUnknownPurchaseError(error)) throw error;
      return undefined;
    }
  }

  async authenticateNotification(
    payload: string,
    authorization: string | undefined,
  ): Promise<StoreNotification | undefined> {
    const idToken = authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (!idToken || !(await this.isPushSubscriptionToken(idToken))) return undefined;
    return parsePlayNotification(payload, this.config.GOOGLE_PACKAGE_NAME);
  }

  /** Any Google account can obtain a token for our audience, so the account's address must match too. */
  private async isPushSubscriptionToken(idToken: string): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(idToken, this.getGoogleKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: this.config.GOOGLE_PUSH_AUDIENCE,
      });
      return payload.email === this.config.GOOGLE_PUSH_EMAIL && payload.email_verified === true;
    } catch (error) {
      if (error instanceof errors.JOSEError) return false;
      throw error;
    }
  }
}
