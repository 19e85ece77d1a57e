import { createSelector } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../services/apiFailure';
import type { Find, Visit } from '../../services/apiTypes';
import { getCalendarDate } from '../../utils/dates';
import { selectCachedFindsById } from '../slices/findCache';
import { selectUserId } from '../slices/session';
import type { FindOperation, VisitOperation } from '../sync/operations';
import type { RootState } from '../types';
import { selectFindLookup, selectFindOperations } from './finds';
import { type PendingUpload, selectPendingUploads } from './syncStates';

/** What the phone still has to send for one find. */
export interface UnsentWork {
  findId: string;
  /** Undefined when the phone no longer has the find, because it was deleted. */
  find: Find | undefined;
  operations: FindOperation[];
  /** In the find's media order. */
  uploads: PendingUpload[];
  /** The reason for the first rejected operation or failed upload. */
  failure: ApiFailure | null;
}

export const selectUnsentWork = createSelector(
  [selectFindOperations, selectPendingUploads, selectFindLookup, selectCachedFindsById],
  (allOperations, allUploads, getFind, cachedFindsById): UnsentWork[] => {
    const findIds = new Set([
      ...allUploads.map(upload => upload.find.id),
      ...allOperations.map(operation => operation.findId),
    ]);
    return [...findIds].map(findId => {
      const operations = allOperations.filter(operation => operation.findId === findId);
      const uploads = allUploads
        .filter(upload => upload.find.id === findId)
        .sort((left, right) => left.item.order - right.item.order);
      const failures = [
        ...operations.map(operation => operation.rejection),
        ...uploads.map(upload => upload.file.failure),
      ];
      const find = getFind(findId) ?? cachedFindsById[findId];
      return { findId, find, operations, uploads, failure: failures.find(Boolean) ?? null };
    });
  },
);

/** The user's stored visit that can take the note of `operation`, if its own visit cannot exist. */
export function selectReplacementVisit(
  state: RootState,
  operation: VisitOperation,
): Visit | undefined {
  const ownVisits = (selectCachedFindsById(state)[operation.findId]?.visits ?? []).filter(
    visit => visit.userId === selectUserId(state),
  );
  if (ownVisits.some(visit => visit.id === operation.visitId)) {
    return undefined;
  }
  return operation.type === 'createVisit'
    ? ownVisits.find(visit => visit.visitDate === getCalendarDate(operation.visitedAt))
    : ownVisits[0];
}
