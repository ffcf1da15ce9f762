// Usage: npm run test:server [-- options for node --test, then files]
import { spawnSync } from 'node:child_process';
import { createTemporaryDatabase } from '../../dev/server/createTemporaryDatabase';
import { providePostgres } from '../../dev/server/providePostgres';

const DEFAULT_ARGUMENTS = ['--test-concurrency=2', 'server/test/*.test.ts'];

const databaseUrl = await providePostgres();
// An unreachable PostgreSQL is reported once here, instead of once for each test file.
const database = await createTemporaryDatabase(databaseUrl);
await database.drop();

const testArguments = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_ARGUMENTS;
const { status } = spawnSync(process.execPath, ['--import', 'tsx', '--test', ...testArguments], {
  env: { ...process.env, DATABASE_URL: databaseUrl },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
