import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { ServerConfig } from '../config/serverConfig';
import { handleError, HttpError } from './errors';
import { logSerializers } from './logSerializers';

const BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 20_000;

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface LogStream {
  write(line: string): void;
}

/** Returns a Fastify instance with validation, logging and error handling, and no routes yet. */
export async function createApp(config: ServerConfig, logStream?: LogStream): Promise<App> {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    genReqId: () => randomUUID(),
    logger: { level: config.LOG_LEVEL, stream: logStream, serializers: logSerializers },
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'No route matches the method and path');
  });
  closeConnectionsOnShutdown(app);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Command Editor backend', version: '1' } },
    transform: jsonSchemaTransform,
  });
  return app;
}

/** A keep-alive connection that was busy when shutdown began would otherwise delay it until its timeout. */
function closeConnectionsOnShutdown(app: App): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
