import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import type { ServerConfig } from './config/serverConfig';
import type { Database } from './database/Database';
import type { RateLimitHooks } from './http/createRateLimitHooks';

/** What routes and workers share. All state lives in PostgreSQL. */
export interface ServerContext {
  readonly config: ServerConfig;
  readonly database: Database;
  readonly jobQueue: PgBoss;
  readonly logger: FastifyBaseLogger;
  readonly rateLimitHooks: RateLimitHooks;
}
