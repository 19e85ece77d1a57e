import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { connectionSlice } from './slices/connection';
import { draftsSlice } from './slices/drafts';
import { exploredSlice } from './slices/explored';
import { findCacheSlice } from './slices/findCache';
import { fleetSlice } from './slices/fleet';
import { localMediaSlice } from './slices/localMedia';
import { noticeSlice } from './slices/notice';
import { outboxSlice } from './slices/outbox';
import { preferencesSlice } from './slices/preferences';
import { sessionEnded, sessionSlice } from './slices/session';
import { substitutesSlice } from './slices/substitutes';
import { transfersSlice } from './slices/transfers';

const combinedReducer = combineSlices(
  baseApi,
  connectionSlice,
  draftsSlice,
  exploredSlice,
  findCacheSlice,
  fleetSlice,
  localMediaSlice,
  noticeSlice,
  outboxSlice,
  preferencesSlice,
  sessionSlice,
  substitutesSlice,
  transfersSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const accountDataRestored = createAction<Partial<RootState>>('accountDataRestored');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && accountDataRestored.match(action)) {
    return { ...state, ...action.payload };
  }
  if (state && sessionEnded.match(action)) {
    const { api, connection, session } = state;
    return combinedReducer({ api, connection, session }, action);
  }
  return combinedReducer(state, action);
}
