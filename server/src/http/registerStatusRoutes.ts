import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../ServerContext';
import type { App } from './createApp';
import { ERROR_RESPONSES, HttpError } from './errors';

const healthSchema = {
  summary: 'Check that this instance can reach its database',
  response: { 200: z.object({ status: z.string() }), '5xx': ERROR_RESPONSES['5xx'] },
};

export function registerStatusRoutes(app: App, { database }: ServerContext): void {
  app.get('/health', { schema: healthSchema, logLevel: 'warn' }, async () => {
    try {
      await sql`SELECT 1`.execute(database);
    } catch (error) {
      throw new HttpError(503, 'The database is unreachable', { cause: error });
    }
    return { status: 'ok' };
  });

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
