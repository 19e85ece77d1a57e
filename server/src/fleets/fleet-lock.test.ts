import { expect, it } from 'vitest';
import { createMember, createOwner, createUser } from '../../test-utils/accounts.js';
import { postFind } from '../../test-utils/finds.js';
import { holdFleetLock } from '../../test-utils/fleet-lock.js';
import {
  createFleetRequests,
  createFleetWithMember,
  getFleet,
} from '../../test-utils/fleet-requests.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { Fleet } from './fleet.entity.js';

const server = useTestServer();
const { createFleet, joinFleet, updateFleet, deleteFleet, removeMember, deleteAccount } =
  createFleetRequests(server);

/** Authenticates both requests before either commits, then lets them proceed in order. */
async function raceRequests(fleetId, firstRequest, secondRequest) {
  const lock = await holdFleetLock(fleetId);
  const firstResponse = Promise.resolve(firstRequest);
  await lock.waitForBlockedProcesses(1);
  const secondResponse = Promise.resolve(secondRequest);
  await lock.waitForBlockedProcesses(2);
  await lock.release();
  const responses = await Promise.all([firstResponse, secondResponse]);
  return responses.map(response => response.body.code ?? 'ok');
}

const requests = {
  transfer: ({ owner, member }) => updateFleet(owner, { ownerId: member.id }),
  'another transfer': ({ owner, otherMember }) => updateFleet(owner, { ownerId: otherMember.id }),
  leave: ({ member }) => removeMember(member, member),
  removal: ({ owner, member }) => removeMember(owner, member),
  join: ({ newcomer, inviteCode }) => joinFleet(newcomer, inviteCode),
  'fleet deletion': ({ owner }) => deleteFleet(owner),
  'account deletion': ({ member }) => deleteAccount(member),
  'new find': ({ member }) => postFind(server, member),
};

it.each([
  ['transfer', 'leave', 'owner_must_transfer'],
  ['leave', 'transfer', 'not_found'],
  ['transfer', 'removal', 'not_owner'],
  ['removal', 'transfer', 'not_found'],
  ['transfer', 'another transfer', 'not_owner'],
  ['transfer', 'fleet deletion', 'not_owner'],
  ['transfer', 'account deletion', 'owner_must_transfer'],
  ['account deletion', 'transfer', 'not_found'],
  ['removal', 'join', 'invite_code_not_found'],
  ['fleet deletion', 'join', 'invite_code_not_found'],
  ['fleet deletion', 'account deletion', 'ok'],
  ['removal', 'new find', 'fleet_not_found'],
  ['account deletion', 'new find', 'fleet_not_found'],
  ['new find', 'account deletion', 'ok'],
])('after a concurrent %s, answers the %s with %s', async (first, second, expectedCode) => {
  const fleet = await createFleetWithMember(server);
  const { fleetId } = fleet.owner;
  const users = {
    ...fleet,
    otherMember: await createMember(server, fleetId),
    newcomer: await createUser(server),
  };

  const codes = await raceRequests(fleetId, requests[first](users), requests[second](users));

  expect(codes).toEqual(['ok', expectedCode]);
});

it("refuses a sole owner's account deletion after a concurrent join", async () => {
  const owner = await createOwner(server);
  const { inviteCode } = await getFleet(server, owner);
  const join = joinFleet(await createUser(server), inviteCode);

  const codes = await raceRequests(owner.fleetId, join, deleteAccount(owner));

  expect(codes).toEqual(['ok', 'owner_must_transfer']);
});

it('admits a user to one of five fleets joined at once', async () => {
  const user = await createUser(server);
  const fleets = await Promise.all(Array.from({ length: 5 }, () => createFleetWithMember(server)));

  const responses = await Promise.all(fleets.map(({ inviteCode }) => joinFleet(user, inviteCode)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
});

it('creates one of five fleets requested at once', async () => {
  const user = await createUser(server);

  await Promise.all(Array.from({ length: 5 }, (_, index) => createFleet(user, `Fleet ${index}`)));

  expect(await server.dependencies.dataSource.manager.countBy(Fleet, { ownerId: user.id })).toBe(1);
});

it('admits twenty users who join at once', async () => {
  const { owner, inviteCode } = await createFleetWithMember(server);
  const users = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));

  await Promise.all(users.map(user => joinFleet(user, inviteCode)));

  expect((await getFleet(server, owner)).members).toHaveLength(22);
});
