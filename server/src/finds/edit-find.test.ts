import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../../test-utils/accounts.js';
import {
  buildMediaItem,
  createFleetWithFind,
  deleteFind,
  getFind,
  patchFind,
} from '../../test-utils/finds.js';
import { insertPlaces } from '../../test-utils/places.js';
import { useTestServer } from '../../test-utils/test-server.js';

const server = useTestServer();

const buildMedia = count => Array.from({ length: count }, () => buildMediaItem());
const getIds = items => items.map(item => item.id);

describe('PATCH /finds/{findId}', () => {
  it('changes only the given fields and raises the revision', async () => {
    const { author, find } = await createFleetWithFind(server, {
      supplierName: 'Agnès',
      notesQuality: 'Fragrant',
      placeLabel: 'Old town',
      aiAssisted: true,
    });

    const { body } = await patchFind(server, author, find, {
      category: 'other',
      notesQuality: null,
    });

    expect(body).toEqual({
      ...find,
      category: 'other',
      notesQuality: null,
      revision: find.revision + 1,
      updatedAt: expect.any(String),
    });
  });

  it('ignores fields that are not editable', async () => {
    const { author, member, find } = await createFleetWithFind(server);

    const { body } = await patchFind(server, author, find, {
      authorId: member.id,
      status: 'deleted',
    });

    expect(body).toMatchObject({ authorId: author.id, status: 'published' });
  });

  it.each([
    ['looks up the label of a new position', {}, 'Palma'],
    ['keeps the label sent with a new position', { placeLabel: 'Olivar' }, 'Olivar'],
  ])('%s', async (_title, fields, expectedLabel) => {
    await insertPlaces(server);
    const { author, find } = await createFleetWithFind(server, { placeLabel: 'Antibes' });

    const { body } = await patchFind(server, author, find, { lat: 39.57, lng: 2.65, ...fields });

    expect(body.placeLabel).toContain(expectedLabel);
  });

  it.each([{ priceCurrency: null }, { priceCurrency: 'XPF' }, { ingredient: null }])(
    'rejects %o for a find that costs 12.50 EUR',
    async fields => {
      const price = { priceAmount: '12.50', priceCurrency: 'EUR' };
      const { author, find } = await createFleetWithFind(server, price);

      await patchFind(server, author, find, fields).expect(400);

      expect(await getFind(server, author, find)).toEqual(find);
    },
  );

  it('refuses another member', async () => {
    const { member, find } = await createFleetWithFind(server);

    const response = await patchFind(server, member, find, { ingredient: 'Limes' });

    expect([response.status, response.body.code]).toEqual([403, 'not_author']);
  });

  it('answers 410 for a deleted find', async () => {
    const { author, find } = await createFleetWithFind(server);
    await deleteFind(server, author, find);

    const response = await patchFind(server, author, find, { ingredient: 'Limes' });

    expect([response.status, response.body.code]).toEqual([410, 'find_deleted']);
  });
});

describe('media changes', () => {
  it('removes, adds and reorders in one request that is safe to repeat', async () => {
    const [media, addedMedia] = [buildMedia(6), buildMedia(1)];
    const { author, find } = await createFleetWithFind(server, { media });
    const changes = {
      addedMedia,
      removedMediaIds: [media[0].id],
      mediaOrder: [addedMedia[0].id, randomUUID()],
    };
    await patchFind(server, author, find, changes).expect(200);

    const { body } = await patchFind(server, author, find, changes);

    expect(getIds(body.media)).toEqual(getIds([...addedMedia, ...media.slice(1)]));
    expect(body.media.map(item => item.order)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('refuses a seventh item', async () => {
    const { author, find } = await createFleetWithFind(server, { media: buildMedia(6) });

    const response = await patchFind(server, author, find, { addedMedia: buildMedia(1) });

    expect(response.body.code).toBe('too_many_media_items');
  });

  it('publishes the find when its last outstanding item is removed', async () => {
    const { author, find } = await createFleetWithFind(server, { media: buildMedia(1) });

    const { body } = await patchFind(server, author, find, { removedMediaIds: getIds(find.media) });

    expect(body).toMatchObject({ status: 'published', media: [] });
  });

  it('keeps a published find visible and hides its outstanding media from others', async () => {
    const { author, member, find } = await createFleetWithFind(server);

    const { body } = await patchFind(server, author, find, { addedMedia: buildMedia(1) });

    expect(body.media).toHaveLength(1);
    expect(await getFind(server, member, find)).toMatchObject({ status: 'published', media: [] });
  });

  it('does not remove an item of another find', async () => {
    const other = await createFleetWithFind(server, { media: buildMedia(1) });
    const { author, find } = await createFleetWithFind(server);

    await patchFind(server, author, find, { removedMediaIds: getIds(other.find.media) });

    expect(await getFind(server, other.author, other.find)).toEqual(other.find);
  });
});

describe('DELETE /finds/{findId}', () => {
  it('succeeds when repeated', async () => {
    const { author, find } = await createFleetWithFind(server);
    await deleteFind(server, author, find);

    expect((await deleteFind(server, author, find)).status).toBe(204);
  });

  it('hides the find', async () => {
    const { author, find } = await createFleetWithFind(server);

    await deleteFind(server, author, find).expect(204);

    expect((await server.request(author).get(`/finds/${find.id}`)).status).toBe(404);
  });

  it('refuses another member', async () => {
    const { member, find } = await createFleetWithFind(server);

    expect((await deleteFind(server, member, find)).status).toBe(403);
  });

  it('does not reveal a deleted find to another fleet', async () => {
    const { author, find } = await createFleetWithFind(server);
    await deleteFind(server, author, find);

    expect((await deleteFind(server, await createOwner(server), find)).status).toBe(404);
  });
});
