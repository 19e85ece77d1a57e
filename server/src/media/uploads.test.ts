import { describe, expect, it } from 'vitest';
import {
  buildMediaItem,
  createFleetWithFind,
  deleteFind,
  patchFind,
} from '../../test-utils/finds.js';
import { createPhoto, createVideo } from '../../test-utils/media-files.js';
import { holdConversions } from '../../test-utils/processing-queue.js';
import { useTestServer } from '../../test-utils/test-server.js';
import {
  createPendingFind,
  createPublishedMedia,
  createUpload,
  downloadMedia,
  getUploadOffset,
  headUpload,
  patchUpload,
  postComplete,
  postUpload,
  startStalledPatch,
  uploadFile,
} from '../../test-utils/uploads.js';
import { MediaItem } from './media-item.entity.js';
import { MAX_FRAGMENT_COUNT } from './media-limits.js';
import { MAX_RUNNING_COUNT, MAX_WAITING_COUNT } from './processing/processing-queue.js';

const server = useTestServer();
const MEGABYTE = 1024 * 1024;
const photo = await createPhoto();

/** Creates an upload of `photo` whose first 100 bytes have arrived. */
async function createPartialUpload() {
  const fleet = await createPendingFind(server);
  const uploadUrl = await createUpload(server, fleet.author, fleet.item, photo.length);
  await patchUpload(server, fleet.author, uploadUrl, photo.subarray(0, 100)).expect(204);
  return { ...fleet, uploadUrl };
}

describe('POST /media/{mediaId}/upload', () => {
  it('returns the same upload, with its bytes, for the same byteSize', async () => {
    const { author, item, uploadUrl } = await createPartialUpload();

    expect(await createUpload(server, author, item, photo.length)).toBe(uploadUrl);
    expect(await getUploadOffset(server, author, uploadUrl)).toBe(100);
  });

  it('restarts the upload for another byteSize', async () => {
    const { author, item, uploadUrl } = await createPartialUpload();

    const newUploadUrl = await createUpload(server, author, item, photo.length + 1);

    expect(await getUploadOffset(server, author, newUploadUrl)).toBe(0);
    expect((await headUpload(server, author, uploadUrl)).status).toBe(404);
  });

  it.each([
    ['photo', 0, 'file_unreadable'],
    ['photo', -1, 'validation_failed'],
    ['photo', 25 * MEGABYTE + 1, 'file_too_large'],
    ['video', 150 * MEGABYTE + 1, 'file_too_large'],
  ])('refuses a %s of %i bytes', async (kind, byteSize, code) => {
    const { author, item } = await createPendingFind(server, kind);

    expect((await postUpload(server, author, item, byteSize)).body.code).toBe(code);
  });

  it('refuses another member', async () => {
    const { member, item } = await createPublishedMedia(server);

    expect((await postUpload(server, member, item, 1)).status).toBe(403);
  });
});

describe('PATCH /uploads/{uploadId}', () => {
  it('refuses a repeated slice and keeps the offset', async () => {
    const { author, uploadUrl } = await createPartialUpload();

    await patchUpload(server, author, uploadUrl, photo.subarray(0, 100)).expect(409);

    expect(await getUploadOffset(server, author, uploadUrl)).toBe(100);
  });

  it('refuses bytes beyond byteSize', async () => {
    const { author, uploadUrl } = await createPartialUpload();

    const response = await patchUpload(server, author, uploadUrl, photo, 100);

    expect(response.body.code).toBe('payload_too_large');
  });

  it.each([
    ['no Upload-Offset', request => request.unset('Upload-Offset')],
    ['a malformed Upload-Offset', request => request.set('Upload-Offset', '-1')],
    ['no Tus-Resumable', request => request.unset('Tus-Resumable')],
    ['another tus version', request => request.set('Tus-Resumable', '0.2.2')],
    ['another Content-Type', request => request.type('image/jpeg')],
  ])('rejects %s in the error format', async (_description, alterRequest) => {
    const { author, uploadUrl } = await createPartialUpload();

    const response = await alterRequest(patchUpload(server, author, uploadUrl, photo));

    expect([response.status, response.body.code]).toEqual([400, 'validation_failed']);
  });

  it('accepts the X-Forwarded-Proto list of two proxies', async () => {
    const { author, uploadUrl } = await createPartialUpload();
    const request = patchUpload(server, author, uploadUrl, photo.subarray(100), 100);

    expect((await request.set('X-Forwarded-Proto', 'https, http')).status).toBe(204);
  });

  it('restarts an upload that has too many fragments', async () => {
    const { author, item, uploadUrl } = await createPartialUpload();
    const fragmentKeys = Array(MAX_FRAGMENT_COUNT).fill('key');
    await server.dependencies.dataSource.manager.update(MediaItem, item.id, { fragmentKeys });

    await patchUpload(server, author, uploadUrl, photo.subarray(100), 100).expect(409);

    expect((await uploadFile(server, author, item, photo)).body.status).toBe('published');
  });

  it('is 410 once the find is deleted', async () => {
    const { author, find, uploadUrl } = await createPartialUpload();
    await deleteFind(server, author, find);

    const response = await patchUpload(server, author, uploadUrl, photo.subarray(100), 100);

    expect(response.status).toBe(410);
  });

  it.each([
    ['is cut', patch => patch.disconnect()],
    ['stalls', () => {}],
  ])('resumes a 20 MB upload that %s at 15 MB', async (_title, interrupt) => {
    const video = await createVideo({ frameByteSize: MEGABYTE });
    const { author, item } = await createPendingFind(server, 'video');
    const uploadUrl = await createUpload(server, author, item, video.length);
    interrupt(await startStalledPatch(server, author, uploadUrl, video, { end: 15 * MEGABYTE }));

    const offset = await getUploadOffset(server, author, uploadUrl);
    await patchUpload(server, author, uploadUrl, video.subarray(offset), offset).expect(204);
    await postComplete(server, author, item).expect(200);

    expect(offset).toBeGreaterThan(14 * MEGABYTE);
    const { body: storedVideo } = await downloadMedia(server, author, item);
    expect(storedVideo.subarray(-20 * MEGABYTE).equals(video.subarray(-20 * MEGABYTE))).toBe(true);
  });
});

describe('POST /media/{mediaId}/complete', () => {
  it('publishes the find with its last item', async () => {
    const media = [buildMediaItem(), buildMediaItem()];
    const { author } = await createFleetWithFind(server, { media });

    const firstResponse = await uploadFile(server, author, media[1], photo);
    const secondResponse = await uploadFile(server, author, media[0], photo);

    expect(firstResponse.body.status).toBe('pending_upload');
    expect(secondResponse.body.status).toBe('published');
  });

  it('lets a client repeat every step after the upload is complete', async () => {
    const { author, item, find } = await createPublishedMedia(server, photo);

    const uploadUrl = await createUpload(server, author, item, photo.length);

    expect(await getUploadOffset(server, author, uploadUrl)).toBe(photo.length);
    expect((await postComplete(server, author, item)).body).toEqual(find);
  });

  it('gives overlapping requests the same find', async () => {
    const { author, item, uploadUrl } = await createPartialUpload();
    await patchUpload(server, author, uploadUrl, photo.subarray(100), 100);

    const responses = await Promise.all([1, 2].map(() => postComplete(server, author, item)));

    expect(responses[0].body.status).toBe('published');
    expect(responses[1].body).toEqual(responses[0].body);
  });

  it('refuses an unfinished upload and keeps its bytes', async () => {
    const { author, item, uploadUrl } = await createPartialUpload();

    expect((await postComplete(server, author, item)).body.code).toBe('upload_incomplete');
    expect(await getUploadOffset(server, author, uploadUrl)).toBe(100);
  });

  it('answers 503 while the conversion queue is full, and keeps the upload', async () => {
    const { author, item } = await createPendingFind(server);
    const conversions = holdConversions('photo', MAX_RUNNING_COUNT + MAX_WAITING_COUNT);

    expect((await uploadFile(server, author, item, photo)).status).toBe(503);

    await conversions.release();
    expect((await postComplete(server, author, item)).body.status).toBe('published');
  });

  it('accepts a new file of the same size after a refusal', async () => {
    const { author, item } = await createPendingFind(server);
    await uploadFile(server, author, item, Buffer.alloc(photo.length));

    expect((await uploadFile(server, author, item, photo)).body.status).toBe('published');
  });

  it('publishes the find when a refused item is removed', async () => {
    const { author, item, find } = await createPendingFind(server, 'video');
    await uploadFile(server, author, item, await createVideo({ durationSec: 45 }));

    const { body } = await patchFind(server, author, find, { removedMediaIds: [item.id] });

    expect(body.status).toBe('published');
  });
});
