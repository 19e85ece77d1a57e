import { describe, expect, it } from 'vitest';
import { createOwner } from '../../test-utils/accounts.js';
import {
  createFind,
  createFleetWithFind,
  getChanges,
  getFind,
  postFind,
  postVisit,
} from '../../test-utils/finds.js';
import { useIsolatedTestServer } from '../../test-utils/isolated-server.js';
import {
  createPendingFind,
  createPublishedMedia,
  listStoredFiles,
} from '../../test-utils/uploads.js';
import { Membership } from '../fleets/membership.entity.js';
import { deleteQueuedFiles } from '../media/file-deletion.service.js';
import { eraseFleetContent, erasePendingFinds, eraseUserContent } from './erase.service.js';

const server = useIsolatedTestServer();

function runErasure(erase, ...ids) {
  return server.dependencies.dataSource.transaction(manager => erase(manager, ...ids));
}

describe('eraseUserContent', () => {
  it('reports erased finds and visits in the feed, each at its own revision', async () => {
    const { author, member, find } = await createFleetWithFind(server);
    const [secondFind, visitedFind] = [
      await createFind(server, author),
      await createFind(server, member),
    ];
    await postVisit(server, author, visitedFind);
    const { revision } = await getChanges(server, member);

    await runErasure(eraseUserContent, author.id);

    const page = await getChanges(server, member, revision);
    expect(page.deletedFindIds.sort()).toEqual([find.id, secondFind.id].sort());
    expect(page).toMatchObject({
      finds: [{ id: visitedFind.id, visits: [] }],
      revision: revision + 3,
    });
  });

  it('reaches a fleet that the user has left', async () => {
    const { author, member, find } = await createFleetWithFind(server);
    await postVisit(server, member, find);
    await server.dependencies.dataSource.manager.delete(Membership, { userId: member.id });

    await runErasure(eraseUserContent, member.id);

    expect((await getFind(server, author, find)).visits).toEqual([]);
  });
});

it.each([
  ['eraseUserContent', eraseUserContent, 'id'],
  ['eraseFleetContent', eraseFleetContent, 'fleetId'],
])('%s leaves no find and no file', async (_title, erase, idName) => {
  const { author } = await createPublishedMedia(server);

  await runErasure(erase, author[idName]);
  await deleteQueuedFiles(server.dependencies);

  expect((await getChanges(server, author)).finds).toEqual([]);
  expect(await listStoredFiles(server)).toEqual([]);
});

describe('erasePendingFinds', () => {
  it('keeps the published finds', async () => {
    const { author } = await createPendingFind(server);
    const publishedFind = await createFind(server, author);

    await runErasure(erasePendingFinds, author.fleetId, author.id);

    expect((await getChanges(server, author)).finds).toEqual([publishedFind]);
  });

  it('frees the ids for another fleet', async () => {
    const { author, find, item } = await createPendingFind(server);
    await runErasure(erasePendingFinds, author.fleetId, author.id);

    const response = await postFind(server, await createOwner(server), {
      id: find.id,
      media: [item],
    });

    expect(response.status).toBe(201);
  });
});
