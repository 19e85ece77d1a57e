import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

interface ConnectionState {
  hasNetwork: boolean;
  /** False while sync gets no answer, which a captive portal or a dead satellite link causes. */
  isApiReachable: boolean;
}

const initialState: ConnectionState = { hasNetwork: true, isApiReachable: true };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.hasNetwork = payload;
    },
    reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isApiReachable = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.isApiReachable = true;
    }),
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsOffline: state => !state.hasNetwork || !state.isApiReachable,
  },
});

export const { networkChanged, reachabilityChanged } = connectionSlice.actions;
export const { selectHasNetwork, selectIsOffline } = connectionSlice.selectors;
