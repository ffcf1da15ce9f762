import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  readonly url: string;
  /** Resolves to the exit code, which is null when the signal killed the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the development entry as a child process on a free loopback port. Call it from the project's root. */
export function spawnDevelopmentServer(variables: Readonly<Record<string, string>>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', SMTP_URL: '', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"server ready"')) resolve({ url: JSON.parse(line).origin, stop });
    });
    void exitCode.then((code) =>
      reject(new Error(`The server exited with code ${code} before it was ready`)),
    );
  });
}
