import type { Find, User } from '../../src/services/apiTypes';
import type { Database, FleetRecord } from './database';
import { ApiError, requireRecord } from './route';

export function requireFleet(database: Database, user: User, fleetId: string): FleetRecord {
  const fleet = database.fleets.find(({ id }) => id === fleetId && id === user.fleetId);
  if (!fleet) {
    throw new ApiError(404, 'fleet_not_found');
  }
  return fleet;
}

function canRead(user: User, find: Find): boolean {
  return (
    find.fleetId === user.fleetId && (find.status === 'published' || find.authorId === user.id)
  );
}

/** Returns `find` as `user` sees it: other members get only its uploaded media. */
export function presentFind(user: User, find: Find): Find {
  return {
    ...find,
    media: find.media.filter(item => item.uploadState === 'uploaded' || find.authorId === user.id),
  };
}

export function listReadableFinds(database: Database, user: User): Find[] {
  return database.finds.filter(find => canRead(user, find)).map(find => presentFind(user, find));
}

export function isDeleted(database: Database, findId: string): boolean {
  return database.tombstones.some(({ id }) => id === findId);
}

export function requireLiveFind(database: Database, user: User, findId: string): Find {
  if (isDeleted(database, findId)) {
    throw new ApiError(410, 'find_deleted');
  }
  return requireRecord(database.finds.find(find => find.id === findId && canRead(user, find)));
}

export function requireOwnFind(database: Database, user: User, findId: string): Find {
  const find = requireLiveFind(database, user, findId);
  if (find.authorId !== user.id) {
    throw new ApiError(403, 'not_author');
  }
  return find;
}
