import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Find } from '../../services/apiTypes';
import { selectCachedFindsById } from '../slices/findCache';
import { selectOperations } from '../slices/outbox';
import { selectUserId } from '../slices/session';
import { applyOperation } from '../sync/applyOperation';
import { isFindOperation } from '../sync/operations';
import type { RootState } from '../types';

/** Keeps its identity when only explored or theme operations change, so no list recomputes. */
export const selectFindOperations = createSelector(
  [selectOperations],
  operations => operations.filter(isFindOperation),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Each find that has pending operations, as it will be. Undefined marks a pending deletion. */
const selectPendingFindsById = createSelector(
  [selectCachedFindsById, selectFindOperations, selectUserId],
  (cachedFindsById, operations, userId) => {
    const pendingFindsById = new Map<string, Find | undefined>();
    for (const operation of operations) {
      const { findId } = operation;
      const find = pendingFindsById.has(findId)
        ? pendingFindsById.get(findId)
        : cachedFindsById[findId];
      pendingFindsById.set(findId, applyOperation(find, operation, userId ?? ''));
    }
    return pendingFindsById;
  },
);

const selectCachedFinds = createSelector([selectCachedFindsById], findsById =>
  Object.values(findsById),
);

/** Every find of the fleet with pending operations applied, in no particular order. */
export const selectFinds = createSelector(
  [selectCachedFinds, selectCachedFindsById, selectPendingFindsById],
  (cachedFinds, cachedFindsById, pendingFindsById): Find[] => {
    if (pendingFindsById.size === 0) {
      return cachedFinds;
    }
    const pendingFinds = [...pendingFindsById.values()].filter(find => find !== undefined);
    // Logging a new find skips the pass over a large cache.
    const unchangedFinds = [...pendingFindsById.keys()].some(findId => findId in cachedFindsById)
      ? cachedFinds.filter(find => !pendingFindsById.has(find.id))
      : cachedFinds;
    return unchangedFinds.concat(pendingFinds);
  },
);

/** A function from id to find, whose identity changes whenever any find does. */
export const selectFindLookup = createSelector(
  [selectCachedFindsById, selectPendingFindsById],
  (cachedFindsById, pendingFindsById) =>
    (findId: string): Find | undefined =>
      pendingFindsById.has(findId) ? pendingFindsById.get(findId) : cachedFindsById[findId],
);

export function selectFind(state: RootState, findId: string): Find | undefined {
  return selectFindLookup(state)(findId);
}
