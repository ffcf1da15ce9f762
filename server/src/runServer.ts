import closeWithGrace from 'close-with-grace';
import { startServer, type ServerOptions } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Starts the server as the process's only job. A signal lets the requests and jobs in progress finish. */
export async function runServer(options: ServerOptions): Promise<void> {
  const app = await startServer(options);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    app.log[err ? 'fatal' : 'info']({ signal, err }, 'server stopping');
    await app.close();
  });
  app.log.info({ origin: app.listeningOrigin }, 'server ready');
}
