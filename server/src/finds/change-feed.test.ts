import { expect, it } from 'vitest';
import { createMember, createOwner } from '../../test-utils/accounts.js';
import {
  createFind,
  createFleetWithFind,
  deleteFind,
  getChanges,
  insertFinds,
  patchFind,
  pollChangesDuring,
  postFind,
  postVisit,
} from '../../test-utils/finds.js';
import { holdFleetLock } from '../../test-utils/fleet-lock.js';
import { createPhoto } from '../../test-utils/media-files.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { createPendingFind, uploadFile } from '../../test-utils/uploads.js';
import { Membership } from '../fleets/membership.entity.js';

const server = useTestServer();

it('returns an empty page and the same cursor when nothing changed', async () => {
  const { member, find } = await createFleetWithFind(server);

  const page = await getChanges(server, member, find.revision);

  expect(page).toEqual({ finds: [], deletedFindIds: [], revision: find.revision, hasMore: false });
});

it.each([
  ['an edit', ({ author, find }) => patchFind(server, author, find, { ingredient: 'Limes' })],
  ['a visit', ({ member, find }) => postVisit(server, member, find)],
])('reports %s', async (_title, change) => {
  const fleet = await createFleetWithFind(server);
  const { body: changedFind } = await change(fleet);

  const page = await getChanges(server, fleet.member, fleet.find.revision);

  expect(page).toMatchObject({ finds: [changedFind], revision: changedFind.revision });
});

it('reports a deletion without the content', async () => {
  const { author, member, find } = await createFleetWithFind(server);
  await deleteFind(server, author, find);

  const page = await getChanges(server, member, find.revision);

  expect(page).toMatchObject({ finds: [], deletedFindIds: [find.id] });
});

it('reports a pending find to others only when it is published', async () => {
  const { author, member, find, item } = await createPendingFind(server);
  const laterFind = await createFind(server, author);
  const firstPage = await getChanges(server, member);
  await uploadFile(server, author, item, await createPhoto());

  const secondPage = await getChanges(server, member, firstPage.revision);

  expect(firstPage.finds).toEqual([laterFind]);
  expect(secondPage.finds).toMatchObject([{ id: find.id, status: 'published' }]);
});

it('pages through more than 500 changes', async () => {
  const author = await createOwner(server);
  await insertFinds(server, author, 502);

  const firstPage = await getChanges(server, author);
  const secondPage = await getChanges(server, author, firstPage.revision);

  expect(firstPage).toMatchObject({ revision: 500, hasMore: true });
  expect(secondPage).toMatchObject({
    finds: [{ revision: 501 }, { revision: 502 }],
    hasMore: false,
  });
});

it.each(['-1', '1.5', '', '2147483648'])('rejects the sinceRevision "%s"', async sinceRevision => {
  const user = await createOwner(server);

  const response = await server
    .request(user)
    .get(`/fleets/${user.fleetId}/changes`)
    .query({ sinceRevision });

  expect(response.status).toBe(400);
});

it('lets a polling client miss no change of 8 concurrent writers', async () => {
  const reader = await createOwner(server);
  const expectedFinds = new Map();
  const writeFinds = async () => {
    const writer = await createMember(server, reader.fleetId);
    for (let round = 0; round < 4; round++) {
      const [find, removedFind] = [
        await createFind(server, writer),
        await createFind(server, writer),
      ];
      expectedFinds.set(find.id, (await postVisit(server, writer, find)).body);
      await deleteFind(server, writer, removedFind).expect(204);
    }
  };

  const writes = Promise.all(Array.from({ length: 8 }, writeFinds));
  const cachedFinds = await pollChangesDuring(writes, revision =>
    getChanges(server, reader, revision),
  );

  expect(cachedFinds).toEqual(expectedFinds);
});

it('refuses a write from a member who is removed while it waits for the fleet lock', async () => {
  const { member } = await createFleetWithFind(server);
  const lock = await holdFleetLock(member.fleetId);
  const write = Promise.resolve(postFind(server, member));
  await lock.waitForBlockedProcesses(1);

  await server.dependencies.dataSource.manager.delete(Membership, { userId: member.id });
  await lock.release();

  expect((await write).body.code).toBe('fleet_not_found');
});
