import { eventsEndpoint, type EventBatch } from '../../../src/core/api/eventsEndpoint';
import type { Database } from '../database/Database';
import type { App } from '../http/createApp';
import { createRouteSchema } from '../http/createRouteSchema';
import type { ServerContext } from '../ServerContext';

export function registerEventRoutes(app: App, { database, rateLimitHooks }: ServerContext): void {
  const schema = createRouteSchema(eventsEndpoint, 'Store a batch of usage events');
  app.post(eventsEndpoint.path, { schema, onRequest: rateLimitHooks.events }, async ({ body }) => ({
    storedCount: await insertNewEvents(database, body),
  }));
}

async function insertNewEvents(database: Database, { events, ...device }: EventBatch): Promise<number> {
  const rows = events.map(({ id, occurredAt, event: { name, ...properties } }) => ({
    ...device,
    id,
    name,
    properties,
    occurredAt: new Date(occurredAt),
  }));
  const result = await database
    .insertInto('events')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  return Number(result.numInsertedOrUpdatedRows);
}
