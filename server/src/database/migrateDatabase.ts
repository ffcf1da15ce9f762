import { Migrator } from 'kysely/migration';
import type { Database } from './Database';
import * as createTables from './migrations/001-create-tables';

/** Applied in the order of their names. Never edit one that has been deployed. */
const MIGRATIONS = { '001-create-tables': createTables };

/** Safe to call from several instances at once: Kysely holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
}
