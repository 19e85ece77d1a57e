import { describe, expect, it } from 'vitest';
import { createMember, createUser } from '../../test-utils/accounts.js';
import { buildMediaItem, createFind, getChanges, postVisit } from '../../test-utils/finds.js';
import {
  createFleetRequests,
  createFleetWithMember,
  getFleet,
} from '../../test-utils/fleet-requests.js';
import { useTestServer } from '../../test-utils/test-server.js';

const server = useTestServer();
const { joinFleet, removeMember, getFleetId } = createFleetRequests(server);

describe('POST /fleets/join', () => {
  it('joins with a code typed in lower case with a dash', async () => {
    const { owner, inviteCode } = await createFleetWithMember(server);
    const user = await createUser(server);
    const typedCode = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)}`.toLowerCase();

    await joinFleet(user, typedCode).expect(200);

    expect(await getFleetId(user)).toBe(owner.fleetId);
  });

  it('succeeds when repeated', async () => {
    const { member, inviteCode } = await createFleetWithMember(server);

    const response = await joinFleet(member, inviteCode);

    expect(response.body.members).toHaveLength(2);
  });

  it.each(['ZZZZZZZZ', 'ZZ', '---', '%'])('finds no fleet for %j', async inviteCode => {
    const response = await joinFleet(await createUser(server), inviteCode);

    expect(response.body).toEqual({
      code: 'invite_code_not_found',
      message: 'No fleet with that code',
    });
  });

  it('refuses even the right code after ten attempts', async () => {
    const { inviteCode } = await createFleetWithMember(server);
    const user = await createUser(server);
    await Promise.all(Array.from({ length: 10 }, () => joinFleet(user, 'ZZZZZZZZ')));

    const response = await joinFleet(user, inviteCode);

    expect(response.body.code).toBe('rate_limited');
  });
});

describe('leaving', () => {
  it('ends the membership and keeps the invite code', async () => {
    const { owner, member, inviteCode } = await createFleetWithMember(server);

    await removeMember(member, member).expect(204);

    expect(await getFleet(server, owner)).toMatchObject({
      inviteCode,
      members: [{ userId: owner.id }],
    });
  });

  it('is refused to the owner', async () => {
    const { owner } = await createFleetWithMember(server);

    const response = await removeMember(owner, owner);

    expect(response.body.code).toBe('owner_must_transfer');
  });

  it("keeps the member's finds in the fleet", async () => {
    const { owner, member } = await createFleetWithMember(server);
    const find = await createFind(server, member);

    await removeMember(member, member);

    expect((await getChanges(server, owner)).finds).toEqual([find]);
  });

  it('erases finds that the member never published', async () => {
    const { member, inviteCode } = await createFleetWithMember(server);
    await createFind(server, member, { media: [buildMediaItem()] });

    await removeMember(member, member);

    await joinFleet(member, inviteCode);
    expect((await getChanges(server, member)).finds).toEqual([]);
  });

  it('lists former members by name only while they have finds or visits', async () => {
    const { owner, member: author } = await createFleetWithMember(server);
    const visitor = await createMember(server, owner.fleetId, 'Vera');
    const reader = await createMember(server, owner.fleetId, 'Rui');
    await postVisit(server, visitor, await createFind(server, author));
    await createFind(server, owner);

    await Promise.all([author, visitor, reader].map(user => removeMember(user, user)));

    expect((await getFleet(server, owner)).formerMembers).toEqual([
      { userId: author.id, displayName: 'Marco' },
      { userId: visitor.id, displayName: 'Vera' },
    ]);
  });

  it('does not list a member who rejoined as a former member', async () => {
    const { owner, member, inviteCode } = await createFleetWithMember(server);
    await createFind(server, member);
    await removeMember(member, member);

    await joinFleet(member, inviteCode);

    expect((await getFleet(server, owner)).formerMembers).toEqual([]);
  });

  it('succeeds again after the member rejoined', async () => {
    const { member, inviteCode } = await createFleetWithMember(server);
    await removeMember(member, member);
    await joinFleet(member, inviteCode).expect(200);

    expect((await removeMember(member, member)).status).toBe(204);
  });
});

describe('removing a member', () => {
  it('replaces the code, so that the member cannot rejoin', async () => {
    const { owner, member, inviteCode } = await createFleetWithMember(server);

    await removeMember(owner, member).expect(204);

    expect((await joinFleet(member, inviteCode)).status).toBe(404);
  });

  it('replaces the code only once when repeated', async () => {
    const { owner, member } = await createFleetWithMember(server);
    await removeMember(owner, member);
    const fleet = await getFleet(server, owner);

    await removeMember(owner, member).expect(204);

    expect(await getFleet(server, owner)).toEqual(fleet);
  });

  it('does not reach a member of another fleet', async () => {
    const { owner } = await createFleetWithMember(server);
    const { member: outsider } = await createFleetWithMember(server);

    await removeMember(owner, outsider);

    expect(await getFleetId(outsider)).toBe(outsider.fleetId);
  });

  it('is refused to another member', async () => {
    const { owner, member } = await createFleetWithMember(server);

    const response = await removeMember(member, await createMember(server, owner.fleetId));

    expect(response.body.code).toBe('not_owner');
  });
});
