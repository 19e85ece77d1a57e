import { randomUUID } from 'node:crypto';
import type { Find, MediaItem, User } from '../../src/services/apiTypes';
import { listReadableFinds, requireOwnFind } from './access';
import { type Database, recordFindChange, type UploadRecord } from './database';
import { ApiError, defineRoute, requireRecord, type Route } from './route';

function requireOwnItem(
  database: Database,
  user: User,
  mediaId: string,
): { find: Find; item: MediaItem } {
  const parent = database.finds.find(({ media }) => media.some(({ id }) => id === mediaId));
  const find = requireOwnFind(database, user, requireRecord(parent).id);
  return { find, item: requireRecord(find.media.find(({ id }) => id === mediaId)) };
}

function requireOwnUpload(database: Database, user: User, uploadId: string): UploadRecord {
  const upload = requireRecord(database.uploads.find(({ id }) => id === uploadId));
  requireOwnItem(database, user, upload.mediaId);
  return upload;
}

export const mediaRoutes: Route[] = [
  defineRoute('post', '/media/{mediaId}/upload', ({ database, user, params, body }) => {
    const { mediaId } = params;
    const { find, item } = requireOwnItem(database, user, mediaId);
    let upload = database.uploads.find(other => other.mediaId === mediaId);
    if (!upload) {
      upload = { id: randomUUID(), mediaId, byteSize: body.byteSize, bytes: Buffer.alloc(0) };
      database.uploads.push(upload);
      item.uploadState = 'uploading';
      recordFindChange(database, find);
    }
    return { uploadUrl: `/uploads/${upload.id}` };
  }),
  defineRoute('head', '/uploads/{uploadId}', ({ database, user, params, response }) => {
    const { bytes } = requireOwnUpload(database, user, params.uploadId);
    response.set('Upload-Offset', String(bytes.length)).end();
  }),
  defineRoute('patch', '/uploads/{uploadId}', ({ database, user, params, request, response }) => {
    const upload = requireOwnUpload(database, user, params.uploadId);
    if (Number(request.get('Upload-Offset')) !== upload.bytes.length) {
      throw new ApiError(409, 'upload_incomplete');
    }
    upload.bytes = Buffer.concat([upload.bytes, request.body]);
    response.set('Upload-Offset', String(upload.bytes.length));
  }),
  defineRoute('post', '/media/{mediaId}/complete', ({ database, user, params }) => {
    const { find, item } = requireOwnItem(database, user, params.mediaId);
    const upload = database.uploads.find(({ mediaId }) => mediaId === item.id);
    if (!upload || upload.bytes.length !== upload.byteSize) {
      throw new ApiError(409, 'upload_incomplete');
    }
    item.uploadState = 'uploaded';
    return recordFindChange(database, find);
  }),
  defineRoute('get', '/media/{mediaId}/{variant}', ({ database, user, params, response }) => {
    const { id } = requireRecord(
      listReadableFinds(database, user)
        .flatMap(find => find.media)
        .find(item => item.id === params.mediaId && item.uploadState === 'uploaded'),
    );
    response.send(requireRecord(database.uploads.find(({ mediaId }) => mediaId === id)).bytes);
  }),
];
