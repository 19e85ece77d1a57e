import { expect, it } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { createSession } from './authentication.js';
import { Session } from './session.entity.js';

const DAY_MS = 86_400_000;

const server = useTestServer();

function readSession(user) {
  return server.dependencies.dataSource.manager.findOneBy(Session, { userId: user.id });
}

async function createIdleUser(idleDayCount) {
  const user = await createUser(server);
  const lastUsedAt = new Date(Date.now() - idleDayCount * DAY_MS);
  await server.dependencies.dataSource.manager.update(Session, { userId: user.id }, { lastUsedAt });
  return user;
}

it.each(['Bearer', 'Bearer unknown', 'Basic dXNlcg=='])('rejects the header %s', async header => {
  const response = await server.request().get('/me').set('Authorization', header);

  expect(response.body.code).toBe('unauthenticated');
});

it('does not accept the stored hash as a token', async () => {
  const { tokenHash } = await readSession(await createUser(server));

  const response = await server.request({ token: tokenHash }).get('/me');

  expect(response.status).toBe(401);
});

it('rejects a session unused for over 180 days', async () => {
  const user = await createIdleUser(181);

  const response = await server.request(user).get('/me');

  expect(response.status).toBe(401);
});

it('renews a session on use', async () => {
  const user = await createIdleUser(179);

  await server.request(user).get('/me').expect(200);

  expect((await readSession(user)).lastUsedAt.getTime()).toBeGreaterThan(Date.now() - DAY_MS);
});

it('revokes only the session that signs out', async () => {
  const user = await createUser(server);
  const otherPhone = {
    token: await createSession(server.dependencies.dataSource.manager, user.id),
  };

  await server.request(user).delete('/auth/session').expect(204);

  expect((await server.request(user).get('/me')).status).toBe(401);
  expect((await server.request(otherPhone).get('/me')).status).toBe(200);
});
