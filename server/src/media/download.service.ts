import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { IS_VISIBLE_SQL } from '../finds/find-access.service.js';
import { getFileKey } from './media-storage.js';
import type { MediaKind, MediaVariant } from './media.schemas.js';
import { awaitStorage, type ByteRange, type MediaStorage } from './storage/file-storage.js';

const CONTENT_TYPE_BY_KIND: Record<MediaKind, string> = { photo: 'image/jpeg', video: 'video/mp4' };
const VARIANTS_BY_KIND: Record<MediaKind, MediaVariant[]> = {
  photo: ['full', 'thumbnail'],
  video: ['full', 'full.mp4'],
};
const CACHE_CONTROL = 'private, max-age=31536000, immutable';
/** What Express's `request.range` returns for a range that starts beyond the file. */
const UNSATISFIABLE_RANGE = -1;

interface MediaFile {
  key: string;
  contentType: string;
}

export async function getMediaFile(
  manager: EntityManager,
  { fleetId, userId }: CurrentSession,
  mediaId: string,
  variant: MediaVariant,
): Promise<MediaFile> {
  const [item] = await manager.query<{ kind: MediaKind; storageKey: string }[]>(
    `SELECT kind, storage_key AS "storageKey" FROM media_items JOIN finds ON finds.id = find_id
     WHERE media_items.id = $3 AND upload_state = 'uploaded' AND ${IS_VISIBLE_SQL}`,
    [fleetId, userId, mediaId],
  );
  if (!item || !VARIANTS_BY_KIND[item.kind].includes(variant)) {
    throw new ApiError('not_found', `Variant ${variant} of media ${mediaId} was not found.`);
  }
  return {
    key: getFileKey(item.storageKey, variant === 'thumbnail' ? 'thumbnail' : 'full'),
    contentType: CONTENT_TYPE_BY_KIND[item.kind],
  };
}

/** Sends the file, or the one byte range that the request names. Other Range headers are ignored. */
export async function sendMediaFile(
  storage: MediaStorage,
  { key, contentType }: MediaFile,
  request: Request,
  response: Response,
): Promise<void> {
  const byteSize = await awaitStorage(storage.getByteSize(key));
  if (byteSize === null) {
    throw new ApiError('not_found', 'The media file is missing from storage.');
  }
  const ranges = request.range(byteSize, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${byteSize}`).end();
    return;
  }
  const isSingleRange = Array.isArray(ranges) && ranges.length === 1 && ranges.type === 'bytes';
  const range: ByteRange | undefined = isSingleRange ? ranges[0] : undefined;
  const body = await awaitStorage(storage.read(key, range));

  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${byteSize}`);
  }
  response.set({
    'Content-Type': contentType,
    'Content-Length': range ? range.end - range.start + 1 : byteSize,
    'Accept-Ranges': 'bytes',
    'Cache-Control': CACHE_CONTROL,
  });
  try {
    await pipeline(body, response);
  } catch (error) {
    // Video players cancel downloads routinely, and the connection is already closed.
    request.log.info({ err: error }, 'Media download ended early');
  }
}
