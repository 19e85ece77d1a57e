import { expect, it } from 'vitest';
import { Find } from '../src/finds/find.entity.js';
import { purgeExpiredData } from '../src/maintenance/purge.service.js';
import { MediaItem } from '../src/media/media-item.entity.js';
import { getFileKey } from '../src/media/media-storage.js';
import { createFleetWithFind, deleteFind, postVisit } from '../test-utils/finds.js';
import { createEmailAddress, signInByEmail } from '../test-utils/sign-in.js';
import {
  createPublishedMedia,
  downloadMedia,
  getUploadOffset,
  patchUpload,
  startStalledPatch,
} from '../test-utils/uploads.js';
import { useCluster } from './cluster.js';
import { createVideoUpload, isVideoIntact, MEGABYTE, resumeUpload, video } from './video-upload.js';

const cluster = useCluster();

async function getProfileStatuses(user) {
  const requests = cluster.instances.map(instance => instance.request(user).get('/me'));
  return (await Promise.all(requests)).map(response => response.status);
}

it('accepts a session on both instances until it is revoked on one', async () => {
  const user = await signInByEmail(cluster, createEmailAddress());
  expect(await getProfileStatuses(user)).toEqual([200, 200]);

  await cluster.request(user).delete('/auth/session').expect(204);

  expect(await getProfileStatuses(user)).toEqual([401, 401]);
});

it('counts a rate limit across instances', async () => {
  const email = createEmailAddress();
  const requestCode = () => cluster.request().post('/auth/email-codes').send({ email });

  const responses = await Promise.all(Array.from({ length: 10 }, requestCode));

  expect(responses.filter(response => response.status === 204)).toHaveLength(5);
});

it('stores one visit when both instances confirm it at once', async () => {
  const { member, find } = await createFleetWithFind(cluster);

  const responses = await Promise.all(
    cluster.instances.map(instance => postVisit(instance, member, find)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

it('resumes a 20 MB upload that was cut at 15 MB on alternating instances', async () => {
  const upload = await createVideoUpload(cluster);
  const { author, uploadUrl } = upload;
  const [first, second] = cluster.instances;
  (await startStalledPatch(first, author, uploadUrl, video, { end: 15 * MEGABYTE })).disconnect();
  await expect
    .poll(() => getUploadOffset(second, author, uploadUrl), { timeout: 60_000 })
    .not.toBe(0);

  expect(await resumeUpload(cluster, upload)).toBeGreaterThan(14 * MEGABYTE);
  expect(await isVideoIntact(cluster, upload)).toBe(true);
});

it('ignores a stalled request that ends after the other instance has taken over', async () => {
  const upload = await createVideoUpload(cluster);
  const { author, uploadUrl } = upload;
  const [first, second] = cluster.instances;
  const stalledPatch = await startStalledPatch(first, author, uploadUrl, video, {
    end: 15 * MEGABYTE,
  });
  await patchUpload(second, author, uploadUrl, video.subarray(0, MEGABYTE)).expect(204);

  expect(await stalledPatch.finish()).toBe(409);

  expect(await resumeUpload(cluster, upload)).toBe(MEGABYTE);
  expect(await isVideoIntact(cluster, upload)).toBe(true);
});

it('serves a byte range from the bucket', async () => {
  const { member, item } = await createPublishedMedia(cluster);
  const { body: photo } = await downloadMedia(cluster, member, item);

  const { body } = await downloadMedia(cluster, member, item)
    .set('Range', 'bytes=10-19')
    .expect(206);

  expect(body).toEqual(photo.subarray(10, 20));
});

it('deletes a purged find’s objects from the bucket', async () => {
  const { dataSource, storage } = cluster.dependencies;
  const { author, find, item } = await createPublishedMedia(cluster);
  const { storageKey } = await dataSource.manager.findOneBy(MediaItem, { id: item.id });
  const getFileSize = () => storage.getByteSize(getFileKey(storageKey, 'full'));
  await deleteFind(cluster, author, find);
  await dataSource.manager.update(Find, find.id, { deletedAt: new Date(0) });
  expect(await getFileSize()).toBeGreaterThan(0);

  await Promise.all([1, 2].map(() => purgeExpiredData(cluster.dependencies)));

  expect(await getFileSize()).toBeNull();
});
