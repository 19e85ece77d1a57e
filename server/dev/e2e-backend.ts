// Forked by each Playwright worker, so that inboxes and AI modes are private to a worker.
import { exitWithError } from '../src/common/startup-failure.js';
import { startBackend } from './backend.js';

process.on('disconnect', () => process.exit());

const { DATABASE_URL, MEDIA_DIRECTORY } = process.env;
const { urls } = await startBackend({
  DATABASE_URL,
  MEDIA_DIRECTORY,
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'silent',
}).catch(exitWithError);
process.send?.(urls);
