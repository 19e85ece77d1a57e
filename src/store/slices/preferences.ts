import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MapCamera } from '../../adapters/map';
import { fleetLeft } from './fleet';

/** The account's settings on this phone. */
export interface Preferences {
  isMediaHeld: boolean;
  hasAiConsent: boolean;
  mapCamera: MapCamera | null;
}

const initialState: Preferences = { isMediaHeld: false, hasAiConsent: false, mapCamera: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(fleetLeft, state => {
      state.mapCamera = null;
    }),
  selectors: {
    selectIsMediaHeld: state => state.isMediaHeld,
    selectHasAiConsent: state => state.hasAiConsent,
    selectMapCamera: state => state.mapCamera,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectIsMediaHeld, selectHasAiConsent, selectMapCamera } =
  preferencesSlice.selectors;
