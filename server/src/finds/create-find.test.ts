import { describe, expect, it } from 'vitest';
import { createMember, createOwner } from '../../test-utils/accounts.js';
import {
  buildFind,
  buildMediaItem,
  createFind,
  createFleetWithFind,
  deleteFind,
  getChanges,
  patchFind,
  postFind,
} from '../../test-utils/finds.js';
import { insertPlaces } from '../../test-utils/places.js';
import { useTestServer } from '../../test-utils/test-server.js';

const server = useTestServer();

describe('POST /finds', () => {
  it('stores every field and publishes a text-only find', async () => {
    const author = await createOwner(server);
    const request = buildFind(author, {
      supplierName: "L'Étal d'Agnès",
      notesQuality: 'Thick, fragrant zest 🍋',
      notesPrice: '10% off by the case',
      notesAvailability: 'January to April',
      notesSourcing: "'); DROP TABLE finds; --",
      priceAmount: '12.50',
      priceCurrency: 'EUR',
      priceUnit: 'kg',
      placeLabel: 'Marché Provençal',
      aiAssisted: true,
      createdAt: '2026-03-10T08:00:00.123Z',
    });

    const find = await createFind(server, author, request);

    expect(find).toEqual({
      ...request,
      authorId: author.id,
      status: 'published',
      revision: 1,
      updatedAt: expect.any(String),
      media: [],
      visits: [],
    });
  });

  it('trims text and stores blank text as null', async () => {
    const { find } = await createFleetWithFind(server, { ingredient: ' Yuzu ', supplierName: ' ' });

    expect(find).toMatchObject({ ingredient: 'Yuzu', supplierName: null });
  });

  it('keeps a find with media pending, and sorts the media by order', async () => {
    const media = [buildMediaItem({ order: 4 }), buildMediaItem({ order: 2 })];

    const { find } = await createFleetWithFind(server, { media });

    expect(find.status).toBe('pending_upload');
    expect(find.media).toMatchObject([
      { id: media[1].id, order: 0, uploadState: 'local' },
      { id: media[0].id, order: 1, uploadState: 'local' },
    ]);
  });

  it('fills a missing placeLabel with the nearest town', async () => {
    await insertPlaces(server);

    const { find } = await createFleetWithFind(server, { lat: -17.54, lng: -149.57 });

    expect(find.placeLabel).toContain('Papeete');
  });

  it('leaves placeLabel null in the open ocean', async () => {
    const { find } = await createFleetWithFind(server, { lat: 30, lng: -40 });

    expect(find.placeLabel).toBeNull();
  });

  it('clamps a createdAt in the future', async () => {
    const { find } = await createFleetWithFind(server, { createdAt: '2999-01-01T00:00:00Z' });

    expect(Date.parse(find.createdAt)).toBeLessThanOrEqual(Date.now());
  });

  it.each([
    ['0', 'EUR'],
    ['1500', 'XPF'],
    ['1500.00', 'XPF'],
    ['1.250', 'TND'],
    ['8.75', 'XCG'],
  ])('accepts the price %s %s', async (priceAmount, priceCurrency) => {
    const { find } = await createFleetWithFind(server, { priceAmount, priceCurrency });

    expect(find).toMatchObject({ priceAmount, priceCurrency });
  });

  it.each([
    ['ingredient', { ingredient: '  ' }],
    ['ingredient', { ingredient: 'x'.repeat(81) }],
    ['ingredient', { ingredient: 'a\0b' }],
    ['category', { category: 'fruit' }],
    ['notesQuality', { notesQuality: 'x'.repeat(1001) }],
    ['lat', { lat: 90.1 }],
    ['lng', { lng: undefined }],
    ['id', { id: '1' }],
    ['createdAt', { createdAt: '0000-01-01T00:00:00Z' }],
    ['priceAmount', { priceAmount: '-3', priceCurrency: 'EUR' }],
    ['priceAmount', { priceAmount: '1.234', priceCurrency: 'EUR' }],
    ['priceAmount', { priceAmount: '1500.5', priceCurrency: 'XPF' }],
    ['priceCurrency', { priceAmount: '3' }],
    ['priceCurrency', { priceAmount: '3', priceCurrency: 'ABC' }],
    ['media', { media: Array.from({ length: 7 }, () => buildMediaItem()) }],
  ])('rejects an invalid %s (case %#)', async (field, fields) => {
    const response = await postFind(server, await createOwner(server), fields);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('rejects a fleet that the user is not in', async () => {
    const [author, outsider] = [await createOwner(server), await createOwner(server)];

    const response = await postFind(server, outsider, { fleetId: author.fleetId });

    expect(response.body.code).toBe('fleet_not_found');
  });

  it('stores nothing when a media id belongs to another find', async () => {
    const media = [buildMediaItem()];
    await createFleetWithFind(server, { media });
    const author = await createOwner(server);

    const response = await postFind(server, author, { media });

    expect(response.body.code).toBe('id_conflict');
    expect((await getChanges(server, author)).finds).toEqual([]);
  });
});

describe('a repeated POST /finds', () => {
  it('stores one find with one photo, also when the requests overlap', async () => {
    const author = await createOwner(server);
    const request = buildFind(author, { media: [buildMediaItem()] });

    const finds = await Promise.all([1, 2, 3].map(() => createFind(server, author, request)));

    const { finds: storedFinds } = await getChanges(server, author);
    expect(storedFinds).toMatchObject([{ id: request.id, media: request.media }]);
    expect(finds).toEqual([storedFinds[0], storedFinds[0], storedFinds[0]]);
  });

  it('does not undo a later edit', async () => {
    const { author, find } = await createFleetWithFind(server);
    await patchFind(server, author, find, { ingredient: 'Citrons' });

    const replayedFind = await createFind(server, author, { id: find.id });

    expect(replayedFind.ingredient).toBe('Citrons');
  });

  it('does not restore a deleted find', async () => {
    const { author, find } = await createFleetWithFind(server);
    await deleteFind(server, author, find);

    const response = await postFind(server, author, { id: find.id });

    expect(response.body.code).toBe('find_deleted');
  });

  it.each([
    ['another member', fleetId => createMember(server, fleetId)],
    ['another fleet', () => createOwner(server)],
  ])('is a conflict from %s', async (_title, createOtherUser) => {
    const { find } = await createFleetWithFind(server);

    const response = await postFind(server, await createOtherUser(find.fleetId), { id: find.id });

    expect(response.body.code).toBe('id_conflict');
  });
});
