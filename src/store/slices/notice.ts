import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The latest message from background work, which the app shows as a toast. */
interface NoticeState {
  latest: { message: string } | null;
}

const initialState: NoticeState = { latest: null };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeRaised: (state, { payload: message }: PayloadAction<string>) => {
      state.latest = { message };
    },
  },
  selectors: { selectLatestNotice: state => state.latest },
});

export const { noticeRaised } = noticeSlice.actions;
export const { selectLatestNotice } = noticeSlice.selectors;
