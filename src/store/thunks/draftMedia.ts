import { v4 as createUuid } from 'uuid';
import type { PickedFile, PickResult } from '../../adapters/media';
import type { NewMediaItem } from '../../services/apiTypes';
import { limits } from '../../services/limits.generated';
import { getMediaPath } from '../persistence/storageKeys';
import { requireSession } from '../services';
import { selectDraft } from '../slices/drafts';
import { localMediaAdded } from '../slices/localMedia';
import type { AppThunk, RootState } from '../types';
import { updateDraft } from './drafts';

export const MAX_MEDIA_COUNT = limits.CreateFindRequest.media.maxItems;
export const MAX_VIDEO_DURATION_SEC = 30;
export const MAX_VIDEO_MEBIBYTES = 150;
const MAX_VIDEO_BYTE_SIZE = MAX_VIDEO_MEBIBYTES * 1024 * 1024;
const MAX_PHOTO_EDGE = 2048;
const PHOTO_QUALITY = 80;

export type PickSource = 'camera' | 'gallery' | 'video';

export type MediaRefusal =
  | { reason: 'video_too_long'; durationSec: number }
  | { reason: 'permission_denied' | 'unavailable' | 'failed' | 'video_too_large' | 'too_many' };

function selectFreeSlotCount(state: RootState, draftId: string): number {
  return MAX_MEDIA_COUNT - (selectDraft(state, draftId)?.media.length ?? MAX_MEDIA_COUNT);
}

export function pickMedia(draftId: string, source: PickSource): AppThunk<Promise<PickResult>> {
  return async (_dispatch, getState, services) => {
    const { mediaPicker, permissions } = services.adapters;
    // Android may kill the app while another one is in front.
    await requireSession(services).flushStorage();
    if (source === 'gallery') {
      return mediaPicker.pickFromGallery(Math.max(selectFreeSlotCount(getState(), draftId), 1));
    }
    if ((await permissions.request('camera')) === 'denied') {
      return { status: 'permission_denied' };
    }
    return source === 'camera'
      ? mediaPicker.takePhoto()
      : mediaPicker.recordVideo(MAX_VIDEO_DURATION_SEC);
  };
}

function getExtension({ kind, uri }: PickedFile): string {
  if (kind === 'photo') {
    return 'jpg';
  }
  // iOS chooses the container format from the extension.
  return /\.mov$/i.test(uri) ? 'mov' : 'mp4';
}

interface StoredFile {
  item: NewMediaItem;
  path: string;
  byteSize: number;
}

/** Moves `file` into the documents directory, a photo as an upright JPEG of limited size. */
function storeFile(file: PickedFile): AppThunk<Promise<StoredFile>> {
  return async (_dispatch, _getState, services) => {
    const { files, imageResizer } = services.adapters;
    const { kind, durationSec } = file;
    const id = createUuid();
    const path = getMediaPath(requireSession(services).userId, `${id}.${getExtension(file)}`);
    const { uri, width, height } =
      kind === 'photo'
        ? await imageResizer.resizeToJpeg(file.uri, MAX_PHOTO_EDGE, PHOTO_QUALITY)
        : file;
    await files.importFile(uri, path);
    const byteSize = (await files.getByteSize(path)) ?? 0;
    return { item: { id, kind, width, height, durationSec }, path, byteSize };
  };
}

function getRefusal({ item, byteSize }: StoredFile, freeSlotCount: number): MediaRefusal | null {
  // A recording that the camera stops at the limit runs a fraction of a second over it.
  const durationSec = Math.floor(item.durationSec ?? 0);
  if (durationSec > MAX_VIDEO_DURATION_SEC) {
    return { reason: 'video_too_long', durationSec };
  }
  if (byteSize > MAX_VIDEO_BYTE_SIZE) {
    return { reason: 'video_too_large' };
  }
  if (byteSize === 0) {
    return { reason: 'failed' };
  }
  return freeSlotCount > 0 ? null : { reason: 'too_many' };
}

/** Adds `file` to the draft, or resolves to the reason that it cannot be added. */
export function attachMedia(
  draftId: string,
  file: PickedFile,
  source: PickSource,
): AppThunk<Promise<MediaRefusal | null>> {
  return async (dispatch, getState, { adapters }) => {
    const storedFile = await dispatch(storeFile(file));
    const { item, path, byteSize } = storedFile;
    const refusal = getRefusal(storedFile, selectFreeSlotCount(getState(), draftId));
    if (refusal) {
      await adapters.files.remove(path);
      return refusal;
    }
    // No await between the two: the cleaner deletes a file that no draft references.
    dispatch(localMediaAdded({ id: item.id, findId: draftId, path, byteSize }));
    dispatch(
      updateDraft(draftId, draft => ({
        ...draft,
        media: [...draft.media, item],
        galleryMediaIds:
          source === 'gallery' ? [...draft.galleryMediaIds, item.id] : draft.galleryMediaIds,
      })),
    );
    return null;
  };
}

export function removeDraftMedia(draftId: string, mediaId: string): AppThunk {
  return updateDraft(draftId, draft => {
    const index = draft.media.findIndex(({ id }) => id === mediaId);
    const item = draft.media[index];
    return item
      ? {
          ...draft,
          media: draft.media.filter(other => other !== item),
          removedMedia: { item, index },
        }
      : draft;
  });
}

/** Puts the last removed item back at its index, unless another has taken its slot. */
export function restoreDraftMedia(draftId: string): AppThunk {
  return updateDraft(draftId, draft => {
    if (!draft.removedMedia || draft.media.length >= MAX_MEDIA_COUNT) {
      return draft;
    }
    const { item, index } = draft.removedMedia;
    const media = [...draft.media.slice(0, index), item, ...draft.media.slice(index)];
    return { ...draft, media, removedMedia: null };
  });
}

export function setDraftCover(draftId: string, mediaId: string): AppThunk {
  return updateDraft(draftId, draft => ({
    ...draft,
    media: [
      ...draft.media.filter(item => item.id === mediaId),
      ...draft.media.filter(item => item.id !== mediaId),
    ],
  }));
}
