import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const SETUP_HINT =
  'Start PostgreSQL and set DATABASE_URL to a role that may create databases, for example postgres://postgres:password@127.0.0.1:5432/postgres';

type Row = Record<string, unknown>;

export interface TemporaryDatabase {
  readonly url: string;
  runQuery(text: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at `serverUrl`. The database that it names is not changed. */
export async function createTemporaryDatabase(serverUrl: string | undefined): Promise<TemporaryDatabase> {
  if (!serverUrl) throw new Error(`DATABASE_URL is not set. ${SETUP_HINT}`);
  const name = `command_editor_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(serverUrl);
  url.pathname = name;
  try {
    await runQuery(serverUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(`Cannot create a database on PostgreSQL at ${url.host}. ${SETUP_HINT}`, { cause: error });
  }
  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    async drop() {
      await runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}

async function runQuery(connectionString: string, text: string, values?: unknown[]): Promise<Row[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}
