import { auth } from '@googleapis/androidpublisher';
import { exportPrivateKey } from '../config/pemSchemas';
import type { StoreConfig } from '../config/storeConfig';
import type { StoreConnections } from './createStoreVerifiers';

export function createProductionConnections(config: StoreConfig): StoreConnections {
  return {
    appleProductionUrl: 'https://api.storekit.apple.com',
    appleSandboxUrl: 'https://api.storekit-sandbox.apple.com',
    checksAppleCertificatesOnline: true,
    googleApiUrl: 'https://androidpublisher.googleapis.com',
    googleJwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    googleAuthClient: new auth.JWT({
      email: config.GOOGLE_CLIENT_EMAIL,
      key: exportPrivateKey(config.GOOGLE_PRIVATE_KEY),
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    }),
  };
}
