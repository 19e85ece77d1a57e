import { afterAll, afterEach, expect, inject, it } from 'vitest';
import { createOwner } from '../../test-utils/accounts.js';
import { holdFleetLock } from '../../test-utils/fleet-lock.js';
import { startTcpProxy } from '../../test-utils/tcp-proxy.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { isTransientError } from './transient-error.js';

const POSTGRES_PORT = 5432;

let proxy;
const server = useTestServer(async () => {
  proxy = await startTcpProxy(inject('databaseUrl'), POSTGRES_PORT);
  return { DATABASE_URL: proxy.url };
});
afterEach(() => proxy.resume());
afterAll(() => proxy.stop());

function renameFleet(owner) {
  return server.request(owner).patch(`/fleets/${owner.fleetId}`).send({ name: 'Southern Cross' });
}

it.each([
  ['get', '/health', undefined],
  ['get', '/me', undefined],
  ['post', '/auth/email-codes', { email: 'outage@example.com' }],
])('answers %s %s with 503 while the database is unreachable', async (method, path, body) => {
  const owner = await createOwner(server);
  await proxy.stop();

  const response = await server.request(owner)[method](path).send(body);

  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});

it('answers 503 when the connection drops during a transaction', async () => {
  const owner = await createOwner(server);
  const lock = await holdFleetLock(owner.fleetId);
  const pendingResponse = Promise.resolve(renameFleet(owner));
  await lock.waitForBlockedProcesses(1);

  await proxy.stop();

  expect((await pendingResponse).status).toBe(503);
});

it('answers 503 when PostgreSQL terminates the connection', async () => {
  const owner = await createOwner(server);
  const lock = await holdFleetLock(owner.fleetId);
  const pendingResponse = Promise.resolve(renameFleet(owner));
  const processIds = await lock.waitForBlockedProcesses(1);

  await server.dependencies.dataSource.query('SELECT pg_terminate_backend($1)', processIds);

  expect((await pendingResponse).status).toBe(503);
});

it('accepts writes again after an outage that outlasts every pooled connection', async () => {
  const owner = await createOwner(server);
  await proxy.stop();
  await Promise.all(Array.from({ length: 30 }, () => renameFleet(owner).expect(503)));
  await proxy.resume();

  const response = await renameFleet(owner);

  expect(response.body.name).toBe('Southern Cross');
});

it.each(['SELECT 1 / 0', 'SELECT FROM missing_table', 'SELECT $1::text'])(
  'does not treat the failure of %s as an outage',
  async sql => {
    const error = await server.dependencies.dataSource.query(sql).catch(reason => reason);

    expect(error).toBeInstanceOf(Error);
    expect(isTransientError(error)).toBe(false);
  },
);
