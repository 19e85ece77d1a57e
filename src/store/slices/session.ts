import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference, User } from '../../services/apiTypes';

export interface Account {
  token: string;
  user: User;
  /** True while a request to delete the account has an unknown outcome. */
  isDeletionUnconfirmed?: boolean;
}

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  /** False until the stored session has been read at start. */
  isRestored: boolean;
  account: Account | null;
  /** Outlives the account, so that Sign-in keeps the last theme. */
  theme: ThemePreference;
  /** Why there is no account. `expired` means that the server refused the token. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  isRestored: false,
  account: null,
  theme: 'system',
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload }: PayloadAction<Account>) => {
      state.isRestored = true;
      state.account = payload;
      state.endReason = null;
    },
    /** The root reducer also resets every slice that holds the account's data. */
    sessionEnded: (state, { payload }: PayloadAction<SessionEndReason>) => {
      state.isRestored = true;
      state.account = null;
      state.endReason = payload;
    },
    userReceived: (state, { payload }: PayloadAction<User>) => {
      if (state.account?.user.id === payload.id) {
        state.account.user = payload;
      }
    },
    deletionUnconfirmedChanged: (state, { payload }: PayloadAction<boolean>) => {
      if (state.account) {
        state.account.isDeletionUnconfirmed = payload;
      }
    },
    themeChanged: (state, { payload }: PayloadAction<ThemePreference>) => {
      state.theme = payload;
    },
  },
  selectors: {
    selectIsRestored: state => state.isRestored,
    selectToken: state => state.account?.token ?? null,
    selectUser: state => state.account?.user ?? null,
    selectUserId: state => state.account?.user.id ?? null,
    selectIsDeletionUnconfirmed: state => state.account?.isDeletionUnconfirmed ?? false,
    selectThemePreference: state => state.theme,
    selectSessionEndReason: state => state.endReason,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userReceived,
  deletionUnconfirmedChanged,
  themeChanged,
} = sessionSlice.actions;
export const {
  selectIsRestored,
  selectToken,
  selectUser,
  selectUserId,
  selectIsDeletionUnconfirmed,
  selectThemePreference,
  selectSessionEndReason,
} = sessionSlice.selectors;
