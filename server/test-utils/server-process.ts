import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

interface ServerProcess {
  url: string;
  /** Ends the process with SIGKILL, as a crash would. */
  kill: () => Promise<void>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    () => true,
    () => false,
  );
}

/** Runs `command` with only `environment` and PATH, and waits until it answers on `port`. */
export async function startServerProcess(
  [executable, ...commandArguments]: [string, ...string[]],
  port: number,
  environment: Record<string, string>,
  workingDirectory: string | URL = new URL('..', import.meta.url),
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(executable, commandArguments, {
    cwd: workingDirectory,
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  await once(child, 'spawn');
  const kill = async (): Promise<void> => {
    if (isRunning(child)) {
      child.kill('SIGKILL');
      await once(child, 'exit');
    }
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (!isRunning(child) || Date.now() > deadline) {
      await kill();
      throw new Error(`${executable} did not start listening on port ${port}:\n${errorOutput}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, kill };
}

/** Runs a TypeScript entry point of this package on loopback. */
export function startNodeServer(
  entryPath: string,
  port: number,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  return startServerProcess([process.execPath, '--import', 'tsx', entryPath], port, {
    ...environment,
    HOST: '127.0.0.1',
    PORT: String(port),
  });
}
