import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { Client } from 'pg';
import { PgBoss } from 'pg-boss';
import { createTemporaryDatabase } from '../../dev/server/createTemporaryDatabase';
import { RETENTION_QUEUE } from '../src/jobs/startRetentionWorker';
import { createEvent, createEventBatch, createSupportRequest } from './support/requestBodies';
import { startTestSystem } from './support/startTestSystem';
import { waitUntil } from './support/waitUntil';

const { database, startInstance } = await startTestSystem();
const server = await startInstance();
const LIMITED_ENVIRONMENT = { EVENT_BATCHES_PER_MINUTE: '1', TRUSTED_PROXIES: 'loopback' };
const limitedServers = [await startInstance(LIMITED_ENVIRONMENT), await startInstance(LIMITED_ENVIRONMENT)];

describe('requests', () => {
  it('answers 413 to a body over the limit', async () => {
    const { status } = await server.postJson(
      '/v1/support-requests',
      createSupportRequest({ message: 'a'.repeat(140_000) }),
    );
    assert.equal(status, 413);
  });

  it('answers 400 to malformed JSON', async () => {
    const { status } = await server.sendRequest('/v1/events', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"events":',
    });
    assert.equal(status, 400);
  });

  it('names the invalid field', async () => {
    const { body } = await server.postJson('/v1/events', { ...createEventBatch(), deviceId: 'phone' });
    assert.match(body.message, /deviceId/);
  });

  it('logs only the method and the route of a request', async () => {
    await server.sendRequest('/v1/products?name=Kim');
    const entry = server.logLines.map((line) => JSON.parse(line)).findLast(({ req }) => req);
    assert.deepEqual(entry.req, { method: 'GET', url: '/v1/products' });
  });

  it('keeps an unknown path out of the log', async () => {
    assert.equal((await server.sendRequest('/users/kim-lee')).status, 404);
    assert.doesNotMatch(server.logLines.join(''), /kim-lee/);
  });

  it('serves the committed OpenAPI document', async (context) => {
    const { body } = await server.sendRequest('/openapi.json');
    context.assert.fileSnapshot(body, path.join(import.meta.dirname, '../openapi.generated.json'));
  });
});

describe('rate limits', () => {
  function postFromAddress(address, instance = limitedServers[0]) {
    return instance.postJson('/v1/events', createEventBatch(), { 'x-forwarded-for': address });
  }

  it('shares a limit between instances', async () => {
    await postFromAddress('192.0.2.1');
    assert.equal((await postFromAddress('192.0.2.1', limitedServers[1])).status, 429);
  });

  it('says when to retry', async () => {
    await postFromAddress('192.0.2.2');
    assert.match((await postFromAddress('192.0.2.2')).headers.get('retry-after'), /^[1-9]\d?$/);
  });

  it('counts each address separately', async () => {
    await postFromAddress('192.0.2.3');
    assert.equal((await postFromAddress('192.0.2.4')).status, 200);
  });

  it('counts an IPv6 /64 network as one address', async () => {
    await postFromAddress('2001:db8::1');
    assert.equal((await postFromAddress('2001:db8::2')).status, 429);
  });

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    const instance = await startInstance({ EVENT_BATCHES_PER_MINUTE: '1' });
    await postFromAddress('192.0.2.5', instance);
    assert.equal((await postFromAddress('192.0.2.6', instance)).status, 429);
  });

  it('keeps no copy of an address', async () => {
    await postFromAddress('192.0.2.7');
    const rows = await database.runQuery('TABLE rate_limits');
    assert.doesNotMatch(JSON.stringify([rows, limitedServers[0].logLines]), /192\.0\.2/);
  });

  it('admits 60 devices behind one address by default', async () => {
    const requests = Array.from({ length: 60 }).flatMap(() => [
      server.postJson('/v1/events', createEventBatch()),
      server.postJson('/v1/entitlements', { store: 'apple', purchases: [] }),
      server.postJson('/v1/support-requests', createSupportRequest()),
    ]);
    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    assert.deepEqual(new Set(statuses), new Set([200]));
  });
});

describe('retention', () => {
  it('is scheduled once for all instances', async () => {
    assert.deepEqual(await database.runQuery('SELECT name, cron FROM pgboss.schedule'), [
      { name: 'retention', cron: '0 * * * *' },
    ]);
  });

  it('deletes only the events that are older than 90 days', async (context) => {
    const [oldEvent, recentEvent] = [createEvent(), createEvent()];
    await database.runQuery('DELETE FROM events');
    await server.postJson('/v1/events', createEventBatch([oldEvent, recentEvent]));
    await database.runQuery("UPDATE events SET received_at = now() - interval '89 days'");
    await database.runQuery("UPDATE events SET received_at = now() - interval '91 days' WHERE id = $1", [
      oldEvent.id,
    ]);

    const jobQueue = await new PgBoss(database.url).start();
    context.after(() => jobQueue.stop());
    await jobQueue.send(RETENTION_QUEUE);
    await waitUntil(async () => (await database.runQuery('TABLE events')).length < 2);
    assert.deepEqual(await database.runQuery('SELECT id FROM events'), [{ id: recentEvent.id }]);
  });
});

describe('lifecycle', () => {
  it('is healthy while its database is reachable', async () => {
    assert.deepEqual((await server.sendRequest('/health')).body, { status: 'ok' });
  });

  it('is unhealthy once its database is gone', async () => {
    const otherDatabase = await createTemporaryDatabase(process.env.DATABASE_URL);
    const instance = await startInstance({ DATABASE_URL: otherDatabase.url });
    await otherDatabase.drop();
    assert.equal((await instance.sendRequest('/health')).status, 503);
  });

  it('finishes a request in progress before it stops', async () => {
    const instance = await startInstance();
    const lockHolder = new Client(database.url);
    await lockHolder.connect();
    await lockHolder.query('BEGIN; LOCK TABLE events');
    const response = instance.postJson('/v1/events', createEventBatch());
    await waitUntil(() => instance.logLines.some((line) => line.includes('incoming request')));

    const shutdown = instance.app.close();
    await waitUntil(() => !instance.app.server.listening);
    await lockHolder.end();
    await shutdown;
    assert.deepEqual((await response).body, { storedCount: 1 });
  });
});
