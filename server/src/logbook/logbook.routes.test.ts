import { describe, expect, it } from 'vitest';
import { createOwner } from '../../test-utils/accounts.js';
import {
  buildMediaItem,
  createFind,
  createFleetWithFind,
  deleteFind,
  insertFinds,
  patchFind,
  postVisit,
  putExplored,
} from '../../test-utils/finds.js';
import { useTestServer } from '../../test-utils/test-server.js';
import searchCases from './search-cases.json' with { type: 'json' };

const server = useTestServer();

function getLogbook(user, query) {
  return server
    .request(user)
    .get('/logbook')
    .query({ entryType: 'finds', ...query });
}

async function listFindIds(user, query) {
  const { body } = await getLogbook(user, query).expect(200);
  return body.entries.map(entry => entry.find.id);
}

/** Creates a find that is in all three of its author's lists. */
async function createVisitedFind(note) {
  const fleet = await createFleetWithFind(server);
  await postVisit(server, fleet.author, fleet.find, { note });
  await putExplored(server, fleet.author, fleet.find);
  return fleet;
}

describe('entries', () => {
  it('lists own finds newest first, including pending ones', async () => {
    const { author, find } = await createFleetWithFind(server, { media: [buildMediaItem()] });
    const olderFind = await createFind(server, author, { createdAt: '2026-01-01T00:00:00Z' });

    expect(await listFindIds(author)).toEqual([find.id, olderFind.id]);
  });

  it('lists an explored find with the time it was opened', async () => {
    const { member, find } = await createFleetWithFind(server);
    await putExplored(server, member, find, '2026-03-10T08:00:00.000Z');

    const { body } = await getLogbook(member, { entryType: 'explored' });

    expect(body).toEqual({
      entries: [{ find, occurredAt: '2026-03-10T08:00:00.000Z', visit: null }],
      nextCursor: null,
    });
  });

  it('lists each visit with its note, newest first', async () => {
    const { author, find } = await createVisitedFind('First');
    await postVisit(server, author, find, { note: 'Second', visitedAt: '2026-04-01T08:00:00Z' });

    const { body } = await getLogbook(author, { entryType: 'visits' });

    expect(body.entries.map(entry => entry.visit.note)).toEqual(['Second', 'First']);
  });

  it('pages through entries with equal times without gaps or repeats', async () => {
    const author = await createOwner(server);
    await insertFinds(server, author, 60);

    const { body: firstPage } = await getLogbook(author);
    const { body: secondPage } = await getLogbook(author, { cursor: firstPage.nextCursor });

    const ids = [...firstPage.entries, ...secondPage.entries].map(entry => entry.find.id);
    expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([60, 60, null]);
  });

  it.each([{ entryType: 'all' }, { cursor: 'x_y' }, { category: 'fruit' }, { search: '\0' }])(
    'rejects the query %j',
    async query => {
      expect((await getLogbook(await createOwner(server), query)).status).toBe(400);
    },
  );
});

describe.each(['explored', 'finds', 'visits'])('the %s list', entryType => {
  it('matches words from the find and an own visit note together', async () => {
    const { author, find } = await createVisitedFind('Ask for Théo');

    expect(await listFindIds(author, { entryType, search: 'theo lemons' })).toEqual([find.id]);
  });

  it('does not match another chef’s visit note', async () => {
    const { author, member, find } = await createVisitedFind();
    await postVisit(server, member, find, { note: 'Ask for Théo' });

    expect(await listFindIds(author, { entryType, search: 'theo' })).toEqual([]);
  });

  it('leaves out another chef’s entries', async () => {
    const { member } = await createVisitedFind();

    expect(await listFindIds(member, { entryType })).toEqual([]);
  });

  it('leaves out a deleted find', async () => {
    const { author, find } = await createVisitedFind();
    await deleteFind(server, author, find);

    expect(await listFindIds(author, { entryType })).toEqual([]);
  });
});

describe('search', () => {
  it.each(searchCases)('$title', async ({ text, query, isMatch }) => {
    const author = await createOwner(server);
    const find = await createFind(server, author, { ingredient: text });

    expect(await listFindIds(author, { search: query })).toEqual(isMatch ? [find.id] : []);
  });

  it.each(['supplierName', 'notesQuality', 'notesPrice', 'notesAvailability', 'notesSourcing'])(
    'matches an edited %s',
    async field => {
      const { author, find } = await createFleetWithFind(server);
      await createFind(server, author, { placeLabel: 'Rungis' });
      await patchFind(server, author, find, { [field]: 'From Rungis' });

      expect(await listFindIds(author, { search: 'Rungis' })).toEqual([find.id]);
    },
  );

  it('combines with the category filter', async () => {
    const { author } = await createFleetWithFind(server, { ingredient: 'Lemons' });
    await createFind(server, author, { ingredient: 'Turbot', category: 'seafood' });
    const sole = await createFind(server, author, {
      ingredient: 'Lemon sole',
      category: 'seafood',
    });

    expect(await listFindIds(author, { search: 'lemon', category: 'seafood' })).toEqual([sole.id]);
  });
});
