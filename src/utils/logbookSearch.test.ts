import { buildFind, buildVisit } from '../../test-utils/factories';
import type { Find } from '../services/apiTypes';
import type { Category } from './categories';
import { createLogbook } from './logbook';
import { filterLogbook, listPassages } from './logbookSearch';
import { parseSearchWords } from './search';

const userId = 'chef';

function buildOwnFind(fields: Partial<Find>) {
  return buildFind({ authorId: userId, ...fields });
}

function searchFinds(finds: Find[], query: string, category: Category | null = null) {
  const lastOpenedAt = Object.fromEntries(finds.map(find => [find.id, find.createdAt]));
  return filterLogbook(createLogbook(finds, lastOpenedAt, userId), {
    words: parseSearchWords(query),
    category,
  });
}

describe('filterLogbook', () => {
  it.each([
    'ingredient',
    'supplierName',
    'notesQuality',
    'notesPrice',
    'notesAvailability',
    'notesSourcing',
  ])('matches on %s', field => {
    const find = buildOwnFind({ [field]: 'From Rungis' });

    const matches = searchFinds([buildOwnFind({}), find], 'rungis');

    expect(matches.finds.map(entry => entry.find)).toEqual([find]);
  });

  it('takes words from different fields and from an own visit note', () => {
    const visits = [buildVisit({ userId, note: 'Ask for Odile' })];
    const find = buildOwnFind({ ingredient: 'Lemons', notesQuality: 'Unwaxed', visits });

    const matches = searchFinds([find], 'odile unwaxed lemons');

    expect(Object.values(matches).map(entries => entries.length)).toEqual([1, 1, 1]);
  });

  it("ignores another chef's visit note", () => {
    const find = buildOwnFind({ visits: [buildVisit({ note: 'Rungis' }), buildVisit({ userId })] });

    expect(searchFinds([find], 'rungis')).toEqual({ explored: [], finds: [], visits: [] });
  });

  it("matches a visit on its own note and not on another visit's", () => {
    const visit = buildVisit({ userId, note: 'Rungis' });
    const find = buildFind({ visits: [buildVisit({ userId, note: 'Closed' }), visit] });

    expect(searchFinds([find], 'rungis').visits.map(entry => entry.visit)).toEqual([visit]);
  });

  it('combines the category with the words', () => {
    const sardines = buildOwnFind({ category: 'seafood', supplierName: 'Rungis' });
    const finds = [
      sardines,
      buildOwnFind({ category: 'seafood' }),
      buildOwnFind({ category: 'meat', supplierName: 'Rungis' }),
    ];

    const matches = searchFinds(finds, 'rungis', 'seafood');

    expect(matches.finds.map(entry => entry.find)).toEqual([sardines]);
  });
});

describe('listPassages', () => {
  const visit = buildVisit({ userId, note: 'Ask for Odile' });
  const find = buildFind({
    ingredient: 'Lemons',
    notesQuality: 'Unwaxed lemons',
    notesSourcing: 'Unwaxed, by the crate',
    visits: [buildVisit({ note: 'Odile is away' }), visit],
  });
  const entry = { find, findIndex: 0, date: find.createdAt, visit: null };

  it('is empty when the row already shows the match', () => {
    expect(listPassages(entry, ['lemons'], userId)).toEqual([]);
  });

  it('quotes one note for each word that the row does not show', () => {
    expect(listPassages(entry, ['odile', 'unwaxed'], userId)).toEqual([
      { label: 'Quality', text: 'Unwaxed lemons' },
      { label: 'Your visit', text: 'Ask for Odile' },
    ]);
  });

  it("does not repeat a visit's own note", () => {
    expect(listPassages({ ...entry, visit }, ['odile'], userId)).toEqual([]);
  });
});
