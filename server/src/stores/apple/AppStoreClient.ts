import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';
import { exportPrivateKey } from '../../config/pemSchemas';
import type { StoreConfig } from '../../config/storeConfig';

/** Apple's client with a base URL and a timeout, neither of which its constructor takes. */
export class AppStoreClient extends AppStoreServerAPIClient {
  constructor(
    config: StoreConfig,
    environment: Environment,
    private readonly baseUrl: string,
    private readonly timeoutMs: number,
  ) {
    super(
      exportPrivateKey(config.APPLE_PRIVATE_KEY),
      config.APPLE_KEY_ID,
      config.APPLE_ISSUER_ID,
      config.APPLE_BUNDLE_ID,
      environment,
    );
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.baseUrl}${path}?${query}`, { method, body, headers, timeout: this.timeoutMs });
  }
}
