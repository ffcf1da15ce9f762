import { generateKeyPairSync } from 'node:crypto';
import { exportPrivateKey } from '../../src/config/pemSchemas';

export const APPLICATION_ID = 'app.commandeditor';
export const APPLE_APP_ID = 1234;
export const PUSH_AUDIENCE = 'command-editor-backend';
export const PUSH_EMAIL = 'push@project.invalid';

const entitlementKeys = generateKeyPairSync('ed25519');
export const PUBLIC_KEY = entitlementKeys.publicKey.export({ format: 'jwk' }).x;

export function createServerEnvironment(databaseUrl, smtpUrl) {
  return {
    PORT: '0',
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    SUPPORT_SENDER: 'app@editor.invalid',
    SUPPORT_RECIPIENT: 'support@editor.invalid',
    ENTITLEMENT_PRIVATE_KEY: exportPrivateKey(entitlementKeys.privateKey),
    RATE_LIMIT_SECRET: 'a secret that is used only by tests',
  };
}

export function createStoreEnvironment(rootCertificate) {
  return {
    APPLE_BUNDLE_ID: APPLICATION_ID,
    APPLE_APP_ID: String(APPLE_APP_ID),
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY: exportPrivateKey(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey),
    APPLE_ROOT_CERTIFICATES: rootCertificate,
    GOOGLE_PACKAGE_NAME: APPLICATION_ID,
    GOOGLE_CLIENT_EMAIL: 'server@project.invalid',
    GOOGLE_PRIVATE_KEY: exportPrivateKey(generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
    GOOGLE_PUSH_AUDIENCE: PUSH_AUDIENCE,
    GOOGLE_PUSH_EMAIL: PUSH_EMAIL,
  };
}
