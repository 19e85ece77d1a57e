import type { DataSource, EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { insertUnlessConflicting } from '../database/sql.js';
import { createSearchText } from '../logbook/search-text.js';
import { changeMediaList } from '../media/media-list.service.js';
import { findNearestPlace } from '../places/reverse-lookup.service.js';
import { clampToNow } from './client-time.js';
import { assertAuthor, loadFindUnlessDeleted, loadLiveFind } from './find-access.service.js';
import { getFind } from './find-reads.service.js';
import { FindTombstone } from './find-tombstone.entity.js';
import { Find } from './find.entity.js';
import type {
  CreateFindRequest,
  FindFields,
  FindResponse,
  UpdateFindRequest,
} from './finds.schemas.js';
import { assertValidPrice } from './price.js';
import { recordFindChanges, runFleetTransaction } from './revisions.service.js';

/** Real revisions start at 1. `recordFindChanges` replaces this one before the commit. */
const UNASSIGNED_REVISION = 0;

type FindContent = Pick<Find, keyof FindFields | 'searchText' | 'updatedAt'>;

/** Validates the price, stores empty text as null, and derives the label and the search text. */
async function createContent(manager: EntityManager, fields: FindFields): Promise<FindContent> {
  const price = {
    priceAmount: fields.priceAmount ?? null,
    priceCurrency: fields.priceCurrency ?? null,
    priceUnit: fields.priceUnit ?? null,
  };
  assertValidPrice(price);
  const searchableFields = {
    ingredient: fields.ingredient,
    supplierName: fields.supplierName || null,
    notesQuality: fields.notesQuality || null,
    notesPrice: fields.notesPrice || null,
    notesAvailability: fields.notesAvailability || null,
    notesSourcing: fields.notesSourcing || null,
  };
  const position = { lat: fields.lat, lng: fields.lng };
  return {
    ...price,
    ...searchableFields,
    ...position,
    category: fields.category,
    placeLabel: fields.placeLabel || (await findNearestPlace(manager, position))?.label || null,
    aiAssisted: fields.aiAssisted ?? false,
    searchText: createSearchText(Object.values(searchableFields)),
    updatedAt: new Date(),
  };
}

/** Returns false if the id belongs to a stored or purged find. */
async function insertFind(
  manager: EntityManager,
  authorId: string,
  request: CreateFindRequest,
): Promise<boolean> {
  if (await manager.existsBy(FindTombstone, { id: request.id })) {
    return false;
  }
  return insertUnlessConflicting(manager, Find, {
    ...(await createContent(manager, request)),
    id: request.id,
    fleetId: request.fleetId,
    authorId,
    status: 'pending_upload',
    revision: UNASSIGNED_REVISION,
    createdAt: request.createdAt ? clampToNow(request.createdAt) : new Date(),
  });
}

/** Throws unless the existing `findId` is a live find that this user created in this fleet. */
async function assertReplay(
  manager: EntityManager,
  session: CurrentSession,
  findId: string,
): Promise<void> {
  const find = await manager.findOneBy(Find, { id: findId });
  const record = find ?? (await manager.findOneBy(FindTombstone, { id: findId }));
  if (record?.fleetId !== session.fleetId || (find && find.authorId !== session.userId)) {
    throw new ApiError('id_conflict', `Find id ${findId} is already in use.`);
  }
  await loadLiveFind(manager, session, findId);
}

export function createFind(
  dataSource: DataSource,
  session: CurrentSession,
  request: CreateFindRequest,
): Promise<FindResponse> {
  return runFleetTransaction(dataSource, session, async manager => {
    if (await insertFind(manager, session.userId, request)) {
      await changeMediaList(manager, request.id, { addedMedia: request.media });
      await recordFindChanges(manager, request.fleetId, [request.id]);
    } else {
      await assertReplay(manager, session, request.id);
    }
    return getFind(manager, session, request.id);
  });
}

export function updateFind(
  dataSource: DataSource,
  session: CurrentSession,
  findId: string,
  request: UpdateFindRequest,
): Promise<FindResponse> {
  return runFleetTransaction(dataSource, session, async manager => {
    const find = await loadLiveFind(manager, session, findId);
    assertAuthor(session, find);
    const { lat = find.lat, lng = find.lng } = request;
    const hasMoved = lat !== find.lat || lng !== find.lng;
    const fields = { ...find, placeLabel: hasMoved ? null : find.placeLabel, ...request };
    await manager.update(Find, findId, await createContent(manager, fields));
    await changeMediaList(manager, findId, request);
    await recordFindChanges(manager, find.fleetId, [findId]);
    return getFind(manager, session, findId);
  });
}

export function deleteFind(
  dataSource: DataSource,
  session: CurrentSession,
  findId: string,
): Promise<void> {
  return runFleetTransaction(dataSource, session, async manager => {
    const find = await loadFindUnlessDeleted(manager, session, findId);
    if (!find) {
      return;
    }
    assertAuthor(session, find);
    await manager.update(Find, findId, { status: 'deleted', deletedAt: new Date() });
    await recordFindChanges(manager, find.fleetId, [findId]);
  });
}
