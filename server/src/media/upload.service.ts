import { randomUUID } from 'node:crypto';
import type { DataSource, EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { assertAuthor, loadLiveFind } from '../finds/find-access.service.js';
import type { Find } from '../finds/find.entity.js';
import { recordFindChanges, runFleetTransaction } from '../finds/revisions.service.js';
import { lockFleet } from '../fleets/fleet-lock.js';
import { queueFileDeletion } from './file-deletion.service.js';
import { MediaItem } from './media-item.entity.js';
import { MAX_BYTE_SIZE_BY_KIND } from './media-limits.js';
import type { MediaKind } from './media.schemas.js';

/** Returns a media item of a live find that the user wrote, or throws 404, 410 or 403. */
export async function loadOwnMediaItem(
  manager: EntityManager,
  session: CurrentSession,
  where: { id: string } | { storageKey: string },
): Promise<{ item: MediaItem; find: Find }> {
  const item = await manager.findOneBy(MediaItem, where);
  if (!item) {
    throw new ApiError('not_found', `No media item matches ${JSON.stringify(where)}.`);
  }
  const find = await loadLiveFind(manager, session, item.findId);
  assertAuthor(session, find);
  return { item, find };
}

/**
 * Returns an unfinished upload's item to `local` and queues its fragments for deletion. Returns
 * false if the upload has already ended. The caller holds the fleet lock.
 */
async function discardUpload(manager: EntityManager, storageKey: string): Promise<boolean> {
  const { affected } = await manager.update(
    MediaItem,
    { storageKey, uploadState: 'uploading' },
    { uploadState: 'local', storageKey: null, uploadOffset: 0, fragmentKeys: [] },
  );
  if (affected) {
    await queueFileDeletion(manager, storageKey);
  }
  return Boolean(affected);
}

/** Discards the unfinished upload `storageKey` of `find` and reports that in the change feed. */
export function abandonUpload(
  dataSource: DataSource,
  find: Pick<Find, 'id' | 'fleetId'>,
  storageKey: string,
): Promise<void> {
  return dataSource.transaction(async manager => {
    await lockFleet(manager, { id: find.fleetId });
    if (await discardUpload(manager, storageKey)) {
      await recordFindChanges(manager, find.fleetId, [find.id]);
    }
  });
}

function assertAcceptableSize(kind: MediaKind, byteSize: number): void {
  if (byteSize === 0) {
    throw new ApiError('file_unreadable', 'The file is empty: byteSize is 0.');
  }
  const maxByteSize = MAX_BYTE_SIZE_BY_KIND[kind];
  if (byteSize > maxByteSize) {
    throw new ApiError(
      'file_too_large',
      `byteSize ${byteSize} exceeds the limit of ${maxByteSize} for a ${kind}.`,
    );
  }
}

/** Returns the id of the item's upload. A different `byteSize` restarts an unfinished one. */
export function createUpload(
  dataSource: DataSource,
  session: CurrentSession,
  mediaId: string,
  byteSize: number,
): Promise<string> {
  return runFleetTransaction(dataSource, session, async manager => {
    const { item, find } = await loadOwnMediaItem(manager, session, { id: mediaId });
    assertAcceptableSize(item.kind, byteSize);
    if (item.storageKey) {
      if (item.uploadByteSize === byteSize || item.uploadState === 'uploaded') {
        return item.storageKey;
      }
      await discardUpload(manager, item.storageKey);
    }
    const storageKey = randomUUID();
    await manager.update(MediaItem, mediaId, {
      storageKey,
      uploadState: 'uploading',
      uploadByteSize: byteSize,
      uploadUpdatedAt: new Date(),
    });
    await recordFindChanges(manager, find.fleetId, [find.id]);
    return storageKey;
  });
}
