import { randomUUID } from 'node:crypto';
import { BackendError } from '../../../src/services/backend/BackendError';
import { BackendSupportClient } from '../../../src/services/support/BackendSupportClient';

const FORM = { email: 'parent@home.invalid', message: 'My pack is gone.' };

function createClient() {
  const postJson = jest.fn().mockResolvedValue({ referenceCode: 'BCDF-2345' });
  const appInfo = { platform: 'ios', appVersion: '1.0.0' };
  const client = new BackendSupportClient({ backend: { postJson }, appInfo, createUuid: randomUUID });
  return { client, postJson };
}

function countRequestIds(postJson) {
  return new Set(postJson.mock.calls.map(([, body]) => body.requestId)).size;
}

it('keeps the requestId when a failed message is sent again', async () => {
  const { client, postJson } = createClient();
  postJson.mockRejectedValueOnce(new BackendError('/v1/support-requests', undefined));
  await client.sendMessage(FORM);
  await client.sendMessage(FORM);
  expect(countRequestIds(postJson)).toBe(1);
});

it('uses a new requestId when a delivered message is sent again', async () => {
  const { client, postJson } = createClient();
  await client.sendMessage(FORM);
  await client.sendMessage(FORM);
  expect(countRequestIds(postJson)).toBe(2);
});

it.each([
  [undefined, 'offline'],
  [503, 'offline'],
  [429, 'rateLimited'],
  [400, 'refused'],
])('reports statusCode %s as %s', async (statusCode, kind) => {
  const { client, postJson } = createClient();
  postJson.mockRejectedValue(new BackendError('/v1/support-requests', statusCode));
  expect(await client.sendMessage(FORM)).toEqual({ kind });
});
