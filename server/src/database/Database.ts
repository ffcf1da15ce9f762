import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect, type Generated } from 'kysely';
import { Pool } from 'pg';
import type { AppInfo } from '../../../src/core/api/appInfo';
import type { StoreName } from '../../../src/core/api/entitlementEndpoint';
import type { PurchaseState } from '../stores/StoreVerifier';

const CONNECTION_TIMEOUT_MS = 5000;

export type Database = Kysely<{
  purchases: PurchaseRow;
  events: EventRow;
  supportRequests: SupportRequestRow;
  supportMessages: SupportMessageRow;
}>;

export interface PurchaseRow extends PurchaseState {
  store: StoreName;
  purchaseIdHash: string;
  checkedAt: Date;
}

interface EventRow extends AppInfo {
  id: string;
  deviceId: string;
  name: string;
  properties: object;
  occurredAt: Date;
  receivedAt: Generated<Date>;
}

interface SupportRequestRow {
  id: string;
  referenceCode: string;
  receivedAt: Generated<Date>;
}

/** The personal part of a support request. The row exists only until the mail is delivered. */
interface SupportMessageRow extends AppInfo {
  requestId: string;
  email: string;
  message: string;
}

export function createPool(connectionString: string, logger: FastifyBaseLogger): Pool {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  function logConnectionError(error: Error): void {
    logger.error({ err: error }, 'database connection failed');
  }
  // An idle connection reports to the pool and a busy one to itself. An unheard error ends the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
