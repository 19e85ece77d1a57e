import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { createOwner } from '../test-utils/accounts.js';
import { holdFleetLock } from '../test-utils/fleet-lock.js';
import { startTcpProxy } from '../test-utils/tcp-proxy.js';
import { useTestServer } from '../test-utils/test-server.js';

const server = useTestServer();

function spawnServer(environment = {}) {
  const child = spawn(process.execPath, ['--import=tsx', 'src/main.ts'], {
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: inject('databaseUrl'),
      SMTP_URL: server.inbox.smtpUrl,
      MAIL_FROM: 'sign-in@example.com',
      MEDIA_DIRECTORY: server.dependencies.config.MEDIA_DIRECTORY,
      ...environment,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const logLines = createInterface(child.stdout)[Symbol.asyncIterator]();
  return {
    child,
    exitCode: once(child, 'exit').then(([code]) => code),
    readLogEntry: async () => JSON.parse((await logLines.next()).value),
  };
}

async function expectStartupFailure(environment, expectedMessage) {
  const { child, exitCode } = spawnServer(environment);

  expect(await text(child.stderr)).toMatch(expectedMessage);
  expect(await exitCode).toBe(1);
}

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const owner = await createOwner(server);
  const { child, exitCode, readLogEntry } = spawnServer();
  const { address } = await readLogEntry();
  const lock = await holdFleetLock(owner.fleetId);
  const pendingResponse = fetch(`http://127.0.0.1:${address.port}/fleets/${owner.fleetId}`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${owner.token}` },
  });
  await lock.waitForBlockedProcesses(1);

  child.kill('SIGTERM');
  await readLogEntry();
  await lock.release();

  expect((await pendingResponse).status).toBe(204);
  expect(await exitCode).toBe(0);
});

it('names a missing setting without a stack trace', async () => {
  await expectStartupFailure({ SMTP_URL: '' }, /^Invalid configuration:\n.*not set\n.*SMTP_URL\n$/);
});

it('explains an unreachable database', async () => {
  const proxy = await startTcpProxy(inject('databaseUrl'));
  await proxy.stop();

  await expectStartupFailure({ DATABASE_URL: proxy.url }, /DATABASE_URL.*\n.*ECONNREFUSED/);
});

it('refuses to serve a database with pending migrations', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  await expectStartupFailure({ DATABASE_URL: database.url }, /npm run db:migrate/);
});
