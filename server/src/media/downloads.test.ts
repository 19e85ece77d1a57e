import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaItem, createFleetWithFind, deleteFind } from '../../test-utils/finds.js';
import { createPhoto, createVideo } from '../../test-utils/media-files.js';
import { useTestServer } from '../../test-utils/test-server.js';
import {
  createPendingFind,
  createPublishedMedia,
  downloadMedia,
  uploadFile,
} from '../../test-utils/uploads.js';

const server = useTestServer();

describe('a photo', () => {
  it.each(['full', 'thumbnail'])('is served as a private, immutable %s', async variant => {
    const { member, item } = await createPublishedMedia(server);

    const response = await downloadMedia(server, member, item, variant).expect(200);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
    });
  });

  it('is 404, and not cacheable, before it is uploaded', async () => {
    const { author, item } = await createPendingFind(server);

    const response = await downloadMedia(server, author, item).expect(404);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('is served to its author only while the find is pending', async () => {
    const media = [buildMediaItem(), buildMediaItem()];
    const { author, member } = await createFleetWithFind(server, { media });
    await uploadFile(server, author, media[0], await createPhoto());

    expect((await downloadMedia(server, author, media[0])).status).toBe(200);
    expect((await downloadMedia(server, member, media[0])).status).toBe(404);
  });

  it('is 404 once its find is deleted', async () => {
    const { author, find, item } = await createPublishedMedia(server);
    await deleteFind(server, author, find);

    expect((await downloadMedia(server, author, item)).status).toBe(404);
  });
});

describe('a video', () => {
  let downloadVideo;
  let video;

  beforeAll(async () => {
    const { member, item } = await createPublishedMedia(server, await createVideo(), 'video');
    downloadVideo = (variant = 'full.mp4') => downloadMedia(server, member, item, variant);
    video = (await downloadVideo('full')).body;
  });

  it('answers the two-byte range with which iOS starts playback', async () => {
    const response = await downloadVideo().set('Range', 'bytes=0-1').expect(206);

    expect(response.headers).toMatchObject({
      'content-type': 'video/mp4',
      'content-range': `bytes 0-1/${video.length}`,
      'content-length': '2',
    });
  });

  it.each([
    ['bytes=100-199', 100, 200],
    ['bytes=100-', 100, undefined],
    ['bytes=-50', -50, undefined],
    ['bytes=0-1,500-501', 0, undefined],
    ['lemons', 0, undefined],
  ])('returns the right bytes for Range: %s', async (range, start, end) => {
    const { body } = await downloadVideo().set('Range', range);

    expect(body.equals(video.subarray(start, end))).toBe(true);
  });

  it('is 416 for a range beyond its end', async () => {
    expect((await downloadVideo().set('Range', `bytes=${video.length}-`)).status).toBe(416);
  });

  it.each([
    ['thumbnail', 404],
    ['original', 400],
  ])('has no %s variant', async (variant, status) => {
    expect((await downloadVideo(variant)).status).toBe(status);
  });
});
