// The real server with stand-in stores. It needs only DATABASE_URL.
import { createPrivateKey } from 'node:crypto';
import { exportPrivateKey } from '../../server/src/config/pemSchemas';
import { readEnvironment } from '../../server/src/config/readEnvironment';
import { serverConfigSchema } from '../../server/src/config/serverConfig';
import { runServer } from '../../server/src/runServer';
import { DEVELOPMENT_PRIVATE_KEY, DEVELOPMENT_PUBLIC_KEY } from '../standIns/signDevelopmentEntitlement';
import { LocalSmtpServer } from './LocalSmtpServer';
import { standInVerifier } from './standInVerifier';

async function startPrintingSmtpServer(): Promise<string> {
  const smtpServer = new LocalSmtpServer(({ subject, text }) => console.log(`\n${subject}\n\n${text}`));
  return smtpServer.start();
}

const privateKey = createPrivateKey({
  format: 'jwk',
  key: {
    kty: 'OKP',
    crv: 'Ed25519',
    x: DEVELOPMENT_PUBLIC_KEY,
    d: Buffer.from(DEVELOPMENT_PRIVATE_KEY).toString('base64url'),
  },
});
const config = readEnvironment(serverConfigSchema, {
  SUPPORT_SENDER: 'app@command-editor.invalid',
  SUPPORT_RECIPIENT: 'support@command-editor.invalid',
  RATE_LIMIT_SECRET: 'rate limit secret for development only',
  ...process.env,
  SMTP_URL: process.env.SMTP_URL || (await startPrintingSmtpServer()),
  // Never the environment's key: this entry grants every purchase.
  ENTITLEMENT_PRIVATE_KEY: exportPrivateKey(privateKey),
});

console.log(`EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY=${DEVELOPMENT_PUBLIC_KEY}`);
await runServer({ config, verifiers: { apple: standInVerifier, google: standInVerifier } });
