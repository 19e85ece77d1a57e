import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Draft, hasDraftChanges } from '../drafts/draft';

interface DraftsState {
  byId: Record<string, Draft>;
}

const initialState: DraftsState = { byId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStored: (state, { payload }: PayloadAction<Draft>) => {
      state.byId[payload.id] = payload;
    },
    draftRemoved: (state, { payload: draftId }: PayloadAction<string>) => {
      Reflect.deleteProperty(state.byId, draftId);
    },
  },
  selectors: {
    selectDraftsById: state => state.byId,
    selectDraft: (state, draftId: string) => state.byId[draftId],
  },
});

export const { draftStored, draftRemoved } = draftsSlice.actions;
export const { selectDraftsById, selectDraft } = draftsSlice.selectors;

/** Leaves out each draft that an editor has opened but the chef has not changed. */
export const selectChangedDraftsById = createSelector([selectDraftsById], draftsById =>
  Object.fromEntries(Object.entries(draftsById).filter(([, draft]) => hasDraftChanges(draft))),
);

/** The drafts to list, newest first. */
export const selectDrafts = createSelector([selectChangedDraftsById], draftsById =>
  Object.values(draftsById).sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  ),
);
