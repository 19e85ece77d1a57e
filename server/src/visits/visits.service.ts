import type { DataSource, EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { insertUnlessConflicting } from '../database/sql.js';
import { clampToNow } from '../finds/client-time.js';
import { loadLiveFind } from '../finds/find-access.service.js';
import { getFind } from '../finds/find-reads.service.js';
import type { FindResponse } from '../finds/finds.schemas.js';
import { recordFindChanges, runFleetTransaction } from '../finds/revisions.service.js';
import { createSearchText } from '../logbook/search-text.js';
import { getVisitDate } from './visit-date.js';
import { Visit } from './visit.entity.js';
import type { CreateVisitRequest, UpdateVisitRequest } from './visits.schemas.js';

function createContent({
  note = null,
  outcome = 'found',
}: UpdateVisitRequest): Pick<Visit, 'note' | 'outcome' | 'searchText'> {
  return { note: note || null, outcome, searchText: createSearchText([note]) };
}

/** Throws unless the visit that blocked an insert is `visit` itself, sent earlier. */
async function assertReplay(manager: EntityManager, visit: Visit): Promise<void> {
  const storedVisit = await manager.findOneBy(Visit, { id: visit.id });
  if (!storedVisit) {
    throw new ApiError('already_confirmed_today', 'Already confirmed today');
  }
  if (storedVisit.findId !== visit.findId || storedVisit.userId !== visit.userId) {
    throw new ApiError('id_conflict', `Visit id ${visit.id} is already in use.`);
  }
}

export function createVisit(
  dataSource: DataSource,
  session: CurrentSession,
  findId: string,
  request: CreateVisitRequest,
): Promise<FindResponse> {
  const visit: Visit = {
    ...createContent(request),
    id: request.id,
    findId,
    userId: session.userId,
    visitedAt: clampToNow(request.visitedAt),
    visitDate: getVisitDate(request.visitedAt),
  };
  return runFleetTransaction(dataSource, session, async manager => {
    const find = await loadLiveFind(manager, session, findId);
    if (await insertUnlessConflicting(manager, Visit, visit)) {
      await recordFindChanges(manager, find.fleetId, [findId]);
    } else {
      await assertReplay(manager, visit);
    }
    return getFind(manager, session, findId);
  });
}

function changeOwnVisit(
  dataSource: DataSource,
  session: CurrentSession,
  visitId: string,
  change: (manager: EntityManager, visit: Visit) => Promise<unknown>,
): Promise<FindResponse> {
  return runFleetTransaction(dataSource, session, async manager => {
    const visit = await manager.findOneBy(Visit, { id: visitId });
    if (!visit) {
      throw new ApiError('not_found', `Visit ${visitId} was not found.`);
    }
    const find = await loadLiveFind(manager, session, visit.findId);
    if (visit.userId !== session.userId) {
      throw new ApiError('not_author', `Only the visitor can change visit ${visitId}.`);
    }
    await change(manager, visit);
    await recordFindChanges(manager, find.fleetId, [find.id]);
    return getFind(manager, session, find.id);
  });
}

export function updateVisit(
  dataSource: DataSource,
  session: CurrentSession,
  visitId: string,
  request: UpdateVisitRequest,
): Promise<FindResponse> {
  return changeOwnVisit(dataSource, session, visitId, (manager, visit) =>
    manager.update(Visit, visitId, createContent({ ...visit, ...request })),
  );
}

export function deleteVisit(
  dataSource: DataSource,
  session: CurrentSession,
  visitId: string,
): Promise<FindResponse> {
  return changeOwnVisit(dataSource, session, visitId, manager => manager.delete(Visit, visitId));
}
