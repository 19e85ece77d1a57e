import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { forkServerScript, PROJECT_DIRECTORY, VITE_CONFIG_PATH } from '../../dev/serverProcess';

const BUILD_LOCK_MESSAGE = 'Found another Vite build process';
const BUILD_ATTEMPT_COUNT = 40;
const MAX_RETRY_DELAY_MS = 3000;

/** A development build, because React and the libraries print their warnings only in that one. */
function buildPreview(outputDirectory: string) {
  return promisify(execFile)(
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite'),
    ['build', '--config', VITE_CONFIG_PATH, '--outDir', outputDirectory, '--logLevel', 'error'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, NODE_ENV: 'development' } },
  );
}

/** Vite allows one build of a project at a time, so concurrent runs take turns. */
async function buildPreviewWhenUnlocked(outputDirectory: string) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await buildPreview(outputDirectory);
    } catch (error) {
      if (attempt === BUILD_ATTEMPT_COUNT || !String(error).includes(BUILD_LOCK_MESSAGE)) {
        throw error;
      }
      await delay(Math.random() * MAX_RETRY_DELAY_MS);
    }
  }
}

export default async function setUpRun() {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'quayside-e2e-'));
  process.once('exit', () => rmSync(runDirectory, { recursive: true, force: true }));
  process.env.E2E_PREVIEW_DIRECTORY = path.join(runDirectory, 'preview');
  process.env.E2E_MEDIA_DIRECTORY = path.join(runDirectory, 'media');
  const database = forkServerScript<string>('e2e-database.ts');
  [process.env.E2E_DATABASE_URL] = await Promise.all([
    database.readyMessage,
    buildPreviewWhenUnlocked(process.env.E2E_PREVIEW_DIRECTORY),
  ]);

  return async () => {
    database.child.disconnect();
    await once(database.child, 'exit');
  };
}
