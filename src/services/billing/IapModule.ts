import type * as ExpoIap from 'expo-iap';

/** The functions of expo-iap that billing calls. */
export type IapModule = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'isEligibleForIntroOfferIOS'
  | 'requestPurchase'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'getAvailablePurchases'
  | 'restorePurchases'
  | 'finishTransaction'
  | 'deepLinkToSubscriptions'
>;
