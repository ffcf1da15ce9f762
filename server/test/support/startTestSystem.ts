import { auth } from '@googleapis/androidpublisher';
import { after, afterEach } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/server/createTemporaryDatabase';
import { LocalSmtpServer } from '../../../dev/server/LocalSmtpServer';
import { readEnvironment } from '../../src/config/readEnvironment';
import { serverConfigSchema } from '../../src/config/serverConfig';
import { storeConfigSchema } from '../../src/config/storeConfig';
import { startServer } from '../../src/startServer';
import { createStoreVerifiers } from '../../src/stores/createStoreVerifiers';
import { createServerEnvironment, createStoreEnvironment } from './environment';
import { MockAppStore } from './MockAppStore';
import { GOOGLE_ACCESS_TOKEN, MockGooglePlay } from './MockGooglePlay';
import { TestClient } from './TestClient';

/** Starts a database, an SMTP server and both store mocks for one test file, and stops them after it. */
export async function startTestSystem() {
  const database = await createTemporaryDatabase(process.env.DATABASE_URL);
  const mails = [];
  const smtpServer = new LocalSmtpServer((mail) => mails.push(mail));
  const appStore = new MockAppStore();
  const googlePlay = new MockGooglePlay();
  const [smtpUrl] = await Promise.all([smtpServer.start(), appStore.start(), googlePlay.start()]);
  const baseEnvironment = {
    ...createServerEnvironment(database.url, smtpUrl),
    ...createStoreEnvironment(appStore.signer.rootCertificate),
  };
  const apps = [];

  async function startInstance(variables = {}) {
    const environment = { ...baseEnvironment, ...variables };
    const logLines = [];
    const app = await startServer({
      config: readEnvironment(serverConfigSchema, environment),
      verifiers: createStoreVerifiers(
        readEnvironment(storeConfigSchema, environment),
        createMockConnections(appStore, googlePlay),
      ),
      logStream: { write: (line) => logLines.push(line) },
    });
    apps.push(app);
    return new TestClient(app, logLines);
  }

  afterEach(() => {
    for (const service of [appStore, googlePlay, smtpServer]) service.isAvailable = true;
  });
  after(async () => {
    await Promise.all(apps.map((app) => app.close()));
    await Promise.all([
      appStore.server.close(),
      googlePlay.server.close(),
      smtpServer.stop(),
      database.drop(),
    ]);
  });
  return { database, mails, smtpServer, appStore, googlePlay, startInstance };
}

export function createMockConnections(appStore, googlePlay) {
  const googleAuthClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${googlePlay.url}/token` } });
  googleAuthClient.setCredentials({ access_token: GOOGLE_ACCESS_TOKEN });
  return {
    appleProductionUrl: `${appStore.url}/Production`,
    appleSandboxUrl: `${appStore.url}/Sandbox`,
    checksAppleCertificatesOnline: false,
    googleApiUrl: googlePlay.url,
    googleJwksUrl: `${googlePlay.url}/certs`,
    googleAuthClient,
  };
}
