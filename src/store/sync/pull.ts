import type { Find, Fleet, Schemas, User } from '../../services/apiTypes';
import { LONG_TIMEOUT_MS } from '../../services/http';
import { exploredEntriesReceived } from '../slices/explored';
import { changePageReceived, selectFleetId } from '../slices/findCache';
import { fleetReceived, selectChefNames } from '../slices/fleet';
import { selectUnsentTheme } from '../slices/outbox';
import { deletionUnconfirmedChanged, selectUser, themeChanged } from '../slices/session';
import { applyUser } from '../thunks/membership';
import { recoverDeletedFinds } from '../thunks/unsentWork';
import type { SyncContext } from './syncContext';

export async function pullUser({ http, dispatch, getState }: SyncContext): Promise<void> {
  const userBeforeRequest = selectUser(getState());
  const { data: user } = await http.get<User>('/me');
  // A rename or a fleet change during the request is newer than this response.
  if (selectUser(getState()) !== userBeforeRequest) {
    return;
  }
  dispatch(applyUser(user));
  dispatch(deletionUnconfirmedChanged(false));
  dispatch(themeChanged(selectUnsentTheme(getState()) ?? user.theme));
}

export async function pullFleet({ http, dispatch, getState }: SyncContext): Promise<void> {
  const stateBeforeRequest = getState().fleet;
  const fleetId = selectFleetId(getState());
  if (!fleetId) {
    return;
  }
  const { data: fleet } = await http.get<Fleet>(`/fleets/${fleetId}`);
  if (getState().fleet === stateBeforeRequest) {
    dispatch(fleetReceived(fleet));
  }
}

export async function pullExploredEntries({
  http,
  dispatch,
  getState,
}: SyncContext): Promise<void> {
  const fleetId = selectFleetId(getState());
  if (!fleetId) {
    return;
  }
  const { data } = await http.get<Schemas['ExploredEntryList']>('/explored-entries', {
    params: { updatedSince: getState().explored.syncedAt },
    timeout: LONG_TIMEOUT_MS,
  });
  if (selectFleetId(getState()) === fleetId) {
    dispatch(exploredEntriesReceived(data));
  }
}

function hasUnknownChef(finds: Find[], chefNames: Record<string, string>): boolean {
  return finds.some(
    find => !chefNames[find.authorId] || find.visits.some(visit => !chefNames[visit.userId]),
  );
}

/** Pulls one page of the change feed, and resolves to whether more pages follow. */
export async function pullChangePage(context: SyncContext, timeoutMs: number): Promise<boolean> {
  const { http, dispatch, getState } = context;
  const { cursor } = getState().findCache;
  if (!cursor) {
    return false;
  }
  const { fleetId, revision } = cursor;
  const { data: page } = await http.get<Schemas['ChangePage']>(`/fleets/${fleetId}/changes`, {
    params: { sinceRevision: revision },
    timeout: timeoutMs,
  });
  // Leaving and rejoining the fleet during the request restarts the feed.
  if (getState().findCache.cursor !== cursor) {
    return true;
  }
  dispatch(recoverDeletedFinds(page.deletedFindIds));
  dispatch(changePageReceived({ fleetId, page, receivedAt: new Date().toISOString() }));
  if (hasUnknownChef(page.finds, selectChefNames(getState()))) {
    await pullFleet(context);
  }
  return page.hasMore;
}
