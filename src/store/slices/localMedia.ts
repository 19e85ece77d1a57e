import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../services/apiFailure';
import { preferencesChanged } from './preferences';

/** The phone's copy of a media item, kept until the find is published with it. */
export interface LocalMedia {
  /** The media item's id. */
  id: string;
  findId: string;
  /** Relative to the documents directory. */
  path: string;
  byteSize: number;
  /** Set once the retries are spent or the server has refused the file. */
  failure: ApiFailure | null;
  /** True when the chef has asked to send it in spite of the media hold. */
  isReleased: boolean;
}

interface LocalMediaState {
  byId: Record<string, LocalMedia>;
}

const initialState: LocalMediaState = { byId: {} };

export const localMediaSlice = createSlice({
  name: 'localMedia',
  initialState,
  reducers: {
    localMediaAdded: (
      state,
      { payload }: PayloadAction<Omit<LocalMedia, 'failure' | 'isReleased'>>,
    ) => {
      state.byId[payload.id] = { ...payload, failure: null, isReleased: false };
    },
    localMediaRemoved: (state, { payload: mediaIds }: PayloadAction<string[]>) => {
      mediaIds.forEach(mediaId => Reflect.deleteProperty(state.byId, mediaId));
    },
    uploadFailed: (state, { payload }: PayloadAction<{ mediaId: string; failure: ApiFailure }>) => {
      const file = state.byId[payload.mediaId];
      if (file) {
        file.failure = payload.failure;
      }
    },
    /** Retries a failed upload, or sends a held one. */
    uploadRequested: (state, { payload: mediaId }: PayloadAction<string>) => {
      const file = state.byId[mediaId];
      if (file) {
        file.failure = null;
        file.isReleased = true;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(preferencesChanged, (state, { payload }) => {
      if (payload.isMediaHeld) {
        Object.values(state.byId).forEach(file => (file.isReleased = false));
      }
    }),
  selectors: { selectLocalMediaById: state => state.byId },
});

export const { localMediaAdded, localMediaRemoved, uploadFailed, uploadRequested } =
  localMediaSlice.actions;
export const { selectLocalMediaById } = localMediaSlice.selectors;
