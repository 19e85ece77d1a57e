import { createSelector } from '@reduxjs/toolkit';
import { selectChangedDraftsById } from '../slices/drafts';
import { selectOperations } from '../slices/outbox';
import type { RootState } from '../types';

/** A record whose values are stored one a key, at `<user prefix><name>/<scope>/<id>`. */
export interface Collection {
  name: string;
  isFleetScoped: boolean;
  select: (state: RootState) => Record<string, unknown>;
}

const selectOperationsBySequence = createSelector([selectOperations], operations =>
  Object.fromEntries(operations.map(operation => [operation.sequence, operation])),
);

const selectSettings = createSelector(
  [(state: RootState) => state.preferences, (state: RootState) => state.fleet],
  (preferences, fleet) => ({ preferences, fleet }),
);

const selectCursors = createSelector(
  [(state: RootState) => state.findCache.cursor, (state: RootState) => state.explored.syncedAt],
  (feed, explored) => (feed ? { feed, explored } : {}),
);

export const COLLECTIONS = [
  { name: 'outbox', isFleetScoped: false, select: selectOperationsBySequence },
  { name: 'drafts', isFleetScoped: false, select: selectChangedDraftsById },
  { name: 'media', isFleetScoped: false, select: state => state.localMedia.byId },
  { name: 'substitutes', isFleetScoped: false, select: state => state.substitutes.byId },
  { name: 'settings', isFleetScoped: false, select: selectSettings },
  { name: 'finds', isFleetScoped: true, select: state => state.findCache.byId },
  { name: 'explored', isFleetScoped: true, select: state => state.explored.lastOpenedAtByFindId },
  { name: 'cursors', isFleetScoped: true, select: selectCursors },
] as const satisfies Collection[];

export type CollectionName = (typeof COLLECTIONS)[number]['name'];

/** The scope of a collection that outlives the fleet. */
export const ACCOUNT_SCOPE = 'account';
