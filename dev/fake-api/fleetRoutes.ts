import type { Fleet, User } from '../../src/services/apiTypes';
import { requireFleet } from './access';
import {
  createInviteCode,
  type Database,
  type FleetRecord,
  insertFleet,
  removeMembership,
} from './database';
import { ApiError, defineRoute, requireRecord, type Route } from './route';

function presentFleet(database: Database, viewer: User, fleet: FleetRecord): Fleet {
  const { id, name, ownerId, createdAt } = fleet;
  const finds = database.finds.filter(find => find.fleetId === id && find.status === 'published');
  const contributorIds = new Set(
    finds.flatMap(find => [find.authorId, ...find.visits.map(visit => visit.userId)]),
  );
  return {
    id,
    name,
    ownerId,
    createdAt,
    inviteCode: viewer.id === ownerId ? fleet.inviteCode : null,
    members: database.users
      .filter(user => user.fleetId === id)
      .map(user => ({
        userId: user.id,
        displayName: user.displayName,
        role: user.id === ownerId ? 'owner' : 'member',
        joinedAt: user.createdAt,
        findCount: finds.filter(find => find.authorId === user.id).length,
      })),
    formerMembers: database.users
      .filter(user => user.fleetId !== id && contributorIds.has(user.id))
      .map(user => ({ userId: user.id, displayName: user.displayName })),
  };
}

function requireOwnedFleet(database: Database, user: User, fleetId: string): FleetRecord {
  const fleet = requireFleet(database, user, fleetId);
  if (fleet.ownerId !== user.id) {
    throw new ApiError(403, 'not_owner');
  }
  return fleet;
}

export const fleetRoutes: Route[] = [
  defineRoute('post', '/fleets', ({ database, user, body, response }) => {
    if (user.fleetId) {
      throw new ApiError(409, 'already_in_fleet');
    }
    response.status(201);
    return presentFleet(database, user, insertFleet(database, user, body.name));
  }),
  defineRoute('post', '/fleets/join', ({ database, user, body }) => {
    const fleet = database.fleets.find(({ inviteCode }) => inviteCode === body.inviteCode);
    if (!fleet) {
      throw new ApiError(404, 'invite_code_not_found');
    }
    if (user.fleetId && user.fleetId !== fleet.id) {
      throw new ApiError(409, 'already_in_fleet');
    }
    user.fleetId = fleet.id;
    return presentFleet(database, user, fleet);
  }),
  defineRoute('get', '/fleets/{fleetId}', ({ database, user, params }) =>
    presentFleet(database, user, requireFleet(database, user, params.fleetId)),
  ),
  defineRoute('patch', '/fleets/{fleetId}', ({ database, user, params, body }) => {
    const fleet = requireOwnedFleet(database, user, params.fleetId);
    return presentFleet(database, user, Object.assign(fleet, body));
  }),
  defineRoute('delete', '/fleets/{fleetId}', ({ database, user, params }) => {
    const fleet = requireOwnedFleet(database, user, params.fleetId);
    database.users
      .filter(member => member.fleetId === fleet.id)
      .forEach(member => removeMembership(database, member));
    database.finds = database.finds.filter(find => find.fleetId !== fleet.id);
    database.fleets = database.fleets.filter(other => other !== fleet);
  }),
  defineRoute('post', '/fleets/{fleetId}/invite-code', ({ database, user, params }) => {
    const fleet = requireOwnedFleet(database, user, params.fleetId);
    fleet.inviteCode = createInviteCode();
    return presentFleet(database, user, fleet);
  }),
  defineRoute('delete', '/fleets/{fleetId}/members/{userId}', ({ database, user, params }) => {
    const loadFleet = params.userId === user.id ? requireFleet : requireOwnedFleet;
    if (loadFleet(database, user, params.fleetId).ownerId === params.userId) {
      throw new ApiError(409, 'owner_must_transfer');
    }
    removeMembership(
      database,
      requireRecord(database.users.find(({ id }) => id === params.userId)),
    );
  }),
];
