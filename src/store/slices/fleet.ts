import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fleet } from '../../services/apiTypes';
import { selectUser } from './session';

export interface Departure {
  fleetName: string | null;
  /** False when the owner removed the user or deleted the fleet. */
  wasVoluntary: boolean;
  draftCount: number;
  /** Visits that were new or edited and not sent, and can no longer be. */
  droppedVisitCount: number;
  /** Their notes, which the user can still read and copy. */
  droppedVisitNotes: string[];
}

export interface FleetState {
  details: Fleet | null;
  /** Why the user has no fleet, until they enter one. */
  departure: Departure | null;
  /** True from a request to leave or delete the fleet until the server shows it had no effect. */
  isLeaveRequested: boolean;
}

const initialState: FleetState = { details: null, departure: null, isLeaveRequested: false };

export const fleetSlice = createSlice({
  name: 'fleet',
  initialState,
  reducers: {
    fleetReceived: (state, { payload }: PayloadAction<Fleet>) => {
      state.details = payload;
      state.departure = null;
      state.isLeaveRequested = false;
    },
    leaveRequestChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isLeaveRequested = payload;
    },
    /** Other slices also drop the fleet's data on this action. */
    fleetLeft: (_state, { payload }: PayloadAction<Departure>) => ({
      ...initialState,
      departure: payload,
    }),
  },
  selectors: {
    selectFleet: state => state.details,
    selectDeparture: state => state.departure,
    selectIsLeaveRequested: state => state.isLeaveRequested,
  },
});

export const { fleetReceived, leaveRequestChanged, fleetLeft } = fleetSlice.actions;
export const { selectFleet, selectDeparture, selectIsLeaveRequested } = fleetSlice.selectors;

/** Display names by user id. It has the user's own even before the fleet has been pulled. */
export const selectChefNames = createSelector(
  [selectFleet, selectUser],
  (fleet, user): Record<string, string> => {
    const chefs = fleet ? [...fleet.formerMembers, ...fleet.members] : [];
    const names = Object.fromEntries(chefs.map(chef => [chef.userId, chef.displayName]));
    return user ? { ...names, [user.id]: user.displayName } : names;
  },
);
