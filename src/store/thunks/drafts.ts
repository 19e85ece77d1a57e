import { v4 as createUuid } from 'uuid';
import {
  createEditDraft,
  createNewDraft,
  type Draft,
  type DraftLocation,
  type DraftPrefill,
} from '../drafts/draft';
import { selectFind } from '../selectors/finds';
import { draftRemoved, draftStored, selectChangedDraftsById, selectDraft } from '../slices/drafts';
import type { AppThunk } from '../types';

/** Returns the id of the new draft, which is also the id of the find that it will create. */
export function startNewDraft(prefill?: DraftPrefill): AppThunk<string> {
  return dispatch => {
    const draft = createNewDraft(createUuid(), prefill);
    dispatch(draftStored(draft));
    return draft.id;
  };
}

/** Resumes the find's unsaved edit if there is one. */
export function startEditDraft(findId: string): AppThunk {
  return (dispatch, getState) => {
    const find = selectFind(getState(), findId);
    if (find && !selectChangedDraftsById(getState())[findId]) {
      dispatch(draftStored(createEditDraft(findId, find)));
    }
  };
}

/** Does nothing when the draft is gone, so that a late result cannot bring it back. */
export function updateDraft(draftId: string, update: (draft: Draft) => Draft): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    const updatedDraft = draft && update(draft);
    if (updatedDraft && updatedDraft !== draft) {
      dispatch(draftStored({ ...updatedDraft, updatedAt: new Date().toISOString() }));
    }
  };
}

/** A null `placeLabel` is looked up by the editor, or by the server when the find arrives. */
export function setDraftLocation(draftId: string, location: DraftLocation): AppThunk {
  const { lat, lng, placeLabel, accuracyMeters } = location;
  return updateDraft(draftId, draft => ({
    ...draft,
    location: { lat, lng, placeLabel, accuracyMeters },
    localCurrency: null,
  }));
}

/** The local media cleaner then deletes the files that only this draft used. */
export function discardDraft(draftId: string): AppThunk {
  return dispatch => {
    dispatch(draftRemoved(draftId));
  };
}

export function discardUnchangedDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    if (!selectChangedDraftsById(getState())[draftId]) {
      dispatch(discardDraft(draftId));
    }
  };
}
