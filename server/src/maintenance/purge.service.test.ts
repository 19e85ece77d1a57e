import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import {
  createFleetWithFind,
  deleteFind,
  getChanges,
  getFind,
  postFind,
} from '../../test-utils/finds.js';
import { useIsolatedTestServer } from '../../test-utils/isolated-server.js';
import { createPhoto } from '../../test-utils/media-files.js';
import {
  createPendingFind,
  createPublishedMedia,
  createUpload,
  getUploadOffset,
  listStoredFiles,
  patchUpload,
  uploadFile,
} from '../../test-utils/uploads.js';
import { DailyUsage } from '../ai/daily-usage.entity.js';
import { EmailCode } from '../auth/email-code.entity.js';
import { Session } from '../auth/session.entity.js';
import { RateLimitCounter } from '../common/rate-limit.entity.js';
import { Find } from '../finds/find.entity.js';
import { FileDeletion } from '../media/file-deletion.entity.js';
import { MediaItem } from '../media/media-item.entity.js';
import { purgeExpiredData } from './purge.service.js';

const server = useIsolatedTestServer();
const DAY_MS = 86_400_000;

const getManager = () => server.dependencies.dataSource.manager;
const addDays = dayCount => new Date(Date.now() + dayCount * DAY_MS);

/** Purges twice at once, as two instances do, and returns the files that remain. */
async function runPurge() {
  await Promise.all([1, 2].map(() => purgeExpiredData(server.dependencies)));
  return listStoredFiles(server);
}

async function deleteFindDaysAgo({ author, find }, dayCount) {
  await deleteFind(server, author, find);
  await getManager().update(Find, find.id, { deletedAt: addDays(-dayCount) });
}

async function createIdleUpload(dayCount) {
  const fleet = await createPendingFind(server);
  const uploadUrl = await createUpload(server, fleet.author, fleet.item, 1000);
  await patchUpload(server, fleet.author, uploadUrl, Buffer.alloc(100));
  await getManager().update(MediaItem, fleet.item.id, { uploadUpdatedAt: addDays(-dayCount) });
  return { ...fleet, uploadUrl };
}

describe('deleted finds', () => {
  it.each([
    [29, true],
    [31, false],
  ])('after %i days the row and files exist: %s', async (dayCount, isKept) => {
    const filesBefore = await runPurge();
    const fleet = await createPublishedMedia(server);
    await deleteFindDaysAgo(fleet, dayCount);

    const files = await runPurge();

    expect(await getManager().existsBy(Find, { id: fleet.find.id })).toBe(isKept);
    expect(files.length > filesBefore.length).toBe(isKept);
  });

  it('keeps a find that is old but not deleted', async () => {
    const { member, find } = await createFleetWithFind(server, { createdAt: addDays(-400) });

    await runPurge();

    expect(await getFind(server, member, find)).toEqual(find);
  });

  it('still reports a purged find to a phone that was off', async () => {
    const fleet = await createFleetWithFind(server);
    await deleteFindDaysAgo(fleet, 31);

    await runPurge();

    const page = await getChanges(server, fleet.member, fleet.find.revision);
    expect(page.deletedFindIds).toEqual([fleet.find.id]);
  });

  it('answers a late create with 410 and a late delete with 204', async () => {
    const { author, find } = await createFleetWithFind(server);
    await deleteFindDaysAgo({ author, find }, 31);

    await runPurge();

    expect((await postFind(server, author, { id: find.id })).status).toBe(410);
    expect((await deleteFind(server, author, find)).status).toBe(204);
  });
});

it('empties a deletion queue that is longer than one batch', async () => {
  const deletions = Array.from({ length: 250 }, () => ({ storageKey: randomUUID() }));
  await getManager().insert(FileDeletion, deletions);

  await runPurge();

  expect(await getManager().count(FileDeletion)).toBe(0);
});

it('deletes the files that are queued behind an undeletable one', async () => {
  const deletions = Array.from({ length: 150 }, () => ({ storageKey: randomUUID() }));
  await getManager().insert(FileDeletion, deletions);
  await getManager().insert(FileDeletion, { storageKey: 'undeletable' });
  const deletePrefix = vi
    .spyOn(server.dependencies.storage, 'deletePrefix')
    .mockImplementation(async prefix => {
      if (prefix === 'undeletable') {
        throw new Error('Permission denied');
      }
    });
  onTestFinished(() => deletePrefix.mockRestore());

  await runPurge();

  expect(await getManager().find(FileDeletion)).toMatchObject([{ storageKey: 'undeletable' }]);
});

describe('upload fragments', () => {
  it('keeps only the processed files of a completed upload', async () => {
    const filesBefore = await runPurge();
    await createPublishedMedia(server);

    expect((await runPurge()).sort()).toEqual([...filesBefore, 'full', 'thumbnail'].sort());
  });

  it('keeps an upload that has been idle for 29 days', async () => {
    const { author, uploadUrl } = await createIdleUpload(29);

    await runPurge();

    expect(await getUploadOffset(server, author, uploadUrl)).toBe(100);
  });

  it('discards an upload that has been idle for 31 days and lets it start again', async () => {
    const filesBefore = await runPurge();
    const { author, find, item } = await createIdleUpload(31);

    expect(await runPurge()).toEqual(filesBefore);
    expect((await getFind(server, author, find)).media[0].uploadState).toBe('local');
    expect((await uploadFile(server, author, item, await createPhoto())).status).toBe(200);
  });
});

it.each([
  [
    'sign-in codes',
    EmailCode,
    (_userId, days) => ({ email: `${days}`, codeHash: '', expiresAt: addDays(days) }),
  ],
  [
    'sessions',
    Session,
    (userId, days) => ({ tokenHash: `${days}`, userId, lastUsedAt: addDays(days - 180) }),
  ],
  [
    'rate limits',
    RateLimitCounter,
    (_userId, days) => ({ key: `${days}`, expire: addDays(days).getTime() }),
  ],
  [
    'daily usage',
    DailyUsage,
    (userId, days) => ({
      userId,
      feature: 'analysis',
      usageDate: addDays(days - 7),
      requestCount: 1,
    }),
  ],
])('deletes only the expired %s', async (_title, entity, buildRowExpiringIn) => {
  const { id } = await createUser(server);
  const [expiredRow, liveRow] = [buildRowExpiringIn(id, -2), buildRowExpiringIn(id, 2)];
  const repository = getManager().getRepository(entity);
  await repository.insert([expiredRow, liveRow]);

  await runPurge();

  const hasRow = row => repository.existsBy(repository.metadata.getEntityIdMap(row));
  expect([await hasRow(expiredRow), await hasRow(liveRow)]).toEqual([false, true]);
});
