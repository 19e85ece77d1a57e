import type { Find, MediaItem, Schemas, User } from '../../src/services/apiTypes';
import {
  isDeleted,
  listReadableFinds,
  requireFleet,
  requireLiveFind,
  requireOwnFind,
} from './access';
import { deleteFindRecord, recordFindChange } from './database';
import { defineRoute, requireRecord, type Route } from './route';

const PAGE_SIZE = 500;

function changeMediaList(
  storedItems: MediaItem[],
  { addedMedia = [], removedMediaIds = [], mediaOrder = [] }: Schemas['UpdateFindRequest'],
): MediaItem[] {
  const items = [...storedItems, ...addedMedia].filter(({ id }) => !removedMediaIds.includes(id));
  return [...new Set([...mediaOrder, ...items.map(item => item.id)])]
    .flatMap(id => items.find(item => item.id === id) ?? [])
    .map((item, order) => ({ durationSec: null, uploadState: 'local', ...item, order }));
}

function toFindRecord(author: User, request: Schemas['CreateFindRequest']): Find {
  const now = new Date().toISOString();
  return {
    supplierName: null,
    notesQuality: null,
    notesPrice: null,
    notesAvailability: null,
    notesSourcing: null,
    priceAmount: null,
    priceCurrency: null,
    priceUnit: null,
    placeLabel: null,
    aiAssisted: false,
    createdAt: now,
    ...request,
    authorId: author.id,
    status: 'pending_upload',
    updatedAt: now,
    revision: 0,
    media: changeMediaList([], { addedMedia: request.media }),
    visits: [],
  };
}

export const findRoutes: Route[] = [
  defineRoute('get', '/fleets/{fleetId}/changes', ({ database, user, params, query }) => {
    const fleet = requireFleet(database, user, params.fleetId);
    const sinceRevision = Number(query.sinceRevision ?? 0);
    const changes = [...listReadableFinds(database, user), ...database.tombstones]
      .filter(change => change.fleetId === fleet.id && change.revision > sinceRevision)
      .sort((left, right) => left.revision - right.revision);
    const page = changes.slice(0, PAGE_SIZE);
    return {
      finds: page.filter((change): change is Find => 'status' in change),
      deletedFindIds: page.filter(change => !('status' in change)).map(change => change.id),
      revision: page.at(-1)?.revision ?? sinceRevision,
      hasMore: changes.length > PAGE_SIZE,
    };
  }),
  defineRoute('get', '/fleets/{fleetId}/finds', ({ database, user, params, query }) => {
    requireFleet(database, user, params.fleetId);
    const [west, east] = [Number(query.west), Number(query.east)];
    const finds = listReadableFinds(database, user)
      .filter(({ lat }) => lat >= Number(query.south) && lat <= Number(query.north))
      .filter(({ lng }) => (west > east ? lng >= west || lng <= east : lng >= west && lng <= east));
    return { finds: finds.slice(0, PAGE_SIZE), hasMore: finds.length > PAGE_SIZE };
  }),
  defineRoute('post', '/finds', ({ database, user, body, response }) => {
    requireFleet(database, user, body.fleetId);
    if (!isDeleted(database, body.id) && !database.finds.some(({ id }) => id === body.id)) {
      database.finds.push(recordFindChange(database, toFindRecord(user, body)));
    }
    response.status(201);
    return requireLiveFind(database, user, body.id);
  }),
  defineRoute('get', '/finds/{findId}', ({ database, user, params }) =>
    requireRecord(listReadableFinds(database, user).find(({ id }) => id === params.findId)),
  ),
  defineRoute('patch', '/finds/{findId}', ({ database, user, params, body }) => {
    const find = requireOwnFind(database, user, params.findId);
    const fields = Object.fromEntries(Object.entries(body).filter(([name]) => name in find));
    Object.assign(find, fields, {
      media: changeMediaList(find.media, body),
      updatedAt: new Date().toISOString(),
    });
    return recordFindChange(database, find);
  }),
  defineRoute('delete', '/finds/{findId}', ({ database, user, params }) => {
    if (!isDeleted(database, params.findId)) {
      deleteFindRecord(database, requireOwnFind(database, user, params.findId));
    }
  }),
];
