import { Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { androidpublisher, type auth } from '@googleapis/androidpublisher';
import { createRemoteJWKSet } from 'jose';
import type { StoreConfig } from '../config/storeConfig';
import { AppStoreClient } from './apple/AppStoreClient';
import { AppStoreVerifier, type AppStoreEnvironment } from './apple/AppStoreVerifier';
import { GooglePlayVerifier } from './google/GooglePlayVerifier';
import type { StoreVerifiers } from './StoreVerifier';

const STORE_TIMEOUT_MS = 10_000;

/** Where the stores are. The entry point supplies these in code, never from the environment. */
export interface StoreConnections {
  readonly appleProductionUrl: string;
  readonly appleSandboxUrl: string;
  /** Whether Apple's library asks the certificates' OCSP responders about revocation. */
  readonly checksAppleCertificatesOnline: boolean;
  readonly googleApiUrl: string;
  readonly googleJwksUrl: string;
  readonly googleAuthClient: InstanceType<typeof auth.OAuth2>;
}

export function createStoreVerifiers(config: StoreConfig, connections: StoreConnections): StoreVerifiers {
  function createSignedDataVerifier(environment: Environment, checksOnline: boolean): SignedDataVerifier {
    return new SignedDataVerifier(
      config.APPLE_ROOT_CERTIFICATES,
      checksOnline,
      environment,
      config.APPLE_BUNDLE_ID,
      config.APPLE_APP_ID,
    );
  }

  function createAppStoreEnvironment(environment: Environment, baseUrl: string): AppStoreEnvironment {
    return {
      client: new AppStoreClient(config, environment, baseUrl, STORE_TIMEOUT_MS),
      verifier: createSignedDataVerifier(environment, connections.checksAppleCertificatesOnline),
      deviceTokenVerifier: createSignedDataVerifier(environment, false),
    };
  }

  const publisher = androidpublisher({
    version: 'v3',
    auth: connections.googleAuthClient,
    rootUrl: connections.googleApiUrl,
    timeout: STORE_TIMEOUT_MS,
    retry: false,
  });
  return {
    apple: new AppStoreVerifier(
      createAppStoreEnvironment(Environment.PRODUCTION, connections.appleProductionUrl),
      config.APPLE_ACCEPT_SANDBOX
        ? createAppStoreEnvironment(Environment.SANDBOX, connections.appleSandboxUrl)
        : undefined,
    ),
    google: new GooglePlayVerifier(
      config,
      publisher.purchases,
      createRemoteJWKSet(new URL(connections.googleJwksUrl)),
    ),
  };
}
