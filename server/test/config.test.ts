import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readEnvironment } from '../src/config/readEnvironment';
import { serverConfigSchema } from '../src/config/serverConfig';
import { storeConfigSchema } from '../src/config/storeConfig';
import { createAppleSigner } from './support/createAppleSigner';
import { createServerEnvironment, createStoreEnvironment } from './support/environment';

const { rootCertificate } = await createAppleSigner();
const environment = {
  ...createServerEnvironment('postgres://127.0.0.1/app', 'smtp://127.0.0.1'),
  ...createStoreEnvironment(rootCertificate),
};

function readConfig(variables) {
  return readEnvironment(serverConfigSchema.extend(storeConfigSchema.shape), {
    ...environment,
    ...variables,
  });
}

describe('configuration', () => {
  for (const name of [
    'DATABASE_URL',
    'SMTP_URL',
    'ENTITLEMENT_PRIVATE_KEY',
    'RATE_LIMIT_SECRET',
    'APPLE_PRIVATE_KEY',
    'APPLE_ROOT_CERTIFICATES',
    'GOOGLE_PRIVATE_KEY',
  ]) {
    it(`has no default for ${name}`, () => {
      assert.throws(() => readConfig({ [name]: undefined }), new RegExp(name));
    });

    it(`names an invalid ${name} without quoting it`, () => {
      assert.throws(
        () => readConfig({ [name]: 'hunter2' }),
        ({ message }) => message.includes(name) && !message.includes('hunter2'),
      );
    });
  }

  it('rejects a signing key of another type', () => {
    assert.throws(() => readConfig({ ENTITLEMENT_PRIVATE_KEY: environment.APPLE_PRIVATE_KEY }), /ed25519/);
  });

  it('reads a key whose line breaks are escaped', () => {
    const config = readConfig({ GOOGLE_PRIVATE_KEY: environment.GOOGLE_PRIVATE_KEY.replaceAll('\n', '\\n') });
    assert.equal(config.GOOGLE_PRIVATE_KEY.asymmetricKeyType, 'rsa');
  });

  it('reads several root certificates with CRLF line ends', () => {
    const certificates = `${rootCertificate}\n${rootCertificate}`.replaceAll('\n', '\r\n');
    assert.equal(readConfig({ APPLE_ROOT_CERTIFICATES: certificates }).APPLE_ROOT_CERTIFICATES.length, 2);
  });

  it('treats an empty variable as unset', () => {
    assert.equal(readConfig({ PORT: '' }).PORT, 8080);
  });
});
