import type { FastifyRequest } from 'fastify';

/** The fields in which Node, pg, nodemailer and the stores' libraries report the kind of an error. */
const ERROR_CODE_FIELDS = new Set([
  'code',
  'status',
  'statusCode',
  'responseCode',
  'httpStatusCode',
  'apiError',
]);

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

/** Logs hold no address, header, query string or body. Error messages can quote those, so they are left out. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: serializeError,
};

function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  return {
    ...Object.fromEntries(Object.entries(error).filter(([field]) => ERROR_CODE_FIELDS.has(field))),
    type: error.constructor.name,
    message: '[redacted]',
    stack: (error.stack?.replace(error.message, '').match(/^ {4}at .*/gm) ?? []).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
