import { afterEach, expect, it, vi } from 'vitest';
import { patchFind } from '../../test-utils/finds.js';
import { useIsolatedTestServer } from '../../test-utils/isolated-server.js';
import { createPhoto } from '../../test-utils/media-files.js';
import {
  createPendingFind,
  createPublishedMedia,
  createUpload,
  downloadMedia,
  getUploadOffset,
  listStoredFiles,
  patchUpload,
  postComplete,
  uploadFile,
} from '../../test-utils/uploads.js';
import { deleteQueuedFiles } from './file-deletion.service.js';

const server = useIsolatedTestServer();
const photo = await createPhoto();

afterEach(() => vi.restoreAllMocks());

function failOnce(operation) {
  vi.spyOn(server.dependencies.storage, operation).mockRejectedValueOnce(new Error('I/O error'));
}

async function createStartedUpload() {
  const fleet = await createPendingFind(server);
  return {
    ...fleet,
    uploadUrl: await createUpload(server, fleet.author, fleet.item, photo.length),
  };
}

async function createReceivedUpload() {
  const upload = await createStartedUpload();
  await patchUpload(server, upload.author, upload.uploadUrl, photo).expect(204);
  return upload;
}

async function listLiveFiles() {
  await deleteQueuedFiles(server.dependencies);
  return listStoredFiles(server);
}

it('answers 503 to a slice that cannot be stored, and does not count it', async () => {
  const { author, uploadUrl } = await createStartedUpload();
  failOnce('write');

  await patchUpload(server, author, uploadUrl, photo).expect(503);

  expect(await getUploadOffset(server, author, uploadUrl)).toBe(0);
});

it.each(['getByteSize', 'read', 'write'])(
  'completes without a new upload after %s fails with 503',
  async operation => {
    const { author, item } = await createReceivedUpload();
    failOnce(operation);

    await postComplete(server, author, item).expect(503);

    expect((await postComplete(server, author, item)).body.status).toBe('published');
  },
);

it('answers 503 to a download that cannot be read', async () => {
  const { member, item } = await createPublishedMedia(server);
  failOnce('read');

  expect((await downloadMedia(server, member, item)).status).toBe(503);
});

it('restarts an upload whose fragments are lost', async () => {
  const { author, item, uploadUrl } = await createReceivedUpload();
  await server.dependencies.storage.deletePrefix(uploadUrl.split('/').at(-1));

  await postComplete(server, author, item).expect(409);

  expect((await uploadFile(server, author, item, photo)).body.status).toBe('published');
});

it('deletes a removed item’s files once storage recovers', async () => {
  const filesBefore = await listLiveFiles();
  const { author, find, item } = await createPublishedMedia(server);
  await patchFind(server, author, find, { removedMediaIds: [item.id] });
  failOnce('deletePrefix');

  await deleteQueuedFiles(server.dependencies);

  expect(await listLiveFiles()).toEqual(filesBefore);
});

it('leaves no file when an item is removed while it is being processed', async () => {
  const filesBefore = await listLiveFiles();
  const { author, find, item } = await createReceivedUpload();
  const { write } = server.dependencies.storage;
  vi.spyOn(server.dependencies.storage, 'write').mockImplementationOnce(async (key, sourcePath) => {
    await patchFind(server, author, find, { removedMediaIds: [item.id] });
    await deleteQueuedFiles(server.dependencies);
    await write(key, sourcePath);
  });

  await postComplete(server, author, item).expect(404);

  expect(await listLiveFiles()).toEqual(filesBefore);
});
