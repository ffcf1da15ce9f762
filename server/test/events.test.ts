import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { createEvent, createEventBatch } from './support/requestBodies';
import { startTestSystem } from './support/startTestSystem';

const { database, startInstance } = await startTestSystem();
const [server, secondServer] = await Promise.all([startInstance(), startInstance()]);

function postEvents(events, instance = server) {
  return instance.postJson('/v1/events', createEventBatch(events));
}

function readEvents() {
  return database.runQuery('SELECT name, properties FROM events');
}

beforeEach(() => database.runQuery('DELETE FROM events'));

it('stores an event with its properties', async () => {
  await postEvents([createEvent({ name: 'lab_step_checked', labId: 'drill-fill', passed: true })]);
  assert.deepEqual(await readEvents(), [
    { name: 'lab_step_checked', properties: { labId: 'drill-fill', passed: true } },
  ]);
});

it('does not store a property that the contract lacks', async () => {
  await postEvents([createEvent({ name: 'project_created', projectName: 'My castle' })]);
  assert.deepEqual(await readEvents(), [{ name: 'project_created', properties: {} }]);
});

it('stores only the new events of a resent batch', async () => {
  const event = createEvent();
  await postEvents([event]);
  assert.deepEqual((await postEvents([event, createEvent()])).body, { storedCount: 1 });
});

it('stores an id that one batch repeats once', async () => {
  const event = createEvent();
  assert.deepEqual((await postEvents([event, event])).body, { storedCount: 1 });
});

it('stores a batch once when two instances receive it together', async () => {
  const events = Array.from({ length: 100 }, () => createEvent());
  await Promise.all([postEvents(events), postEvents(events, secondServer)]);
  assert.equal((await readEvents()).length, 100);
});

it('accepts the largest batch that the contract allows', async () => {
  const event = {
    name: 'error_captured',
    source: 'uncaught',
    errorName: 'E'.repeat(64),
    stackFrames: Array(12).fill('1234567890:1234567890'),
  };
  assert.equal((await postEvents(Array.from({ length: 100 }, () => createEvent(event)))).status, 200);
});

for (const [description, events] of [
  ['no events', []],
  ['101 events', Array.from({ length: 101 }, () => createEvent())],
  ['an unknown event name', [createEvent({ name: '__proto__' })]],
  ['a path as a reason', [createEvent({ name: 'export_failed', reason: 'functions/main.mcfunction' })]],
  ['an id that is no UUID', [{ ...createEvent(), id: '1' }]],
  ['a timestamp beyond the range of dates', [{ ...createEvent(), occurredAt: Number.MAX_SAFE_INTEGER }]],
]) {
  it(`answers 400 to a batch with ${description}`, async () => {
    assert.equal((await postEvents(events)).status, 400);
  });
}
