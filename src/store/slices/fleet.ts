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
}

const initialState: FleetState = { details: null, departure: null };

export const fleetSlice = createSlice({
  name: 'fleet',
  initialState,
  reducers: {
    fleetReceived: (_state, { payload }: PayloadAction<Fleet>) => ({
      details: payload,
      departure: null,
    }),
    /** Other slices also drop the fleet's data on this action. */
    fleetLeft: (_state, { payload }: PayloadAction<Departure>) => ({
      details: null,
      departure: payload,
    }),
  },
  selectors: {
    selectFleet: state => state.details,
    selectDeparture: state => state.departure,
  },
});

export const { fleetReceived, fleetLeft } = fleetSlice.actions;
export const { selectFleet, selectDeparture } = fleetSlice.selectors;

/** Display names by user id, of current and former members. */
export const selectChefNames = createSelector([selectFleet], (fleet): Record<string, string> => {
  const chefs = fleet ? [...fleet.formerMembers, ...fleet.members] : [];
  return Object.fromEntries(chefs.map(chef => [chef.userId, chef.displayName]));
});
