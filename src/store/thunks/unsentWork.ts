import { createEditDraft } from '../drafts/draft';
import { selectFind, selectFindOperations } from '../selectors/finds';
import { type PendingUpload, selectUnsentFindIds } from '../selectors/syncStates';
import { selectReplacementVisit, type UnsentWork } from '../selectors/unsentWork';
import { draftRemoved, selectChangedDraftsById } from '../slices/drafts';
import { findRemoved } from '../slices/findCache';
import { uploadRequested } from '../slices/localMedia';
import { noticeRaised } from '../slices/notice';
import { operationDiscarded, operationRetried, writeQueued } from '../slices/outbox';
import {
  type FindOperation,
  isContentOperation,
  isModifiable,
  type VisitOperation,
} from '../sync/operations';
import type { AppThunk } from '../types';
import { detachDraft } from './membership';

export function retryFailedWork({ operations, uploads }: UnsentWork): AppThunk {
  return dispatch => {
    operations.forEach(({ sequence }) => dispatch(operationRetried(sequence)));
    uploads
      .filter(upload => upload.status === 'failed')
      .forEach(upload => dispatch(uploadRequested(upload.file.id)));
  };
}

export function releaseHeldUploads(uploads: PendingUpload[]): AppThunk {
  return dispatch =>
    uploads
      .filter(upload => upload.status === 'held')
      .forEach(upload => dispatch(uploadRequested(upload.file.id)));
}

/** Removes the item from its find. The server publishes a find that has no other outstanding. */
export function removeUpload({ find, item }: PendingUpload): AppThunk {
  return dispatch => {
    const changes = { removedMediaIds: [item.id] };
    dispatch(writeQueued({ type: 'updateFind', findId: find.id, changes }));
  };
}

/** A new record is deleted instead, because an earlier attempt may have stored it. */
export function discardOperation(operation: FindOperation): AppThunk {
  return (dispatch, getState) => {
    const { findId, sequence } = operation;
    const current = selectFindOperations(getState()).find(other => other.sequence === sequence);
    if (operation.type === 'createFind') {
      dispatch(draftRemoved(findId));
      dispatch(writeQueued({ type: 'deleteFind', findId }));
    } else if (operation.type === 'createVisit') {
      dispatch(writeQueued({ type: 'deleteVisit', findId, visitId: operation.visitId }));
    } else if (current && isModifiable(current)) {
      dispatch(operationDiscarded(current));
    } else {
      dispatch(noticeRaised('That change is already on its way.'));
    }
  };
}

/** Sends `note` in place of a rejected one, on the visit that the server has for that day. */
export function resendVisitNote(operation: VisitOperation, note: string): AppThunk {
  return (dispatch, getState) => {
    const replacement = selectReplacementVisit(getState(), operation);
    if (replacement) {
      dispatch(operationDiscarded(operation));
    }
    const visitId = replacement?.id ?? operation.visitId;
    const changes = { note: note || null };
    dispatch(writeQueued({ type: 'updateVisit', findId: operation.findId, visitId, changes }));
  };
}

/** Replaces a find that the server no longer has by a draft with its unsent content. */
export function recoverAsDraft(findId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const find = selectFind(state, findId);
    // An edit in progress already holds the content, and the editor saves it as a new find.
    if (find && !selectChangedDraftsById(state)[findId]) {
      dispatch(detachDraft(createEditDraft(findId, find)));
      dispatch(noticeRaised(`“${find.ingredient}” was deleted. Your changes are now a draft.`));
    }
    selectFindOperations(state)
      .filter(operation => operation.findId === findId && isContentOperation(operation))
      .forEach(operation => dispatch(operationDiscarded(operation)));
    dispatch(findRemoved(findId));
  };
}

/** Keeps the unsent content of finds that were deleted on another phone. */
export function recoverDeletedFinds(deletedFindIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const unsentFindIds = selectUnsentFindIds(getState());
    deletedFindIds
      .filter(findId => unsentFindIds.has(findId))
      .forEach(findId => dispatch(recoverAsDraft(findId)));
  };
}
