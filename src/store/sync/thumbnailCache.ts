import { createSelector } from '@reduxjs/toolkit';
import {
  createResponseFailure,
  isTransientFailure,
  rejectAsUnreachable,
} from '../../services/apiFailure';
import { getCoverPhoto, getMediaUrl } from '../../utils/media';
import { getThumbnailDirectory, getThumbnailPath } from '../persistence/storageKeys';
import { selectIsOffline } from '../slices/connection';
import { selectCachedFindsById, selectHasSynced } from '../slices/findCache';
import { selectIsMediaHeld } from '../slices/preferences';
import { selectCachedThumbnailIds, thumbnailsCached, thumbnailsEvicted } from '../slices/transfers';
import type { RootState } from '../types';
import type { SyncContext } from './syncContext';
import { createWorker } from './worker';

/** Bounds the download and the disk space to some tens of megabytes. */
const MAX_THUMBNAIL_COUNT = 1000;
const FILE_EXTENSION = '.jpg';

/** The cover photos of the most recently changed finds. */
const selectCoverIds = createSelector([selectCachedFindsById], findsById =>
  Object.values(findsById)
    .sort((left, right) => right.revision - left.revision)
    .flatMap(find => {
      const cover = getCoverPhoto(find.media);
      return cover?.uploadState === 'uploaded' ? [cover.id] : [];
    })
    .slice(0, MAX_THUMBNAIL_COUNT),
);

function selectCanDownload(state: RootState): boolean {
  return selectHasSynced(state) && !selectIsOffline(state) && !selectIsMediaHeld(state);
}

/** Keeps cover thumbnails as files, since the system may clear its image cache at sea. */
export function startThumbnailCache(context: SyncContext): void {
  const { files, userId, dispatch, getState, signal } = context;
  const refusedIds = new Set<string>();
  let hasListedDirectory = false;

  const evictThumbnails = async (): Promise<void> => {
    const coverIds = new Set(selectCoverIds(getState()));
    const staleIds = Object.keys(selectCachedThumbnailIds(getState())).filter(
      id => !coverIds.has(id),
    );
    if (staleIds.length > 0) {
      dispatch(thumbnailsEvicted(staleIds));
      await Promise.all(staleIds.map(id => files.remove(getThumbnailPath(userId, id))));
    }
  };

  const downloadThumbnail = async (mediaId: string): Promise<void> => {
    const status = await files
      .download({
        url: getMediaUrl(context.apiUrl, mediaId, 'thumbnail'),
        headers: context.authorizationHeader,
        path: getThumbnailPath(userId, mediaId),
        signal,
      })
      .catch(rejectAsUnreachable);
    if (status === 200) {
      dispatch(thumbnailsCached([mediaId]));
      return;
    }
    const failure = createResponseFailure(status, null);
    if (isTransientFailure(failure)) {
      throw failure;
    }
    refusedIds.add(mediaId);
  };

  const triggerUpdate = createWorker(async () => {
    if (!hasListedDirectory) {
      const fileNames = await files.listDirectory(getThumbnailDirectory(userId));
      const thumbnailNames = fileNames.filter(name => name.endsWith(FILE_EXTENSION));
      dispatch(thumbnailsCached(thumbnailNames.map(name => name.slice(0, -FILE_EXTENSION.length))));
      hasListedDirectory = true;
    }
    await evictThumbnails();
    for (const mediaId of selectCoverIds(getState())) {
      const isMissing = !selectCachedThumbnailIds(getState())[mediaId] && !refusedIds.has(mediaId);
      if (isMissing && selectCanDownload(getState())) {
        await downloadThumbnail(mediaId);
      }
    }
    return null;
  }, signal);

  context.watch(selectCachedFindsById, triggerUpdate);
  context.watch(selectCanDownload, triggerUpdate);
  void triggerUpdate();
}
