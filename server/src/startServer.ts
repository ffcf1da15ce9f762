import type { ServerConfig } from './config/serverConfig';
import { createDatabase, createPool } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { registerEventRoutes } from './events/registerEventRoutes';
import { createApp, type App, type LogStream } from './http/createApp';
import { createRateLimitHooks } from './http/createRateLimitHooks';
import { registerStatusRoutes } from './http/registerStatusRoutes';
import { createJobQueue } from './jobs/createJobQueue';
import { startRetentionWorker } from './jobs/startRetentionWorker';
import { PurchaseLedger } from './purchases/PurchaseLedger';
import { registerNotificationRoutes } from './purchases/registerNotificationRoutes';
import { registerPurchaseRoutes } from './purchases/registerPurchaseRoutes';
import type { StoreVerifiers } from './stores/StoreVerifier';
import { registerSupportRoutes } from './support/registerSupportRoutes';
import { startSupportWorker } from './support/startSupportWorker';

export interface ServerOptions {
  readonly config: ServerConfig;
  readonly verifiers: StoreVerifiers;
  /** Defaults to standard output. */
  readonly logStream?: LogStream;
}

/** Migrates the database, starts the job workers and listens. Closing the result releases everything. */
export async function startServer({ config, verifiers, logStream }: ServerOptions): Promise<App> {
  const app = await createApp(config, logStream);
  const pool = createPool(config.DATABASE_URL, app.log);
  const database = createDatabase(pool);
  const jobQueue = createJobQueue(config.DATABASE_URL, app.log);
  app.addHook('onClose', async () => {
    await jobQueue.stop();
    await pool.end();
  });

  const context = {
    config,
    database,
    jobQueue,
    logger: app.log,
    rateLimitHooks: createRateLimitHooks(pool, config),
  };
  const ledger = new PurchaseLedger(database, verifiers, app.log);
  registerStatusRoutes(app, context);
  registerPurchaseRoutes(app, context, ledger);
  registerNotificationRoutes(app, verifiers, ledger);
  registerEventRoutes(app, context);
  registerSupportRoutes(app, context);

  try {
    await migrateDatabase(database);
    await jobQueue.start();
    await startSupportWorker(context);
    await startRetentionWorker(context);
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
