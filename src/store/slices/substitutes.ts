import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SubstituteResult } from '../../services/apiTypes';

/** Persisted, so that results stay readable offline. */
interface SubstitutesState {
  byId: Record<string, SubstituteResult>;
}

const initialState: SubstitutesState = { byId: {} };

export const substitutesSlice = createSlice({
  name: 'substitutes',
  initialState,
  reducers: {
    substituteHistoryReceived: (state, { payload }: PayloadAction<SubstituteResult[]>) => {
      state.byId = Object.fromEntries(payload.map(result => [result.id, result]));
    },
    substituteResultReceived: (state, { payload }: PayloadAction<SubstituteResult>) => {
      state.byId[payload.id] = payload;
    },
  },
});

export const { substituteHistoryReceived, substituteResultReceived } = substitutesSlice.actions;

/** Newest first. */
export const selectSubstituteResults = createSelector([substitutesSlice.selectSlice], ({ byId }) =>
  Object.values(byId).sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  ),
);
