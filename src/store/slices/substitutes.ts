import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { Schemas, SubstituteResult } from '../../services/apiTypes';
import { substitutesApi } from '../api/substitutesApi';

interface SubstitutesState {
  /** Persisted, so that results stay readable offline. */
  byId: Record<string, SubstituteResult>;
  /** Absent until the server has reported it. */
  quota?: Schemas['SubstituteHistory']['quota'];
}

const initialState: SubstitutesState = { byId: {} };
const { getSubstituteHistory, suggestSubstitutes, setSubstituteFind } = substitutesApi.endpoints;

export const substitutesSlice = createSlice({
  name: 'substitutes',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(getSubstituteHistory.matchFulfilled, (_state, { payload }) => ({
        byId: Object.fromEntries(payload.results.map(result => [result.id, result])),
        quota: payload.quota,
      }))
      .addMatcher(suggestSubstitutes.matchFulfilled, (state, { payload }) => {
        state.byId[payload.id] = payload;
        if (state.quota) {
          state.quota.remainingCount = Math.max(state.quota.remainingCount - 1, 0);
        }
      })
      .addMatcher(suggestSubstitutes.matchRejected, (state, { payload }) => {
        if (payload?.code === 'daily_limit_reached' && payload.retryAt) {
          state.quota = { remainingCount: 0, resetsAt: payload.retryAt };
        }
      })
      .addMatcher(setSubstituteFind.matchFulfilled, (state, { payload }) => {
        state.byId[payload.id] = payload;
      }),
  selectors: {
    selectSubstituteQuota: state => state.quota,
    selectSavedFindId: (state, resultId: string) => state.byId[resultId]?.findId,
  },
});

export const { selectSubstituteQuota, selectSavedFindId } = substitutesSlice.selectors;

/** Newest first. */
export const selectSubstituteResults = createSelector([substitutesSlice.selectSlice], ({ byId }) =>
  Object.values(byId).sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  ),
);
