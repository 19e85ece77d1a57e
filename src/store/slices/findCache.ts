import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Find, Schemas } from '../../services/apiTypes';
import { fleetLeft } from './fleet';
import { userReceived } from './session';

export interface FeedCursor {
  fleetId: string;
  revision: number;
  /** When the feed was last read to its end. Null until the first full pull. */
  lastSyncedAt: string | null;
}

interface FindCacheState {
  /** The server's rows, without pending operations. Screens read `selectFinds` instead. */
  byId: Record<string, Find>;
  cursor: FeedCursor | null;
}

const initialState: FindCacheState = { byId: {}, cursor: null };

function storeNewerFinds(state: FindCacheState, finds: Find[]): void {
  // Reading through the Immer draft would create a proxy for each row.
  const cachedFinds = original(state.byId) ?? state.byId;
  for (const find of finds) {
    if (find.revision > (cachedFinds[find.id]?.revision ?? 0)) {
      state.byId[find.id] = find;
    }
  }
}

export const findCacheSlice = createSlice({
  name: 'findCache',
  initialState,
  reducers: {
    changePageReceived: (
      state,
      {
        payload,
      }: PayloadAction<{ fleetId: string; page: Schemas['ChangePage']; receivedAt: string }>,
    ) => {
      const { fleetId, page, receivedAt } = payload;
      if (state.cursor?.fleetId !== fleetId) {
        return;
      }
      storeNewerFinds(state, page.finds);
      page.deletedFindIds.forEach(findId => Reflect.deleteProperty(state.byId, findId));
      state.cursor.revision = page.revision;
      if (!page.hasMore) {
        state.cursor.lastSyncedAt = receivedAt;
      }
    },
    /** Rows from outside the feed. One at or below the cursor may have been deleted since. */
    findsReceived: (state, { payload }: PayloadAction<Find[]>) => {
      const { cursor } = state;
      storeNewerFinds(
        state,
        payload.filter(find => find.fleetId === cursor?.fleetId && find.revision > cursor.revision),
      );
    },
    findRemoved: (state, { payload: findId }: PayloadAction<string>) => {
      Reflect.deleteProperty(state.byId, findId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(fleetLeft, () => initialState)
      .addCase(userReceived, (state, { payload: { fleetId } }) => {
        if (fleetId && !state.cursor) {
          state.cursor = { fleetId, revision: 0, lastSyncedAt: null };
        }
      }),
  selectors: {
    selectCachedFindsById: state => state.byId,
    selectFleetId: state => state.cursor?.fleetId ?? null,
    selectLastSyncedAt: state => state.cursor?.lastSyncedAt ?? null,
    selectHasSynced: state => Boolean(state.cursor?.lastSyncedAt),
  },
});

export const { changePageReceived, findsReceived, findRemoved } = findCacheSlice.actions;
export const { selectCachedFindsById, selectFleetId, selectLastSyncedAt, selectHasSynced } =
  findCacheSlice.selectors;
