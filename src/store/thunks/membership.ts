import { v4 as createUuid } from 'uuid';
import type { Fleet, User } from '../../services/apiTypes';
import { createEditDraft, type Draft } from '../drafts/draft';
import { selectFind, selectFindOperations } from '../selectors/finds';
import { selectUnsentFindIds } from '../selectors/syncStates';
import { draftRemoved, draftStored, selectDrafts } from '../slices/drafts';
import { selectFleetId } from '../slices/findCache';
import { fleetLeft, fleetReceived, selectFleet, selectIsLeaveRequested } from '../slices/fleet';
import { localMediaAdded, localMediaRemoved, selectLocalMediaById } from '../slices/localMedia';
import { selectUser, userReceived } from '../slices/session';
import { isVisitOperation, mergeVisitChanges, type VisitChanges } from '../sync/operations';
import type { AppThunk, RootState } from '../types';

/** Returns a draft for each find with unsent content, preferring an edit that is in progress. */
function collectUnsentWork(state: RootState): Draft[] {
  const editDrafts = selectDrafts(state).filter(draft => draft.original);
  const unsentFindIds = selectUnsentFindIds(state);
  editDrafts.forEach(draft => unsentFindIds.delete(draft.id));
  const unsentFinds = [...unsentFindIds]
    .map(findId => selectFind(state, findId))
    .filter(find => find !== undefined);
  return [...editDrafts, ...unsentFinds.map(find => createEditDraft(find.id, find))];
}

/** Returns the unsent changes of each visit that the user has not taken back. */
function collectUnsentVisits(state: RootState): VisitChanges[] {
  const operations = selectFindOperations(state).filter(isVisitOperation);
  const visitIds = new Set(operations.map(operation => operation.visitId));
  operations
    .filter(operation => operation.type === 'deleteVisit')
    .forEach(operation => visitIds.delete(operation.visitId));
  return [...visitIds].map(visitId => mergeVisitChanges(operations, visitId));
}

/** Turns `draft` into the draft of a new find, with new ids because the server may know the old. */
export function detachDraft(draft: Draft): AppThunk<string> {
  return (dispatch, getState) => {
    const findId = createUuid();
    const filesById = selectLocalMediaById(getState());
    const media = draft.media.flatMap(({ id: previousId, kind, width, height, durationSec }) => {
      const file = filesById[previousId];
      if (!file) {
        return [];
      }
      const id = createUuid();
      dispatch(localMediaAdded({ id, findId, path: file.path, byteSize: file.byteSize }));
      return [{ id, kind, width, height, durationSec }];
    });
    dispatch(draftStored({ ...draft, id: findId, media, removedMedia: null, original: null }));
    dispatch(draftRemoved(draft.id));
    dispatch(localMediaRemoved(draft.media.map(item => item.id)));
    return findId;
  };
}

/** Clears the fleet's data from the phone and keeps unsent finds as drafts. */
export function exitFleet(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const user = selectUser(state);
    if (!user || !selectFleetId(state)) {
      return;
    }
    const drafts = collectUnsentWork(state);
    const visits = collectUnsentVisits(state);
    drafts.forEach(draft => dispatch(detachDraft(draft)));
    dispatch(
      fleetLeft({
        fleetName: selectFleet(state)?.name ?? null,
        wasVoluntary: selectIsLeaveRequested(state),
        draftCount: drafts.length,
        droppedVisitCount: visits.length,
        droppedVisitNotes: visits.flatMap(({ note }) => (note ? [note] : [])),
      }),
    );
    dispatch(userReceived({ ...user, fleetId: null }));
  };
}

/** Stores the server's view of the user, leaving the cached fleet if it is no longer theirs. */
export function applyUser(user: User): AppThunk {
  return (dispatch, getState) => {
    if (selectFleetId(getState()) !== user.fleetId) {
      dispatch(exitFleet());
    }
    dispatch(userReceived(user));
  };
}

/** Makes a created or joined fleet the current one and starts its first sync. */
export function enterFleet(fleet: Fleet): AppThunk {
  return (dispatch, getState, { session }) => {
    const user = selectUser(getState());
    if (user) {
      dispatch(applyUser({ ...user, fleetId: fleet.id }));
      dispatch(fleetReceived(fleet));
      void session?.refresh();
    }
  };
}
