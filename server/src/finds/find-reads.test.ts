import { describe, expect, it } from 'vitest';
import { createOwner } from '../../test-utils/accounts.js';
import {
  buildMediaItem,
  createFind,
  createFleetWithFind,
  deleteFind,
  getFind,
  insertFinds,
} from '../../test-utils/finds.js';
import { useTestServer } from '../../test-utils/test-server.js';

const server = useTestServer();
const WORLD = { west: -180, south: -90, east: 180, north: 90 };

function listFinds(user, box) {
  return server.request(user).get(`/fleets/${user.fleetId}/finds`).query(box);
}

describe('GET /finds/{findId}', () => {
  it('returns a published find to another member', async () => {
    const { member, find } = await createFleetWithFind(server);

    expect(await getFind(server, member, find)).toEqual(find);
  });

  it('hides a pending find from another member', async () => {
    const { member, find } = await createFleetWithFind(server, { media: [buildMediaItem()] });

    expect((await server.request(member).get(`/finds/${find.id}`)).status).toBe(404);
  });
});

describe('GET /fleets/{fleetId}/finds', () => {
  it.each([
    ['a port', { west: 7, south: 43, east: 8, north: 44 }, ['Antibes']],
    ['a box across 180°', { west: 170, south: -25, east: -170, north: -10 }, ['Fiji', 'Tonga']],
    ['a band of latitudes', { ...WORLD, south: -20, north: 0 }, ['Fiji']],
  ])('lists the finds in %s', async (_title, box, expectedNames) => {
    const author = await createOwner(server);
    await createFind(server, author, { ingredient: 'Antibes', lat: 43.58, lng: 7.12 });
    await createFind(server, author, { ingredient: 'Fiji', lat: -18.1, lng: 178.4 });
    await createFind(server, author, { ingredient: 'Tonga', lat: -21.1, lng: -175.2 });

    const { body } = await listFinds(author, box);

    expect(body.finds.map(find => find.ingredient).sort()).toEqual(expectedNames);
  });

  it('leaves out deleted finds, others’ pending finds and other fleets', async () => {
    const { author, member, find } = await createFleetWithFind(server);
    await createFind(server, author, { media: [buildMediaItem()] });
    await deleteFind(server, author, await createFind(server, author));
    await createFleetWithFind(server);

    const { body } = await listFinds(member, WORLD);

    expect(body).toEqual({ finds: [find], hasMore: false });
  });

  it('returns at most 500 finds and reports that there are more', async () => {
    const author = await createOwner(server);
    await insertFinds(server, author, 501);

    const { body } = await listFinds(author, WORLD);

    expect([body.finds.length, body.hasMore]).toEqual([500, true]);
  });

  it.each([{ west: '' }, { east: 181 }, { north: 'x' }, { south: 10, north: 5 }])(
    'rejects the bounds %o',
    async bounds => {
      const response = await listFinds(await createOwner(server), { ...WORLD, ...bounds });

      expect(response.status).toBe(400);
    },
  );
});
