import type { ZodType } from 'zod';

/** A JSON POST route, declared once for the app and the server. */
export interface Endpoint<Body extends ZodType = ZodType, Response extends ZodType = ZodType> {
  readonly path: string;
  readonly body: Body;
  readonly response: Response;
}
