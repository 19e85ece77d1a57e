import type { Find, MediaItem, NewMediaItem, Visit } from '../../services/apiTypes';
import { getCalendarDate } from '../../utils/dates';
import { applyChanges } from './findChanges';
import type { FindOperation, OperationOf } from './operations';

function toMediaItems(media: (MediaItem | NewMediaItem)[]): MediaItem[] {
  return media.map((item, order) => ({ durationSec: null, uploadState: 'local', ...item, order }));
}

function createLocalFind(operation: OperationOf<'createFind'>, authorId: string): Find {
  return {
    ...operation.content,
    id: operation.findId,
    fleetId: operation.fleetId,
    authorId,
    status: 'pending_upload',
    createdAt: operation.createdAt,
    updatedAt: operation.createdAt,
    revision: 0,
    media: toMediaItems(operation.content.media),
    visits: [],
  };
}

function addVisit(find: Find, operation: OperationOf<'createVisit'>, userId: string): Find {
  const visit: Visit = {
    id: operation.visitId,
    findId: find.id,
    userId,
    visitedAt: new Date(operation.visitedAt).toISOString(),
    visitDate: getCalendarDate(operation.visitedAt),
    note: null,
    outcome: 'found',
    ...operation.changes,
  };
  if (find.visits.some(other => other.userId === userId && other.visitDate === visit.visitDate)) {
    return find;
  }
  const visits = [visit, ...find.visits].sort(
    (left, right) => Date.parse(right.visitedAt) - Date.parse(left.visitedAt),
  );
  return { ...find, visits };
}

/**
 * Returns `find` as it will be once the server has accepted `operation`, or undefined if it will
 * not exist. The result is the same when `find` already includes the operation's effect.
 */
export function applyOperation(
  find: Find | undefined,
  operation: FindOperation,
  userId: string,
): Find | undefined {
  if (!find) {
    return operation.type === 'createFind' ? createLocalFind(operation, userId) : undefined;
  }
  switch (operation.type) {
    case 'createFind':
      return find;
    case 'updateFind': {
      const updated = applyChanges(find, operation.changes);
      return { ...updated, media: toMediaItems(updated.media) };
    }
    case 'deleteFind':
      return operation.rejection ? find : undefined;
    case 'createVisit':
      return addVisit(find, operation, userId);
    case 'updateVisit':
      return {
        ...find,
        visits: find.visits.map(visit =>
          visit.id === operation.visitId ? { ...visit, ...operation.changes } : visit,
        ),
      };
    case 'deleteVisit':
      return operation.rejection
        ? find
        : { ...find, visits: find.visits.filter(visit => visit.id !== operation.visitId) };
  }
}
