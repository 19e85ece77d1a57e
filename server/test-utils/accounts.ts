import { randomBytes, randomUUID } from 'node:crypto';
import { createSession } from '../src/auth/authentication.js';
import { Fleet } from '../src/fleets/fleet.entity.js';
import { Membership } from '../src/fleets/membership.entity.js';
import { User } from '../src/users/user.entity.js';
import type { TestServer } from './test-server.js';

/** Inserts a signed-in user who has no fleet. */
export async function createUser(server: TestServer, displayName = 'Test Chef') {
  const { manager } = server.dependencies.dataSource;
  const id = randomUUID();
  const email = `${id}@example.com`;
  await manager.insert(User, { id, email, authSubject: `email:${email}`, displayName });
  return { id, email, token: await createSession(manager, id) };
}

/** Inserts a signed-in member of `fleetId`. */
export async function createMember(server: TestServer, fleetId: string, displayName?: string) {
  const user = await createUser(server, displayName);
  await server.dependencies.dataSource.manager.insert(Membership, { userId: user.id, fleetId });
  return { ...user, fleetId };
}

/** Inserts a fleet and returns its signed-in owner. */
export async function createOwner(server: TestServer, displayName?: string) {
  const { manager } = server.dependencies.dataSource;
  const user = await createUser(server, displayName);
  const fleetId = randomUUID();
  const inviteCode = randomBytes(4).toString('hex').toUpperCase();
  await manager.insert(Fleet, { id: fleetId, name: 'North Star', ownerId: user.id, inviteCode });
  await manager.insert(Membership, { userId: user.id, fleetId });
  return { ...user, fleetId };
}
