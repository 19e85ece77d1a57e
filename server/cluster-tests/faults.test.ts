import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMember, createOwner } from '../test-utils/accounts.js';
import {
  buildFind,
  createFind,
  createFleetWithFind,
  getChanges,
  pollChangesDuring,
  postFind,
  postVisit,
} from '../test-utils/finds.js';
import { holdFleetLock } from '../test-utils/fleet-lock.js';
import {
  createPublishedMedia,
  downloadMedia,
  patchUpload,
  postComplete,
  startStalledPatch,
} from '../test-utils/uploads.js';
import { useCluster } from './cluster.js';
import { createVideoUpload, isVideoIntact, MEGABYTE, resumeUpload, video } from './video-upload.js';

const cluster = useCluster();

/** Repeats a request whose outcome is unknown, as the app's outbox does. */
function retryRequest(sendRequest) {
  return vi.waitFor(sendRequest, { timeout: 120_000, interval: 20 });
}

/** Kills the first instance while the request that `sendRequest` sends it is in a transaction. */
async function killDuringTransaction(fleetId, sendRequest) {
  const [instance] = cluster.instances;
  const lock = await holdFleetLock(fleetId);
  const failure = expect(sendRequest(instance)).rejects.toThrow();
  await lock.waitForBlockedProcesses(1);
  await instance.killAndRestart();
  await lock.release();
  await failure;
}

it('loses no change of 8 writers and a polling client while each instance is killed', async () => {
  const reader = await createOwner(cluster);
  const expectedFinds = new Map();
  const writeFinds = async findCount => {
    const writer = await createMember(cluster, reader.fleetId);
    for (let index = 0; index < findCount; index++) {
      const [request, visit] = [buildFind(writer), { id: randomUUID() }];
      const find = await retryRequest(() => createFind(cluster, writer, request));
      const { body } = await retryRequest(() =>
        postVisit(cluster, writer, find, visit).expect(201),
      );
      expectedFinds.set(find.id, body);
    }
  };
  const writeAndKill = async instance => {
    const killThreshold = expectedFinds.size + 20;
    const writes = Promise.all(Array.from({ length: 8 }, () => writeFinds(15)));
    await vi.waitUntil(() => expectedFinds.size > killThreshold, { timeout: 60_000, interval: 5 });
    await Promise.all([instance.killAndRestart(), writes]);
  };

  const writes = writeAndKill(cluster.instances[0]).then(() => writeAndKill(cluster.instances[1]));
  const cachedFinds = await pollChangesDuring(writes, revision =>
    retryRequest(() => getChanges(cluster, reader, revision)),
  );

  expect(cachedFinds.size).toBe(240);
  expect(cachedFinds).toEqual(expectedFinds);
});

it('stores a find once when its first attempt dies in the transaction', async () => {
  const { author, find } = await createFleetWithFind(cluster);
  const request = buildFind(author);
  await killDuringTransaction(author.fleetId, instance => postFind(instance, author, request));

  await createFind(cluster, author, request);

  expect((await getChanges(cluster, author, find.revision)).finds).toMatchObject([request]);
});

it('keeps the acknowledged bytes when an instance is killed during an upload', async () => {
  const upload = await createVideoUpload(cluster);
  const { author, uploadUrl } = upload;
  const [instance] = cluster.instances;
  await patchUpload(instance, author, uploadUrl, video.subarray(0, MEGABYTE)).expect(204);
  await startStalledPatch(instance, author, uploadUrl, video, {
    start: MEGABYTE,
    end: 15 * MEGABYTE,
  });

  await instance.killAndRestart();

  expect(await resumeUpload(cluster, upload)).toBe(MEGABYTE);
  expect(await isVideoIntact(cluster, upload)).toBe(true);
});

it('completes an upload whose instance was killed after it wrote the processed file', async () => {
  const upload = await createVideoUpload(cluster);
  const { author, item, uploadUrl } = upload;
  await patchUpload(cluster, author, uploadUrl, video).expect(204);

  await killDuringTransaction(author.fleetId, instance => postComplete(instance, author, item));

  expect(await resumeUpload(cluster, upload)).toBe(video.length);
  expect(await isVideoIntact(cluster, upload)).toBe(true);
});

it('answers 503 for media and still syncs text while the bucket is unreachable', async () => {
  const photo = await createPublishedMedia(cluster);
  const upload = await createVideoUpload(cluster);
  const { author, uploadUrl } = upload;
  await patchUpload(cluster, author, uploadUrl, video.subarray(0, MEGABYTE)).expect(204);
  onTestFinished(() => cluster.storageProxy.resume());

  await cluster.storageProxy.stop();
  await patchUpload(cluster, author, uploadUrl, video.subarray(MEGABYTE), MEGABYTE).expect(503);
  await downloadMedia(cluster, photo.member, photo.item).expect(503);
  await postFind(cluster, author).expect(201);
  await cluster.storageProxy.resume();

  expect(await resumeUpload(cluster, upload)).toBe(MEGABYTE);
  expect(await isVideoIntact(cluster, upload)).toBe(true);
});
