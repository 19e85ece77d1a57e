import { useMemo } from 'react';
import { useAdapters, useAppConfig } from '../adapters/DeviceAdapters';
import type { MediaSource } from '../adapters/media';
import { createAuthorizationHeader } from '../services/http';
import { useAppSelector } from '../store/hooks';
import { getThumbnailPath } from '../store/persistence/storageKeys';
import { selectIsOffline } from '../store/slices/connection';
import { selectLocalMediaById } from '../store/slices/localMedia';
import { selectIsMediaHeld } from '../store/slices/preferences';
import { selectToken, selectUserId } from '../store/slices/session';
import { selectCachedThumbnailIds } from '../store/slices/transfers';
import type { RootState } from '../store/types';
import { getMediaUrl } from '../utils/media';

export type MediaVariant = Parameters<typeof getMediaUrl>[2];

function selectLocalPath(
  state: RootState,
  mediaId: string,
  variant: MediaVariant,
): string | undefined {
  const userId = selectUserId(state);
  return userId && variant === 'thumbnail' && selectCachedThumbnailIds(state)[mediaId]
    ? getThumbnailPath(userId, mediaId)
    : selectLocalMediaById(state)[mediaId]?.path;
}

/**
 * Returns the phone's own file if it has one, and otherwise the API address. Under the media hold
 * nothing downloads unless `isRequested` says that the chef has tapped the item.
 */
export function useMediaSource(
  mediaId: string,
  variant: MediaVariant,
  isRequested = false,
): MediaSource {
  const { files } = useAdapters();
  const { apiUrl } = useAppConfig();
  const token = useAppSelector(selectToken);
  const localPath = useAppSelector(state => selectLocalPath(state, mediaId, variant));
  const isCacheOnly = useAppSelector(
    state => selectIsOffline(state) || (selectIsMediaHeld(state) && !isRequested),
  );

  return useMemo(
    () =>
      localPath
        ? { uri: files.getUri(localPath) }
        : {
            uri: getMediaUrl(apiUrl, mediaId, variant),
            headers: createAuthorizationHeader(token ?? ''),
            isCacheOnly,
          },
    [apiUrl, files, isCacheOnly, localPath, mediaId, token, variant],
  );
}
