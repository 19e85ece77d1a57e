import { createSelector } from '@reduxjs/toolkit';
import type { Find, MediaItem } from '../../services/apiTypes';
import { selectIsOffline } from '../slices/connection';
import { selectCachedFindsById } from '../slices/findCache';
import { type LocalMedia, selectLocalMediaById } from '../slices/localMedia';
import { selectIsMediaHeld } from '../slices/preferences';
import { isContentOperation, isVisitOperation } from '../sync/operations';
import type { RootState } from '../types';
import { selectFindLookup, selectFindOperations } from './finds';

export interface PendingUpload {
  find: Find;
  item: MediaItem;
  file: LocalMedia;
  /** `queued` waits for a connection, or for the server's row to list the item. */
  status: 'queued' | 'held' | 'ready' | 'failed';
}

export type SyncState =
  | { status: 'queued' | 'held' | 'failed' }
  | { status: 'uploading'; itemNumber: number; itemCount: number };

function getUploadStatus(
  file: LocalMedia,
  isSendable: boolean,
  isMediaHeld: boolean,
): PendingUpload['status'] {
  if (file.failure) {
    return 'failed';
  }
  if (isMediaHeld && !file.isReleased) {
    return 'held';
  }
  return isSendable ? 'ready' : 'queued';
}

/** Every media item of a logged find that has a local file and is not uploaded yet. */
export const selectPendingUploads = createSelector(
  [
    selectLocalMediaById,
    selectFindLookup,
    selectCachedFindsById,
    selectIsMediaHeld,
    selectIsOffline,
  ],
  (filesById, getFind, cachedFindsById, isMediaHeld, isOffline) =>
    Object.values(filesById).flatMap((file): PendingUpload[] => {
      const find = getFind(file.findId);
      const item = find?.media.find(({ id }) => id === file.id);
      if (!find || !item || item.uploadState === 'uploaded') {
        return [];
      }
      const isOnServer = cachedFindsById[find.id]?.media.some(({ id }) => id === file.id) ?? false;
      return [
        { find, item, file, status: getUploadStatus(file, isOnServer && !isOffline, isMediaHeld) },
      ];
    }),
);

function toSyncState({ find, status }: PendingUpload): SyncState {
  if (status !== 'ready') {
    return { status };
  }
  const uploadedCount = find.media.filter(item => item.uploadState === 'uploaded').length;
  return { status: 'uploading', itemNumber: uploadedCount + 1, itemCount: find.media.length };
}

const STATUS_PRIORITY: Record<SyncState['status'], number> = {
  held: 1,
  queued: 2,
  uploading: 3,
  failed: 4,
};

/** The state of each find that has unsent content or rejected work. It ignores byte progress. */
export const selectSyncStates = createSelector(
  [selectFindOperations, selectPendingUploads],
  (operations, uploads) => {
    const statesByFindId: Record<string, SyncState> = {};
    const storeState = (findId: string, state: SyncState): void => {
      const current = statesByFindId[findId];
      if (!current || STATUS_PRIORITY[state.status] > STATUS_PRIORITY[current.status]) {
        statesByFindId[findId] = state;
      }
    };
    operations
      .filter(operation => operation.rejection || !isVisitOperation(operation))
      .forEach(({ findId, rejection }) =>
        storeState(findId, { status: rejection ? 'failed' : 'queued' }),
      );
    uploads.forEach(upload => storeState(upload.find.id, toSyncState(upload)));
    return statesByFindId;
  },
);

export function selectSyncState(state: RootState, findId: string): SyncState | undefined {
  return selectSyncStates(state)[findId];
}

/** The finds with text or files that only this phone has. */
export function selectUnsentFindIds(state: RootState): Set<string> {
  return new Set([
    ...selectFindOperations(state)
      .filter(isContentOperation)
      .map(operation => operation.findId),
    ...selectPendingUploads(state).map(upload => upload.find.id),
  ]);
}

/** The number of finds, edits, visits and files that have not reached the server. */
export function selectUnsentCount(state: RootState): number {
  return selectFindOperations(state).length + selectPendingUploads(state).length;
}

export function selectHasFailedWork(state: RootState): boolean {
  return Object.values(selectSyncStates(state)).some(({ status }) => status === 'failed');
}
