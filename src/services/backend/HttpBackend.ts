import type { input, output, ZodType } from 'zod';
import type { Endpoint } from '../../core/api/Endpoint';
import type { Backend } from './Backend';
import { BackendError } from './BackendError';

const REQUEST_TIMEOUT_MS = 20_000;

export class HttpBackend implements Backend {
  /** `baseUrl` has no trailing slash. */
  constructor(private readonly baseUrl: string) {}

  async postJson<Body extends ZodType, Response extends ZodType>(
    endpoint: Endpoint<Body, Response>,
    body: input<Body>,
  ): Promise<output<Response>> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(this.baseUrl + endpoint.path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      if (!response.ok) throw new BackendError(endpoint.path, response.status);
      return endpoint.response.parse(await response.json());
    } catch (error) {
      throw error instanceof BackendError
        ? error
        : new BackendError(endpoint.path, undefined, { cause: error });
    } finally {
      clearTimeout(timeout);
    }
  }
}
