import type { input, output, ZodType } from 'zod';
import type { Endpoint } from '../../core/api/Endpoint';

export interface Backend {
  /** Rejects with a BackendError. */
  postJson<Body extends ZodType, Response extends ZodType>(
    endpoint: Endpoint<Body, Response>,
    body: input<Body>,
  ): Promise<output<Response>>;
}
