import { randomUUID } from 'node:crypto';
import { MemoryFileStorage } from '../../../dev/standIns/MemoryFileStorage';
import { BackendError } from '../../../src/services/backend/BackendError';
import { QueuedRecorder } from '../../../src/services/recorder/QueuedRecorder';

const EVENT = { name: 'paywall_shown' };
let fileStorage, postJson, recorder;

async function launchRecorder(isEnabled = true) {
  jest.clearAllTimers();
  recorder = new QueuedRecorder({
    backend: { postJson },
    appInfo: { platform: 'ios', appVersion: '1.0.0' },
    createUuid: randomUUID,
    fileStorage,
  });
  await recorder.setEnabled(isEnabled);
}

/** Advances the clock, and resolves to every batch that has been sent. */
async function collectBatches(seconds = 30) {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return postJson.mock.calls.map(([, batch]) => batch);
}

async function collectEvents() {
  return (await collectBatches()).flatMap((batch) => batch.events.map(({ event }) => event));
}

async function recordNumberedEvents(eventCount) {
  for (let index = 0; index < eventCount; index++)
    await recorder.recordEvent({ name: 'export_failed', reason: String(index) });
}

beforeEach(async () => {
  jest.useFakeTimers();
  fileStorage = new MemoryFileStorage();
  postJson = jest.fn();
  await launchRecorder();
});

it('never sends an event from before consent', async () => {
  await launchRecorder(false);
  await recorder.recordEvent(EVENT);
  await recorder.setEnabled(true);
  expect(await collectEvents()).toEqual([]);
});

it('sends an event once', async () => {
  await recorder.recordEvent(EVENT);
  await collectBatches();
  await launchRecorder();
  expect(await collectEvents()).toEqual([EVENT]);
});

it('sends queued events after a relaunch', async () => {
  await recorder.recordEvent(EVENT);
  await launchRecorder();
  expect(await collectEvents()).toEqual([EVENT]);
});

it('sends at most 100 events per batch', async () => {
  await recordNumberedEvents(130);
  expect((await collectBatches()).map(({ events }) => events.length)).toEqual([100, 30]);
});

it('keeps the newest 500 events', async () => {
  await recordNumberedEvents(502);
  const events = await collectEvents();
  expect([events.length, events[0].reason]).toEqual([500, '2']);
});

it('strips a field that the contract lacks', async () => {
  await recorder.recordEvent({ ...EVENT, projectName: 'My castle' });
  expect(await collectEvents()).toEqual([EVENT]);
});

it('drops an event that holds a path', async () => {
  await recorder.recordEvent({ name: 'export_failed', reason: 'functions/main.mcfunction' });
  expect(await collectEvents()).toEqual([]);
});

it('doubles the delay after each failure', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  postJson.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new BackendError('/v1/events', 503);
  });
  await recorder.recordEvent(EVENT);
  await collectBatches(450);
  expect(attemptSeconds).toEqual([30, 90, 210, 450]);
});

it('resends a failed batch with the same ids', async () => {
  postJson.mockRejectedValueOnce(new BackendError('/v1/events', undefined));
  await recorder.recordEvent(EVENT);
  const [firstBatch, secondBatch] = await collectBatches(90);
  expect(secondBatch.events).toEqual(firstBatch.events);
});

it('does not resend a batch that the server calls invalid', async () => {
  postJson.mockRejectedValue(new BackendError('/v1/events', 400));
  await recorder.recordEvent(EVENT);
  expect(await collectBatches(3600)).toHaveLength(1);
});

it('empties the queue on opting out', async () => {
  await recorder.recordEvent(EVENT);
  await recorder.setEnabled(false);
  await launchRecorder();
  expect(await collectEvents()).toEqual([]);
});

it('sends no further batch after opting out during a request', async () => {
  postJson.mockImplementation(() => recorder.setEnabled(false));
  await recordNumberedEvents(130);
  expect(await collectBatches()).toHaveLength(1);
});

it('uses a new device identifier after opting out', async () => {
  await recorder.recordEvent(EVENT);
  await collectBatches();
  await recorder.setEnabled(false);
  await recorder.setEnabled(true);
  await recorder.recordEvent(EVENT);
  const [firstBatch, secondBatch] = await collectBatches();
  expect(secondBatch.deviceId).not.toBe(firstBatch.deviceId);
});

it('records without waiting for a request in progress', async () => {
  postJson.mockReturnValue(new Promise(() => {}));
  await recorder.recordEvent(EVENT);
  await collectBatches();
  await expect(recorder.recordEvent(EVENT)).resolves.toBeUndefined();
});

it('sends events while the disk is full', async () => {
  fileStorage.faults.isDiskFull = true;
  await recorder.recordEvent(EVENT);
  expect(await collectEvents()).toEqual([EVENT]);
});
