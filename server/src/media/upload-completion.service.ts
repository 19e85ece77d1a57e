import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import type { Dependencies } from '../dependencies.js';
import { getFind } from '../finds/find-reads.service.js';
import type { Find } from '../finds/find.entity.js';
import type { FindResponse } from '../finds/finds.schemas.js';
import { recordFindChanges, runFleetTransaction } from '../finds/revisions.service.js';
import { queueFileDeletion } from './file-deletion.service.js';
import { MediaItem } from './media-item.entity.js';
import { getFileKey, getFragmentPrefix } from './media-storage.js';
import { processMedia } from './processing/process-media.js';
import type { ProcessedMedia } from './processing/processed-media.js';
import { queueConversion } from './processing/processing-queue.js';
import { awaitStorage, type MediaStorage } from './storage/file-storage.js';
import { withTemporaryDirectory } from './temporary-directory.js';
import { abandonUpload, loadOwnMediaItem } from './upload.service.js';

/** An item whose bytes have all arrived. */
type ReceivedItem = MediaItem & { storageKey: string };

function isReceived(item: MediaItem): item is ReceivedItem {
  return item.storageKey !== null && item.uploadOffset === item.uploadByteSize;
}

async function concatenateFragments(
  storage: MediaStorage,
  fragmentKeys: string[],
  outputPath: string,
): Promise<void> {
  for (const key of fragmentKeys) {
    if ((await awaitStorage(storage.getByteSize(key))) === null) {
      throw new ApiError('upload_incomplete', 'A fragment is missing; upload the file again.');
    }
    const fragment = await awaitStorage(storage.read(key));
    await awaitStorage(pipeline(fragment, createWriteStream(outputPath, { flags: 'a' })));
  }
}

function storeProcessedFiles(storage: MediaStorage, item: ReceivedItem): Promise<ProcessedMedia> {
  return withTemporaryDirectory(async directory => {
    const sourcePath = path.join(directory, 'source');
    await concatenateFragments(storage, item.fragmentKeys, sourcePath);
    const media = await processMedia(item.kind, sourcePath, directory);
    for (const fileName of media.fileNames) {
      const key = getFileKey(item.storageKey, fileName);
      await awaitStorage(storage.write(key, path.join(directory, fileName)));
    }
    return media;
  });
}

async function markUploaded(
  { dataSource }: Dependencies,
  session: CurrentSession,
  find: Find,
  { storageKey }: ReceivedItem,
  { width, height, durationSec }: ProcessedMedia,
): Promise<void> {
  // The item may have been removed, and its prefix emptied, while the files were being written.
  if (!(await dataSource.manager.existsBy(MediaItem, { storageKey }))) {
    await queueFileDeletion(dataSource.manager, storageKey);
    throw new ApiError('not_found', `Upload ${storageKey} was removed.`);
  }
  await runFleetTransaction(dataSource, session, async manager => {
    const { affected } = await manager.update(
      MediaItem,
      { storageKey, uploadState: 'uploading' },
      { uploadState: 'uploaded', width, height, durationSec, fragmentKeys: [] },
    );
    if (affected) {
      await queueFileDeletion(manager, getFragmentPrefix(storageKey));
      await recordFindChanges(manager, find.fleetId, [find.id]);
    }
  });
}

/** Processes a received file. A refused one is discarded, so its item can be uploaded afresh. */
async function acceptUpload(
  dependencies: Dependencies,
  session: CurrentSession,
  find: Find,
  item: ReceivedItem,
): Promise<void> {
  let media: ProcessedMedia;
  try {
    media = await queueConversion(item.kind, () => storeProcessedFiles(dependencies.storage, item));
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) {
      await abandonUpload(dependencies.dataSource, find, item.storageKey);
    }
    throw error;
  }
  await markUploaded(dependencies, session, find, item, media);
}

export async function completeUpload(
  dependencies: Dependencies,
  session: CurrentSession,
  mediaId: string,
): Promise<FindResponse> {
  const { manager } = dependencies.dataSource;
  const { item, find } = await loadOwnMediaItem(manager, session, { id: mediaId });
  if (item.uploadState === 'uploaded') {
    return getFind(manager, session, find.id);
  }
  if (!isReceived(item)) {
    throw new ApiError(
      'upload_incomplete',
      `Media ${mediaId} has ${item.uploadOffset} bytes so far.`,
    );
  }
  await acceptUpload(dependencies, session, find, item);
  return getFind(manager, session, find.id);
}
