import { expect, it } from 'vitest';
import { createOwner } from '../../test-utils/accounts.js';
import {
  createFind,
  createFleetWithFind,
  deleteFind,
  putExplored,
} from '../../test-utils/finds.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { ExploredEntry } from './explored-entry.entity.js';

const server = useTestServer();
const EARLIER_TIME = '2026-03-10T08:00:00.000Z';
const LATER_TIME = '2026-03-12T08:00:00.000Z';

async function getEntries(user, query = {}) {
  return (await server.request(user).get('/explored-entries').query(query).expect(200)).body;
}

it.each([
  [EARLIER_TIME, LATER_TIME],
  [LATER_TIME, EARLIER_TIME],
])('keeps one entry with the later time of %s and %s', async (firstTime, secondTime) => {
  const { member, find } = await createFleetWithFind(server);

  await putExplored(server, member, find, firstTime).expect(204);
  await putExplored(server, member, find, secondTime).expect(204);

  expect((await getEntries(member)).entries).toEqual([
    { findId: find.id, lastOpenedAt: LATER_TIME },
  ]);
});

it('clamps a time in the future', async () => {
  const { member, find } = await createFleetWithFind(server);
  await putExplored(server, member, find, '2999-01-01T00:00:00Z');

  const { entries } = await getEntries(member);

  expect(Date.parse(entries[0].lastOpenedAt)).toBeLessThanOrEqual(Date.now());
});

it('lists what was written after the last sync, even if it was opened long before', async () => {
  const { author, member, find } = await createFleetWithFind(server);
  await putExplored(server, member, find, LATER_TIME);
  const { manager } = server.dependencies.dataSource;
  await manager.update(ExploredEntry, { findId: find.id }, { updatedAt: LATER_TIME });
  const { syncedAt } = await getEntries(member);
  const otherFind = await createFind(server, author);
  await putExplored(server, member, otherFind, EARLIER_TIME);

  const { entries } = await getEntries(member, { updatedSince: syncedAt });

  expect(entries).toEqual([{ findId: otherFind.id, lastOpenedAt: EARLIER_TIME }]);
});

it('keeps entries private', async () => {
  const { author, member, find } = await createFleetWithFind(server);
  await putExplored(server, member, find);

  expect((await getEntries(author)).entries).toEqual([]);
});

it('is 410 for a deleted find', async () => {
  const { author, member, find } = await createFleetWithFind(server);
  await deleteFind(server, author, find);

  expect((await putExplored(server, member, find)).status).toBe(410);
});

it('rejects an invalid lastOpenedAt', async () => {
  const { member, find } = await createFleetWithFind(server);

  expect((await putExplored(server, member, find, 'today')).status).toBe(400);
});

it('rejects an invalid updatedSince', async () => {
  const user = await createOwner(server);

  expect((await server.request(user).get('/explored-entries?updatedSince=1')).status).toBe(400);
});
