import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, globSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

/** Debian and Homebrew keep the server's programs off the PATH. */
const INITDB_PATTERNS = ['/usr/lib/postgresql/*/bin/initdb', '/opt/homebrew/opt/postgresql*/bin/initdb'];

/**
 * Resolves to DATABASE_URL. Without that variable, starts a temporary cluster of the installed PostgreSQL
 * on a free loopback port, and deletes it when this process exits.
 */
export async function providePostgres(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const initdbPath = which.sync('initdb', { nothrow: true }) ?? globSync(INITDB_PATTERNS).at(-1);
  if (!initdbPath)
    throw new Error('PostgreSQL was not found. Install it, or set DATABASE_URL to a running server.');
  return startTemporaryCluster(path.dirname(initdbPath), await findFreePort());
}

function startTemporaryCluster(programDirectory: string, port: number): string {
  const clusterDirectory = mkdtempSync(path.join(tmpdir(), 'command-editor-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? getUserIds('nobody') : undefined;
  if (owner) chownSync(clusterDirectory, owner.uid, owner.gid);

  function runProgram(name: string, ...programArguments: string[]): void {
    execFileSync(path.join(programDirectory, name), ['--pgdata=data', ...programArguments], {
      ...owner,
      cwd: clusterDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }

  const password = randomUUID();
  writeFileSync(path.join(clusterDirectory, 'password'), password);
  runProgram(
    'initdb',
    '--username=postgres',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  runProgram('pg_ctl', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ""`, 'start');
  process.once('SIGINT', () => process.exit(130));
  process.once('exit', () => {
    runProgram('pg_ctl', '--mode=immediate', 'stop');
    rmSync(clusterDirectory, { recursive: true });
  });
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
}

function getUserIds(userName: string): { uid: number; gid: number } {
  return {
    uid: Number(execFileSync('id', ['-u', userName])),
    gid: Number(execFileSync('id', ['-g', userName])),
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
