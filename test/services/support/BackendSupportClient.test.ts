import { randomUUID } from 'node:crypto';
import { BackendError } from '../../../src/services/backend/BackendError';
import { BackendSupportClient } from '../../../src/services/support/BackendSupportClient';

const FORM = { email: 'parent@home.invalid', message: 'Hello' };

function createFailingClient(statusCode) {
  const postJson = jest.fn().mockRejectedValue(new BackendError('/v1/support-requests', statusCode));
  const client = new BackendSupportClient({
    backend: { postJson },
    appInfo: { platform: 'ios', appVersion: '1.0.0' },
    createUuid: randomUUID,
  });
  return {
    client,
    countRequestIds: () => new Set(postJson.mock.calls.map(([, body]) => body.requestId)).size,
  };
}

it.each([
  [undefined, 'offline'],
  [503, 'offline'],
  [429, 'rateLimited'],
  [400, 'refused'],
])('reports status %s as %s', async (statusCode, kind) => {
  expect(await createFailingClient(statusCode).client.sendMessage(FORM)).toEqual({ kind });
});

it('keeps the request id when the same form is sent again', async () => {
  const { client, countRequestIds } = createFailingClient(503);
  await client.sendMessage(FORM);
  await client.sendMessage(FORM);
  expect(countRequestIds()).toBe(1);
});

it('uses a new request id for an edited message', async () => {
  const { client, countRequestIds } = createFailingClient(503);
  await client.sendMessage(FORM);
  await client.sendMessage({ ...FORM, message: 'Hello again' });
  expect(countRequestIds()).toBe(2);
});
