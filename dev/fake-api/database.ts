import { randomUUID } from 'node:crypto';
import type { Find, Place, Schemas, SubstituteResult, User } from '../../src/services/apiTypes';

export interface FleetRecord {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  createdAt: string;
  revision: number;
}

export interface UploadRecord {
  id: string;
  mediaId: string;
  byteSize: number;
  bytes: Buffer;
}

export interface Database {
  users: User[];
  sessions: { token: string; userId: string }[];
  emailCodes: { email: string; code: string }[];
  fleets: FleetRecord[];
  finds: Find[];
  tombstones: Pick<Find, 'id' | 'fleetId' | 'revision'>[];
  uploads: UploadRecord[];
  exploredEntries: (Schemas['ExploredEntry'] & { userId: string })[];
  substituteResults: { userId: string; result: SubstituteResult }[];
  reports: Schemas['CreateReportRequest'][];
  places: Place[];
}

export function createDatabase(): Database {
  return {
    users: [],
    sessions: [],
    emailCodes: [],
    fleets: [],
    finds: [],
    tombstones: [],
    uploads: [],
    exploredEntries: [],
    substituteResults: [],
    reports: [],
    places: [
      { label: 'Antibes, France', lat: 43.5813, lng: 7.1249, countryCode: 'FR' },
      { label: 'Palma, Spain', lat: 39.5694, lng: 2.6502, countryCode: 'ES' },
      { label: 'Papeete, French Polynesia', lat: -17.5347, lng: -149.5684, countryCode: 'PF' },
    ],
  };
}

export function insertUser(database: Database, fields: Partial<User>): User {
  const user: User = {
    id: randomUUID(),
    email: null,
    displayName: 'Chef',
    isProfileComplete: false,
    theme: 'system',
    createdAt: new Date().toISOString(),
    fleetId: null,
    ...fields,
  };
  database.users.push(user);
  return user;
}

export function insertSession(database: Database, user: User): Schemas['SignInResult'] {
  const token = randomUUID();
  database.sessions.push({ token, userId: user.id });
  return { token, user };
}

export function createInviteCode(): string {
  return randomUUID().replace(/-.*/, '').toUpperCase();
}

export function insertFleet(database: Database, owner: User, name: string): FleetRecord {
  const fleet: FleetRecord = {
    id: randomUUID(),
    name,
    ownerId: owner.id,
    inviteCode: createInviteCode(),
    createdAt: new Date().toISOString(),
    revision: 0,
  };
  database.fleets.push(fleet);
  owner.fleetId = fleet.id;
  return fleet;
}

/** Gives `find` the fleet's next revision, and publishes it if no media item is outstanding. */
export function recordFindChange(database: Database, find: Find): Find {
  for (const fleet of database.fleets.filter(({ id }) => id === find.fleetId)) {
    fleet.revision += 1;
    find.revision = fleet.revision;
  }
  if (find.media.every(item => item.uploadState === 'uploaded')) {
    find.status = 'published';
  }
  return find;
}

export function deleteFindRecord(database: Database, find: Find): void {
  const { id, fleetId, revision } = recordFindChange(database, find);
  database.finds = database.finds.filter(other => other !== find);
  database.tombstones.push({ id, fleetId, revision });
}

/** Unpublished finds are erased with the membership, without a tombstone. */
export function removeMembership(database: Database, user: User): void {
  user.fleetId = null;
  database.finds = database.finds.filter(
    find => find.authorId !== user.id || find.status === 'published',
  );
}
