import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { findOrCreateUser } from '../../src/auth/sign-in.service.js';
import type { Dependencies } from '../../src/dependencies.js';
import { Find } from '../../src/finds/find.entity.js';
import { Fleet } from '../../src/fleets/fleet.entity.js';
import { generateInviteCode } from '../../src/fleets/invite-code.js';
import { Membership } from '../../src/fleets/membership.entity.js';
import { ExploredEntry } from '../../src/logbook/explored-entry.entity.js';
import { createSearchText } from '../../src/logbook/search-text.js';
import { MediaItem } from '../../src/media/media-item.entity.js';
import { getVisitDate } from '../../src/visits/visit-date.js';
import { Visit } from '../../src/visits/visit.entity.js';
import { storePhotos } from './sample-images.js';
import { SEED_FINDS, type SeedFind } from './seed-markets.js';
import { MEMBER_KEYS, type MemberKey, TEST_CHEFS } from './test-chefs.js';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const FLEET_AGE_DAYS = 420;
/** A chef has opened every third find that someone else logged. */
const EXPLORED_INTERVAL = 3;

interface FleetIds {
  fleetId: string;
  userIds: Record<MemberKey, string>;
}

type IdentifiedFind = SeedFind & { id: string };

function getPastDate(daysAgo: number): Date {
  return new Date(Date.now() - daysAgo * MS_PER_DAY);
}

async function insertFleet(manager: EntityManager, addressTag: string): Promise<FleetIds> {
  const insertChef = (key: MemberKey): Promise<string> => {
    const email = TEST_CHEFS[key].email.replace('@', `${addressTag}@`);
    return findOrCreateUser(manager, { ...TEST_CHEFS[key], email, authSubject: `email:${email}` });
  };
  const userIds = {
    alex: await insertChef('alex'),
    bea: await insertChef('bea'),
    carlos: await insertChef('carlos'),
    dara: await insertChef('dara'),
    elif: await insertChef('elif'),
  };
  const fleetId = randomUUID();
  await manager.insert(Fleet, {
    id: fleetId,
    name: 'North Star',
    ownerId: userIds.alex,
    inviteCode: generateInviteCode(),
    revision: SEED_FINDS.length,
    createdAt: getPastDate(FLEET_AGE_DAYS),
  });
  await manager.insert(
    Membership,
    MEMBER_KEYS.map((key, index) => ({
      fleetId,
      userId: userIds[key],
      joinedAt: getPastDate(FLEET_AGE_DAYS - index),
    })),
  );
  return { fleetId, userIds };
}

function createFindRow(find: IdentifiedFind, revision: number, ids: FleetIds): Partial<Find> {
  const searchableFields = {
    ingredient: find.ingredient,
    supplierName: find.supplierName,
    notesQuality: find.quality,
    notesPrice: find.priceNote,
    notesAvailability: find.availability,
    notesSourcing: find.sourcing,
  };
  const createdAt = getPastDate(find.daysAgo);
  return {
    ...searchableFields,
    id: find.id,
    fleetId: ids.fleetId,
    authorId: ids.userIds[find.chef],
    category: find.category,
    priceAmount: find.price?.[0] ?? null,
    priceUnit: find.price?.[1] ?? null,
    priceCurrency: find.price ? find.currency : null,
    lat: find.lat,
    lng: find.lng,
    placeLabel: find.placeLabel,
    status: 'published',
    searchText: createSearchText(Object.values(searchableFields)),
    revision,
    createdAt,
    updatedAt: createdAt,
  };
}

function createVisitRows(find: IdentifiedFind, { userIds }: FleetIds): Visit[] {
  return find.visits.map(({ chef, daysAgo, note, outcome }) => ({
    id: randomUUID(),
    findId: find.id,
    userId: userIds[chef],
    visitedAt: getPastDate(daysAgo),
    visitDate: getVisitDate(getPastDate(daysAgo).toISOString()),
    note,
    outcome,
    searchText: createSearchText([note]),
  }));
}

function createExploredRows(
  finds: IdentifiedFind[],
  { userIds }: FleetIds,
): Partial<ExploredEntry>[] {
  return MEMBER_KEYS.flatMap(key =>
    finds
      .filter((find, index) => find.chef !== key && index % EXPLORED_INTERVAL === 0)
      .map(find => ({
        userId: userIds[key],
        findId: find.id,
        lastOpenedAt: getPastDate(find.daysAgo / 2),
      })),
  );
}

/**
 * Inserts the fleet North Star in one transaction and returns its members' ids, owner first.
 * `addressTag` goes before the `@` of each address, so that one database can hold several copies.
 */
export async function seedFleet(
  { dataSource, storage }: Dependencies,
  addressTag = '',
): Promise<string[]> {
  const finds = SEED_FINDS.map(find => ({ ...find, id: randomUUID() }));
  const mediaItems = await storePhotos(
    storage,
    finds.flatMap(find => find.photos.map((name, order) => ({ name, order, findId: find.id }))),
  );
  return dataSource.transaction(async manager => {
    const ids = await insertFleet(manager, addressTag);
    const findRows = finds.map((find, index) => createFindRow(find, index + 1, ids));
    const visitRows = finds.flatMap(find => createVisitRows(find, ids));
    await manager.insert(Find, findRows);
    await manager.insert(MediaItem, mediaItems);
    await manager.insert(Visit, visitRows);
    await manager.insert(ExploredEntry, createExploredRows(finds, ids));
    return MEMBER_KEYS.map(key => ids.userIds[key]);
  });
}
