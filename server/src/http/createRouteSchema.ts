import type { ZodType } from 'zod';
import type { Endpoint } from '../../../src/core/api/Endpoint';
import { ERROR_RESPONSES } from './errors';

export function createRouteSchema<Body extends ZodType, Response extends ZodType>(
  { body, response }: Endpoint<Body, Response>,
  summary: string,
): { summary: string; body: Body; response: { 200: Response } & typeof ERROR_RESPONSES } {
  return { summary, body, response: { 200: response, ...ERROR_RESPONSES } };
}
