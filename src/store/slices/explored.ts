import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '../../services/apiTypes';
import { changePageReceived } from './findCache';
import { fleetLeft } from './fleet';
import { writeQueued } from './outbox';

interface ExploredState {
  lastOpenedAtByFindId: Record<string, string>;
  /** The server's marker for fetching only newer entries. */
  syncedAt: string | null;
}

const initialState: ExploredState = { lastOpenedAtByFindId: {}, syncedAt: null };

function storeLaterEntry(
  state: ExploredState,
  { findId, lastOpenedAt }: Schemas['ExploredEntry'],
): void {
  // UTC timestamps in ISO 8601 order as strings.
  if (lastOpenedAt > (state.lastOpenedAtByFindId[findId] ?? '')) {
    state.lastOpenedAtByFindId[findId] = lastOpenedAt;
  }
}

export const exploredSlice = createSlice({
  name: 'explored',
  initialState,
  reducers: {
    exploredEntriesReceived: (state, { payload }: PayloadAction<Schemas['ExploredEntryList']>) => {
      payload.entries.forEach(entry => storeLaterEntry(state, entry));
      state.syncedAt = payload.syncedAt;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(fleetLeft, () => initialState)
      .addCase(changePageReceived, (state, { payload }) =>
        payload.page.deletedFindIds.forEach(findId =>
          Reflect.deleteProperty(state.lastOpenedAtByFindId, findId),
        ),
      )
      .addCase(writeQueued, (state, { payload }) => {
        if (payload.type === 'recordExplored') {
          storeLaterEntry(state, payload);
        } else if (payload.type === 'deleteFind') {
          Reflect.deleteProperty(state.lastOpenedAtByFindId, payload.findId);
        }
      }),
  selectors: { selectLastOpenedAtByFindId: state => state.lastOpenedAtByFindId },
});

export const { exploredEntriesReceived } = exploredSlice.actions;
export const { selectLastOpenedAtByFindId } = exploredSlice.selectors;
