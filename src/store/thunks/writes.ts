import { v4 as createUuid } from 'uuid';
import type { ThemePreference, Visit } from '../../services/apiTypes';
import { formatLocalTimestamp, getCalendarDate } from '../../utils/dates';
import { selectFind } from '../selectors/finds';
import { requireSession } from '../services';
import { draftRemoved } from '../slices/drafts';
import { selectFleetId } from '../slices/findCache';
import { writeQueued } from '../slices/outbox';
import { themeChanged } from '../slices/session';
import { diffContent } from '../sync/findChanges';
import type { FindChanges, FindContent, VisitChanges, Write } from '../sync/operations';
import type { AppThunk } from '../types';

/** Resolves once `write` is in storage, and rejects if storing it fails. */
function queueWrite(write: Write): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) => {
    const session = requireSession(services);
    dispatch(writeQueued(write));
    return session.flushStorage();
  };
}

export function updateFind(findId: string, changes: FindChanges): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) =>
    Object.keys(changes).length > 0
      ? dispatch(queueWrite({ type: 'updateFind', findId, changes }))
      : requireSession(services).flushStorage();
}

/**
 * Logs a new find, or saves the differences from `original`. Saving the same `findId` again
 * never creates a second find.
 */
export function saveFind(
  findId: string,
  content: FindContent,
  original: FindContent | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const fleetId = selectFleetId(getState());
    if (!fleetId) {
      throw new Error(`Find ${findId} cannot be saved without a fleet.`);
    }
    const base = original ?? selectFind(getState(), findId);
    await dispatch(
      base
        ? updateFind(findId, diffContent(base, content))
        : queueWrite({
            type: 'createFind',
            findId,
            fleetId,
            createdAt: new Date().toISOString(),
            content,
          }),
    );
  };
}

export function deleteFind(findId: string): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(draftRemoved(findId));
    return dispatch(queueWrite({ type: 'deleteFind', findId }));
  };
}

/** Resolves to the new visit's id, or to null when the user already has a visit today. */
export function confirmVisit(
  findId: string,
  outcome: Visit['outcome'],
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, services) => {
    const { userId } = requireSession(services);
    const visitedAt = formatLocalTimestamp(new Date());
    const visits = selectFind(getState(), findId)?.visits ?? [];
    if (
      visits.some(
        visit => visit.userId === userId && visit.visitDate === getCalendarDate(visitedAt),
      )
    ) {
      return null;
    }
    const visitId = createUuid();
    await dispatch(
      queueWrite({ type: 'createVisit', findId, visitId, visitedAt, changes: { outcome } }),
    );
    return visitId;
  };
}

export function updateVisit(
  findId: string,
  visitId: string,
  changes: VisitChanges,
): AppThunk<Promise<void>> {
  return queueWrite({ type: 'updateVisit', findId, visitId, changes });
}

export function deleteVisit(findId: string, visitId: string): AppThunk<Promise<void>> {
  return queueWrite({ type: 'deleteVisit', findId, visitId });
}

export function recordExplored(findId: string): AppThunk {
  return dispatch => {
    dispatch(
      writeQueued({ type: 'recordExplored', findId, lastOpenedAt: new Date().toISOString() }),
    );
  };
}

export function chooseTheme(theme: ThemePreference): AppThunk {
  return dispatch => {
    dispatch(themeChanged(theme));
    dispatch(writeQueued({ type: 'setTheme', theme }));
  };
}
