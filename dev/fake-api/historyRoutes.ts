import type { Find, Schemas, User, Visit } from '../../src/services/apiTypes';
import { getCalendarDate } from '../../src/utils/dates';
import { listReadableFinds, presentFind, requireLiveFind } from './access';
import { type Database, recordFindChange } from './database';
import { ApiError, defineRoute, requireRecord, type Route } from './route';

function requireOwnVisit(
  database: Database,
  user: User,
  visitId: string,
): { find: Find; visit: Visit } {
  const visit = requireRecord(
    database.finds.flatMap(find => find.visits).find(({ id }) => id === visitId),
  );
  const find = requireLiveFind(database, user, visit.findId);
  if (visit.userId !== user.id) {
    throw new ApiError(403, 'not_author');
  }
  return { find, visit };
}

function listExploredEntries(database: Database, user: User): Schemas['ExploredEntry'][] {
  return database.exploredEntries
    .filter(entry => entry.userId === user.id)
    .map(({ findId, lastOpenedAt }) => ({ findId, lastOpenedAt }));
}

function listLogbookEntries(
  database: Database,
  user: User,
  find: Find,
  entryType: string | undefined,
): Schemas['LogbookEntry'][] {
  switch (entryType) {
    case 'finds':
      return find.authorId === user.id ? [{ find, occurredAt: find.createdAt, visit: null }] : [];
    case 'visits':
      return find.visits
        .filter(visit => visit.userId === user.id)
        .map(visit => ({ find, occurredAt: visit.visitedAt, visit }));
    default:
      return listExploredEntries(database, user)
        .filter(entry => entry.findId === find.id)
        .map(entry => ({ find, occurredAt: entry.lastOpenedAt, visit: null }));
  }
}

export const historyRoutes: Route[] = [
  defineRoute('post', '/finds/{findId}/visits', ({ database, user, params, body, response }) => {
    const find = requireLiveFind(database, user, params.findId);
    const visitDate = getCalendarDate(body.visitedAt);
    const sameDayVisit = find.visits.find(
      visit => visit.userId === user.id && visit.visitDate === visitDate,
    );
    if (sameDayVisit && sameDayVisit.id !== body.id) {
      throw new ApiError(409, 'already_confirmed_today');
    }
    if (!sameDayVisit) {
      const visitedAt = new Date(body.visitedAt).toISOString();
      const visit = { ...body, findId: find.id, userId: user.id, visitedAt, visitDate };
      find.visits.push({ note: null, outcome: 'found', ...visit });
      find.visits.sort((left, right) => right.visitedAt.localeCompare(left.visitedAt));
      recordFindChange(database, find);
    }
    response.status(201);
    return presentFind(user, find);
  }),
  defineRoute('patch', '/visits/{visitId}', ({ database, user, params, body }) => {
    const { find, visit } = requireOwnVisit(database, user, params.visitId);
    Object.assign(visit, body);
    return presentFind(user, recordFindChange(database, find));
  }),
  defineRoute('delete', '/visits/{visitId}', ({ database, user, params }) => {
    const { find, visit } = requireOwnVisit(database, user, params.visitId);
    find.visits = find.visits.filter(other => other !== visit);
    return presentFind(user, recordFindChange(database, find));
  }),
  defineRoute('put', '/finds/{findId}/explored', ({ database, user, params, body }) => {
    const findId = requireLiveFind(database, user, params.findId).id;
    const entry = database.exploredEntries.find(
      other => other.userId === user.id && other.findId === findId,
    );
    if (!entry) {
      database.exploredEntries.push({ userId: user.id, findId, ...body });
    } else if (body.lastOpenedAt > entry.lastOpenedAt) {
      entry.lastOpenedAt = body.lastOpenedAt;
    }
  }),
  defineRoute('get', '/explored-entries', ({ database, user }) => {
    const findIds = new Set(listReadableFinds(database, user).map(find => find.id));
    return {
      entries: listExploredEntries(database, user).filter(entry => findIds.has(entry.findId)),
      syncedAt: new Date().toISOString(),
    };
  }),
  defineRoute('get', '/logbook', ({ database, user, query }) => ({
    entries: listReadableFinds(database, user)
      .filter(find => !query.category || find.category === query.category)
      .filter(find =>
        [
          find.ingredient,
          find.supplierName,
          find.notesQuality,
          find.notesPrice,
          find.notesAvailability,
          find.notesSourcing,
        ].some(text => text?.toLowerCase().includes(query.search?.toLowerCase() ?? '')),
      )
      .flatMap(find => listLogbookEntries(database, user, find, query.entryType)),
    nextCursor: null,
  })),
];
