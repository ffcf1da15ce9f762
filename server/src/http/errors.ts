import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 500;

const errorBodySchema = z.object({ message: z.string() });

export const ERROR_RESPONSES = {
  '4xx': errorBodySchema.describe(
    'Invalid (400), unauthenticated (401), too large (413) or too frequent (429).',
  ),
  '5xx': errorBodySchema.describe('A store or the database is unavailable. Retry later.'),
};

/** An error whose message is written for the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  const isInternal = statusCode >= 500 && !(error instanceof HttpError);
  reply
    .code(statusCode)
    .send({ message: isInternal ? 'Internal server error' : message.slice(0, MAX_MESSAGE_LENGTH) });
}
