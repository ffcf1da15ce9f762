import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { after, it } from 'node:test';
import { parseEnv } from 'node:util';
import { createTemporaryDatabase } from '../../dev/server/createTemporaryDatabase';
import { spawnDevelopmentServer } from '../../dev/server/spawnDevelopmentServer';
import { DEVELOPMENT_PUBLIC_KEY } from '../../dev/standIns/signDevelopmentEntitlement';
import { entitlementEndpoint } from '../../src/core/api/entitlementEndpoint';
import { verifySignedEntitlement } from '../../src/core/entitlement/verifySignedEntitlement';
import { HttpBackend } from '../../src/services/backend/HttpBackend';
import { serverConfigSchema } from '../src/config/serverConfig';
import { signEntitlement } from '../src/purchases/signEntitlement';

const database = await createTemporaryDatabase(process.env.DATABASE_URL);
after(() => database.drop());

function runWithoutEnvironment(scriptPath) {
  return spawnSync(process.execPath, ['--import', 'tsx', path.join(import.meta.dirname, scriptPath)], {
    env: {},
    encoding: 'utf8',
  });
}

it('does not start the production entry without store credentials', () => {
  const { status, stderr } = runWithoutEnvironment('../src/main.ts');
  assert.equal(status, 1);
  assert.match(stderr, /APPLE_PRIVATE_KEY.*GOOGLE_PRIVATE_KEY/s);
});

it('generates a signing key that matches the printed public key', async () => {
  const variables = parseEnv(runWithoutEnvironment('../scripts/generate-keys.ts').stdout);
  const privateKey = serverConfigSchema.shape.ENTITLEMENT_PRIVATE_KEY.parse(
    variables.ENTITLEMENT_PRIVATE_KEY,
  );
  const claims = verifySignedEntitlement(
    await signEntitlement([], privateKey),
    variables.EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY,
  );
  assert.deepEqual(claims, { ownedIconPacks: [] });
});

it('grants any token under the development key in the development entry', async (context) => {
  const server = await spawnDevelopmentServer({ DATABASE_URL: database.url });
  context.after(() => server.stop('SIGTERM'));
  const { signedEntitlement } = await new HttpBackend(server.url).postJson(entitlementEndpoint, {
    store: 'google',
    purchases: [{ productId: 'pro.yearly', token: 'any' }],
  });
  assert.equal(
    verifySignedEntitlement(signedEntitlement, DEVELOPMENT_PUBLIC_KEY).subscription.plan,
    'yearly',
  );
});

it('exits with code 0 on SIGTERM', async () => {
  const server = await spawnDevelopmentServer({ DATABASE_URL: database.url });
  assert.equal(await server.stop('SIGTERM'), 0);
});
