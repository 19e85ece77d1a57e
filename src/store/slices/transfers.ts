import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface UploadProgress {
  mediaId: string;
  sentByteCount: number;
}

/** Not persisted: the server knows the upload offsets, and the disk knows the thumbnails. */
interface TransfersState {
  activeUpload: UploadProgress | null;
  cachedThumbnailIds: Record<string, true>;
}

const initialState: TransfersState = { activeUpload: null, cachedThumbnailIds: {} };

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    uploadProgressed: (state, { payload }: PayloadAction<UploadProgress | null>) => {
      state.activeUpload = payload;
    },
    thumbnailsCached: (state, { payload: mediaIds }: PayloadAction<string[]>) => {
      mediaIds.forEach(mediaId => (state.cachedThumbnailIds[mediaId] = true));
    },
    thumbnailsEvicted: (state, { payload: mediaIds }: PayloadAction<string[]>) => {
      mediaIds.forEach(mediaId => Reflect.deleteProperty(state.cachedThumbnailIds, mediaId));
    },
  },
  selectors: {
    selectActiveUpload: state => state.activeUpload,
    selectCachedThumbnailIds: state => state.cachedThumbnailIds,
  },
});

export const { uploadProgressed, thumbnailsCached, thumbnailsEvicted } = transfersSlice.actions;
export const { selectActiveUpload, selectCachedThumbnailIds } = transfersSlice.selectors;
