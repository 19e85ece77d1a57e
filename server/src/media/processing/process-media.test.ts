import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createImage,
  createPhoto,
  createVideo,
  VIDEO_LOCATION,
} from '../../../test-utils/media-files.js';
import { useTestServer } from '../../../test-utils/test-server.js';
import {
  createPendingFind,
  createPublishedMedia,
  downloadMedia,
  uploadFile,
} from '../../../test-utils/uploads.js';

const server = useTestServer();

/** A 96×64 yellow image with a 90° rotation, made with libheif: sharp cannot encode HEVC. */
const readHeic = () => readFile(new URL('../../../test-utils/rotated.heic', import.meta.url));
const truncateFile = file => file.subarray(0, -20);

/** Returns a small JPEG whose frame header declares `width` and `height`. */
async function createPhotoDeclaring(width, height) {
  const photo = await createPhoto();
  const heightOffset = photo.indexOf('ffc0001108', 'hex') + 5;
  photo.writeUInt16BE(height, heightOffset);
  photo.writeUInt16BE(width, heightOffset + 2);
  return photo;
}

async function uploadAndDownload(file, { kind = 'photo', variant = 'full' } = {}) {
  const { member, item, find } = await createPublishedMedia(server, file, kind);
  const { body } = await downloadMedia(server, member, item, variant);
  return { storedItem: find.media[0], storedFile: body };
}

describe('photos', () => {
  it.each(['png', 'webp', 'gif', 'avif'])('converts %s to JPEG', async format => {
    const { storedFile } = await uploadAndDownload(await createImage().toFormat(format).toBuffer());

    expect(await sharp(storedFile).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  });

  it('converts HEIC to an upright JPEG', async () => {
    const { storedFile } = await uploadAndDownload(await readHeic());

    expect(await sharp(storedFile).metadata()).toMatchObject({
      format: 'jpeg',
      width: 64,
      height: 96,
    });
  });

  it('applies the EXIF orientation and reports the upright size', async () => {
    const file = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { storedItem, storedFile } = await uploadAndDownload(file);

    expect(storedItem).toMatchObject({ width: 48, height: 64 });
    expect(await sharp(storedFile).metadata()).toMatchObject({ width: 48, height: 64 });
  });

  it.each([
    ['full', { width: 2048, height: 512 }],
    ['thumbnail', { width: 400, height: 100 }],
  ])('scales the %s variant down', async (variant, size) => {
    const { storedFile } = await uploadAndDownload(await createPhoto(4000, 1000), { variant });

    expect(await sharp(storedFile).metadata()).toMatchObject(size);
  });

  it.each(['full', 'thumbnail'])('removes GPS metadata from the %s variant', async variant => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '43/1 34/1 52/1' };
    const file = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    const { storedFile } = await uploadAndDownload(file, { variant });

    expect([file.includes('Exif'), storedFile.includes('Exif')]).toEqual([true, false]);
  });
});

describe('videos', () => {
  it('removes the location', async () => {
    const file = await createVideo();

    const { storedFile } = await uploadAndDownload(file, { kind: 'video' });

    expect([file.includes(VIDEO_LOCATION), storedFile.includes(VIDEO_LOCATION)]).toEqual([
      true,
      false,
    ]);
  });

  it('reports the upright size and allows a fraction of a second over 30', async () => {
    const file = await createVideo({ durationSec: 30.6, rotation: 90 });

    const { storedItem } = await uploadAndDownload(file, { kind: 'video' });

    expect(storedItem).toMatchObject({ width: 360, height: 640, durationSec: 30 });
  });
});

it.each([
  ['text', 'photo', () => Buffer.from('lemons'), 'file_type_unsupported'],
  ['SVG', 'photo', () => Buffer.from('<svg width="1" height="1"/>'), 'file_type_unsupported'],
  ['a video', 'photo', createVideo, 'file_type_unsupported'],
  ['a photo', 'video', createPhoto, 'file_type_unsupported'],
  ['a truncated JPEG', 'photo', () => createPhoto().then(truncateFile), 'file_unreadable'],
  ['a truncated HEIC', 'photo', () => readHeic().then(truncateFile), 'file_unreadable'],
  ['a truncated video', 'video', () => createVideo().then(truncateFile), 'file_unreadable'],
  ['101 megapixels', 'photo', () => createPhotoDeclaring(10_100, 10_000), 'file_too_large'],
  ['31 seconds', 'video', () => createVideo({ durationSec: 31 }), 'video_too_long'],
])('refuses %s as a %s', async (_title, kind, createFile, code) => {
  const { author, item } = await createPendingFind(server, kind);

  const response = await uploadFile(server, author, item, await createFile());

  expect(response.body.code).toBe(code);
});
