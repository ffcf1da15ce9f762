import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { HttpBackend } from '../../src/services/backend/HttpBackend';
import { BackendSupportClient } from '../../src/services/support/BackendSupportClient';
import { APP_INFO, createSupportRequest } from './support/requestBodies';
import { startTestSystem } from './support/startTestSystem';
import { waitUntil } from './support/waitUntil';

const { database, mails, smtpServer, startInstance } = await startTestSystem();
let server = await startInstance();

function postRequest(overrides) {
  return server.postJson('/v1/support-requests', createSupportRequest(overrides));
}

function waitForMail({ referenceCode }) {
  return waitUntil(() => mails.find((mail) => mail.subject.includes(referenceCode)));
}

async function deliverRequest(overrides) {
  return waitForMail((await postRequest(overrides)).body);
}

it("mails the app's message under the reference code that the app shows", async () => {
  const client = new BackendSupportClient({
    backend: new HttpBackend(server.url),
    appInfo: APP_INFO,
    createUuid: randomUUID,
  });
  const result = await client.sendMessage({ email: 'parent@home.invalid', message: 'パックが消えた 🧱' });
  assert.equal((await waitForMail(result)).text.trim(), 'パックが消えた 🧱');
});

it("sets Reply-To to the user's address", async () => {
  assert.equal(
    (await deliverRequest({ email: ' Kim+pack@home.invalid ' })).replyTo.text,
    'Kim+pack@home.invalid',
  );
});

it('keeps header lines and SMTP commands in a message as text', async () => {
  const message = 'Bcc: other@home.invalid\r\n\r\n.\r\nRCPT TO:<other@home.invalid>\r\n<b>Hello</b>';
  const mail = await deliverRequest({ message });
  assert.deepEqual(mail.envelopeRecipients, ['support@editor.invalid']);
  assert.equal(mail.text.trim(), message.replaceAll('\r', ''));
});

it('retries while the SMTP server is down', async () => {
  smtpServer.isAvailable = false;
  const { body } = await postRequest();
  await waitUntil(() => server.logLines.some((line) => line.includes('support mail failed')));
  smtpServer.isAvailable = true;
  assert.equal((await waitForMail(body)).text.trim(), 'My pack is gone.');
});

it('delivers a request whose instance has stopped', async () => {
  smtpServer.isAvailable = false;
  const { body } = await postRequest();
  await server.app.close();
  smtpServer.isAvailable = true;
  server = await startInstance();
  assert.equal((await waitForMail(body)).text.trim(), 'My pack is gone.');
});

it('keeps no copy of the address after delivery', async () => {
  await deliverRequest();
  await waitUntil(async () => (await database.runQuery('SELECT FROM support_messages')).length === 0);
  const tables = await Promise.all([
    database.runQuery('TABLE support_requests'),
    database.runQuery('TABLE pgboss.job'),
  ]);
  assert.doesNotMatch(JSON.stringify([tables, server.logLines]), /home\.invalid/);
});

it('keeps no copy of an address that an SMTP error quotes', async () => {
  smtpServer.isAvailable = false;
  smtpServer.errorMessage = 'Cannot verify parent@home.invalid';
  const requestId = randomUUID();
  await postRequest({ requestId });
  const query = "SELECT output FROM pgboss.job WHERE data->>'requestId' = $1 AND output IS NOT NULL";
  const failedJob = await waitUntil(async () => (await database.runQuery(query, [requestId]))[0]);
  assert.doesNotMatch(JSON.stringify([failedJob, server.logLines]), /home\.invalid/);
});

it('queues one mail for a repeated requestId', async () => {
  const requestId = randomUUID();
  await Promise.all([postRequest({ requestId }), postRequest({ requestId })]);
  const jobs = await database.runQuery("SELECT FROM pgboss.job WHERE data->>'requestId' = $1", [requestId]);
  assert.equal(jobs.length, 1);
});

it('returns the same reference code for a repeated requestId', async () => {
  const requestId = randomUUID();
  const { referenceCode } = (await postRequest({ requestId })).body;
  assert.deepEqual((await postRequest({ requestId })).body, { referenceCode });
});

it('gives each request its own reference code', async () => {
  assert.notEqual((await postRequest()).body.referenceCode, (await postRequest()).body.referenceCode);
});

for (const [description, overrides] of [
  ['a header in the address', { email: 'parent@home.invalid\r\nBcc: other@home.invalid' }],
  ['two addresses', { email: 'parent@home.invalid, other@home.invalid' }],
  ['a header in the app version', { appVersion: '1\r\nBcc: other@home.invalid' }],
  ['a blank message', { message: ' \n\0' }],
  ['a message of 4,001 characters', { message: 'a'.repeat(4001) }],
]) {
  it(`answers 400 to ${description}`, async () => {
    assert.equal((await postRequest(overrides)).status, 400);
  });
}
