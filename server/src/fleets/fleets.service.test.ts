import { describe, expect, it } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import { buildMediaItem, createFind, deleteFind } from '../../test-utils/finds.js';
import {
  createFindWithPhoto,
  createFleetRequests,
  createFleetWithMember,
  getFleet,
} from '../../test-utils/fleet-requests.js';
import { useIsolatedTestServer } from '../../test-utils/isolated-server.js';
import { listStoredFiles } from '../../test-utils/uploads.js';

const server = useIsolatedTestServer();
const { createFleet, joinFleet, updateFleet, deleteFleet, replaceInviteCode, getFleetId } =
  createFleetRequests(server);

describe('POST /fleets', () => {
  it('makes the user the owner and only member', async () => {
    const user = await createUser(server);

    const response = await createFleet(user, ' North Star ').expect(201);

    expect(response.body).toMatchObject({
      id: await getFleetId(user),
      name: 'North Star',
      ownerId: user.id,
      inviteCode: expect.stringMatching(/^\w{8}$/),
      members: [{ userId: user.id, role: 'owner', findCount: 0 }],
    });
  });

  it('returns the same fleet when repeated', async () => {
    const user = await createUser(server);
    const first = await createFleet(user);

    const second = await createFleet(user);

    expect(second.body).toEqual(first.body);
  });

  it('refuses a member, even under the name of their fleet', async () => {
    const { member } = await createFleetWithMember(server);

    const response = await createFleet(member, 'North Star');

    expect(response.body.code).toBe('already_in_fleet');
  });

  it.each([' A ', 'x'.repeat(61)])('rejects the name %j', async name => {
    const response = await createFleet(await createUser(server), name);

    expect(response.body.fieldErrors).toHaveProperty('name');
  });
});

describe('GET /fleets/{fleetId}', () => {
  it('hides the invite code from members', async () => {
    const { member } = await createFleetWithMember(server);

    expect((await getFleet(server, member)).inviteCode).toBeNull();
  });

  it('counts published finds only', async () => {
    const { owner, member } = await createFleetWithMember(server);
    await createFind(server, member);
    await createFind(server, member, { media: [buildMediaItem()] });
    await deleteFind(server, member, await createFind(server, member));

    const { members } = await getFleet(server, owner);

    expect(members).toMatchObject([
      { displayName: 'Olivia', role: 'owner', findCount: 0 },
      { displayName: 'Marco', role: 'member', findCount: 1 },
    ]);
  });
});

describe('PATCH /fleets/{fleetId}', () => {
  it('renames the fleet', async () => {
    const { owner, member } = await createFleetWithMember(server);

    await updateFleet(owner, { name: 'Southern Cross' }).expect(200);

    expect((await getFleet(server, member)).name).toBe('Southern Cross');
  });

  it('transfers ownership and keeps the former owner as a member', async () => {
    const { owner, member } = await createFleetWithMember(server);

    const response = await updateFleet(owner, { ownerId: member.id });

    expect(response.body).toMatchObject({
      inviteCode: null,
      members: [
        { userId: member.id, role: 'owner' },
        { userId: owner.id, role: 'member' },
      ],
    });
  });

  it('accepts a repeated transfer', async () => {
    const { owner, member } = await createFleetWithMember(server);
    const first = await updateFleet(owner, { ownerId: member.id });

    const second = await updateFleet(owner, { ownerId: member.id });

    expect(second.body).toEqual(first.body);
  });

  it('changes nothing when the new owner is not a member', async () => {
    const { owner } = await createFleetWithMember(server);
    const outsider = await createUser(server);

    await updateFleet(owner, { ownerId: outsider.id, name: 'Southern Cross' }).expect(404);

    expect(await getFleet(server, owner)).toMatchObject({ ownerId: owner.id, name: 'North Star' });
  });
});

describe('POST /fleets/{fleetId}/invite-code', () => {
  it('admits the new code and no longer the old one', async () => {
    const { owner, inviteCode } = await createFleetWithMember(server);
    const user = await createUser(server);

    const { body: fleet } = await replaceInviteCode(owner);

    expect((await joinFleet(user, inviteCode)).status).toBe(404);
    expect((await joinFleet(user, fleet.inviteCode)).status).toBe(200);
  });
});

describe('DELETE /fleets/{fleetId}', () => {
  it('leaves every member without a fleet', async () => {
    const { owner, member } = await createFleetWithMember(server);

    await deleteFleet(owner).expect(204);

    expect([await getFleetId(owner), await getFleetId(member)]).toEqual([null, null]);
  });

  it('deletes the stored files', async () => {
    const { owner, member } = await createFleetWithMember(server);
    await createFindWithPhoto(server, member);
    expect(await listStoredFiles(server)).not.toEqual([]);

    await deleteFleet(owner);

    expect(await listStoredFiles(server)).toEqual([]);
  });
});

it.each([
  ['rename the fleet', ({ member }) => updateFleet(member, { name: 'Mine' })],
  ['take ownership', ({ member }) => updateFleet(member, { ownerId: member.id })],
  [
    'rename the fleet alongside the current ownerId',
    ({ owner, member }) => updateFleet(member, { name: 'Mine', ownerId: owner.id }),
  ],
  ['replace the invite code', ({ member }) => replaceInviteCode(member)],
  ['delete the fleet', ({ member }) => deleteFleet(member)],
])('does not let a member %s', async (_action, sendRequest) => {
  const response = await sendRequest(await createFleetWithMember(server));

  expect(response.body.code).toBe('not_owner');
});
