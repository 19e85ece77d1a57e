import { buildFind, buildVisit } from '../../../test-utils/factories';
import { createNewDraft, type DraftFields } from '../../store/drafts/draft';
import { createRows, filterDrafts } from './logbookRows';

function buildEntry(date: Date) {
  return { find: buildFind(), findIndex: 0, date: date.toISOString(), visit: null };
}

function buildDraft(fields: Partial<DraftFields>) {
  const draft = createNewDraft('draft');
  return { ...draft, fields: { ...draft.fields, ...fields } };
}

it("groups entries by month in the phone's time zone", () => {
  const entries = [
    new Date(2027, 1, 9),
    new Date(2027, 1, 1, 0, 0),
    new Date(2027, 0, 31, 23, 59),
    new Date(2026, 0, 15),
  ].map(buildEntry);

  expect(createRows('explored', entries, [], false)).toEqual([
    { heading: 'February 2027' },
    entries[0],
    entries[1],
    { heading: 'January 2027' },
    entries[2],
    { heading: 'January 2026' },
    entries[3],
  ]);
});

it('groups visits by their calendar date', () => {
  const entries = ['2027-02-02', '2027-02-01', '2027-01-31'].map(date => ({
    find: buildFind(),
    findIndex: 0,
    date,
    visit: buildVisit({ visitDate: date }),
  }));

  expect(createRows('visits', entries, [], false)).toEqual([
    { heading: 'February 2027' },
    entries[0],
    entries[1],
    { heading: 'January 2027' },
    entries[2],
  ]);
});

it('lists drafts in My finds only', () => {
  const drafts = [buildDraft({})];

  expect(createRows('finds', [], drafts, false)).toEqual([{ heading: 'Drafts' }, ...drafts]);
  expect(createRows('explored', [], drafts, false)).toEqual([]);
});

it.each([
  ['finds', 1, '1 find matches'],
  ['visits', 2, '2 visits match'],
] as const)('heads a search in %s with its count', (tab, length, heading) => {
  const entries = Array.from({ length }, () => buildEntry(new Date()));

  expect(createRows(tab, entries, [], true)).toEqual([{ heading }, ...entries]);
});

it('filters drafts by their text and category', () => {
  const match = buildDraft({ notesSourcing: 'Rungis', category: 'meat' });
  const drafts = [match, buildDraft({ notesSourcing: 'Rungis' }), buildDraft({ category: 'meat' })];

  expect(filterDrafts(drafts, { words: ['rungis'], category: 'meat' })).toEqual([match]);
});
