import { type ChildProcess, fork } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const VITE_CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mjs');

interface ServerProcess<Message> {
  child: ChildProcess;
  /** What the script sends once it is ready. It rejects if the script exits first. */
  readyMessage: Promise<Message>;
}

/** Runs a script of server/dev with the server's own packages and TypeScript settings. */
export function forkServerScript<Message>(
  scriptName: string,
  environment: NodeJS.ProcessEnv = {},
): ServerProcess<Message> {
  const child = fork(path.join(SERVER_DIRECTORY, 'dev', scriptName), {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
  });
  const readyMessage = new Promise<Message>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', code => reject(new Error(`${scriptName} exited with code ${code}.`)));
  });
  return { child, readyMessage };
}
