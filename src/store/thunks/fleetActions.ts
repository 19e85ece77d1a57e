import { isInternalError, isOutage, toApiFailure } from '../../services/apiFailure';
import type { Fleet, Schemas } from '../../services/apiTypes';
import { fleetApi } from '../api/fleetApi';
import { requireSession } from '../services';
import { fleetReceived, leaveRequestChanged, selectFleet } from '../slices/fleet';
import { selectUser } from '../slices/session';
import type { AppThunk, RootState } from '../types';
import { enterFleet, exitFleet } from './membership';

const { endpoints } = fleetApi;
const UNTRACKED = { track: false };
/** RTK Query keeps the created fleet under this key until the owner has seen its invite code. */
const NEW_FLEET = { fixedCacheKey: 'newFleet' };
const selectCreation = endpoints.createFleet.select({ ...NEW_FLEET, requestId: undefined });

export function selectIsFleetNew(state: RootState): boolean {
  const newFleet = selectCreation(state).data;
  return newFleet !== undefined && newFleet.id === selectUser(state)?.fleetId;
}

export function acknowledgeNewFleet(): AppThunk {
  return dispatch => {
    dispatch(fleetApi.internalActions.removeMutationResult({ ...NEW_FLEET, requestId: undefined }));
  };
}

/** Pulls the account after any failure, which can mean that the phone's copy of it is stale. */
function awaitFleetRequest<Result>(request: {
  unwrap: () => Promise<Result>;
}): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, { session }) => {
    try {
      return await request.unwrap();
    } catch (error) {
      void session?.refresh();
      throw error;
    }
  };
}

export function createFleet(name: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(endpoints.createFleet.initiate({ name }, NEW_FLEET));
    dispatch(enterFleet(await dispatch(awaitFleetRequest(request))));
  };
}

export function joinFleet(inviteCode: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(endpoints.joinFleet.initiate({ inviteCode }, UNTRACKED));
    dispatch(enterFleet(await dispatch(awaitFleetRequest(request))));
  };
}

export function updateFleet(
  fleetId: string,
  changes: Schemas['UpdateFleetRequest'],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(endpoints.updateFleet.initiate({ fleetId, ...changes }, UNTRACKED));
    dispatch(fleetReceived(await dispatch(awaitFleetRequest(request))));
  };
}

export function replaceInviteCode(fleetId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(endpoints.replaceInviteCode.initiate(fleetId, UNTRACKED));
    dispatch(fleetReceived(await dispatch(awaitFleetRequest(request))));
  };
}

/** The invite code is unknown until the next pull, because the server replaces it. */
function omitMember(fleet: Fleet, userId: string): Fleet {
  const removedMembers = fleet.members.filter(member => member.userId === userId);
  return {
    ...fleet,
    inviteCode: null,
    members: fleet.members.filter(member => member.userId !== userId),
    formerMembers: [...fleet.formerMembers, ...removedMembers],
  };
}

export function removeMember(fleetId: string, userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const request = dispatch(endpoints.removeMember.initiate({ fleetId, userId }, UNTRACKED));
    await dispatch(awaitFleetRequest(request));
    const fleet = selectFleet(getState());
    if (fleet) {
      dispatch(fleetReceived(omitMember(fleet, userId)));
    }
    void session?.refresh();
  };
}

/** Records the intent first, because a sync can learn of the departure before `request` ends. */
function awaitDeparture(request: { unwrap: () => Promise<unknown> }): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(leaveRequestChanged(true));
    try {
      await dispatch(awaitFleetRequest(request));
    } catch (error) {
      const failure = toApiFailure(error);
      // A repeat after a lost response gets fleet_not_found, and has nothing left to do.
      if (failure.code !== 'fleet_not_found') {
        const isOutcomeUnknown = isOutage(failure) || isInternalError(failure);
        dispatch(leaveRequestChanged(isOutcomeUnknown));
        throw error;
      }
    }
    // A pull of the fleet during the request clears the intent.
    dispatch(leaveRequestChanged(true));
    dispatch(exitFleet());
  };
}

export function leaveFleet(fleetId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) => {
    const { userId } = requireSession(services);
    const request = dispatch(endpoints.removeMember.initiate({ fleetId, userId }, UNTRACKED));
    return dispatch(awaitDeparture(request));
  };
}

export function deleteFleet(fleetId: string): AppThunk<Promise<void>> {
  return dispatch => {
    const request = dispatch(endpoints.deleteFleet.initiate(fleetId, UNTRACKED));
    return dispatch(awaitDeparture(request));
  };
}
