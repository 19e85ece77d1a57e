import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fleet } from '../../services/apiTypes';

export interface Departure {
  fleetName: string | null;
  /** False when the owner removed the user or deleted the fleet. */
  wasVoluntary: boolean;
  draftCount: number;
}

export interface FleetState {
  details: Fleet | null;
  /** Why the user has no fleet, until they enter one. */
  departure: Departure | null;
  /** True from a request to leave or delete the fleet until the server refuses it. */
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

/** Display names by user id, of current and former members. */
export const selectChefNames = createSelector([selectFleet], (fleet): Record<string, string> => {
  const chefs = fleet ? [...fleet.formerMembers, ...fleet.members] : [];
  return Object.fromEntries(chefs.map(chef => [chef.userId, chef.displayName]));
});
