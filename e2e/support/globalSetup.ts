import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { forkServerScript, PROJECT_DIRECTORY, VITE_CONFIG_PATH } from '../../dev/serverProcess';

/** A development build, because React and the libraries print their warnings only in that one. */
async function buildPreview(outputDirectory: string) {
  await promisify(execFile)(
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite'),
    ['build', '--config', VITE_CONFIG_PATH, '--outDir', outputDirectory, '--logLevel', 'error'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, NODE_ENV: 'development' } },
  );
}

export default async function setUpRun() {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'quayside-e2e-'));
  process.env.E2E_PREVIEW_DIRECTORY = path.join(runDirectory, 'preview');
  process.env.E2E_MEDIA_DIRECTORY = path.join(runDirectory, 'media');
  const database = forkServerScript<string>('e2e-database.ts');
  [process.env.E2E_DATABASE_URL] = await Promise.all([
    database.readyMessage,
    buildPreview(process.env.E2E_PREVIEW_DIRECTORY),
  ]);

  return async () => {
    database.child.disconnect();
    await Promise.all([once(database.child, 'exit'), rm(runDirectory, { recursive: true })]);
  };
}
