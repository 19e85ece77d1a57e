import Papa from 'papaparse';
import { buildFind, buildVisit } from '../../test-utils/factories';
import type { Find } from '../services/apiTypes';
import { createLogbook } from './logbook';
import { formatLogbookCsv } from './logbookCsv';

const userId = 'chef';

function exportFind(fields: Partial<Find>) {
  const { entries } = createLogbook([buildFind({ authorId: userId, ...fields })], {}, userId);
  return formatLogbookCsv(entries);
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, unknown>>(csv, { header: true, dynamicTyping: true }).data;
}

it('starts with the UTF-8 byte order mark that Excel needs for accents', () => {
  expect([...Buffer.from(exportFind({})).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each(['Crème fraîche, 35%', 'The "best" one; truly', 'One\nTwo\r\nThree', '築地 🐟', 'a = b'])(
  'keeps the note %j unchanged',
  note => {
    expect(parseRows(exportFind({ notesQuality: note }))).toMatchObject([{ Quality: note }]);
  },
);

it.each(['=1+1', '+33 4 93', '-10% on Friday', '@odile', '=1+1\nSecond line', ' =1+1', '＝1+1'])(
  'keeps the note %j from being read as a formula',
  note => {
    expect(parseRows(exportFind({ notesQuality: note }))).toMatchObject([{ Quality: `'${note}` }]);
  },
);

it('writes negative coordinates and decimal amounts as numbers', () => {
  const csv = exportFind({ lat: -17.535, lng: -149.5696, priceAmount: '1.125' });

  expect(csv).toContain(',-17.535,-149.5696,1.125,');
});

it.each([
  ['0.00', 0],
  [null, null],
])('writes the amount %s as %s', (priceAmount, expected) => {
  expect(parseRows(exportFind({ priceAmount }))).toMatchObject([{ Price: expected }]);
});

it("dates a find in the phone's time zone", () => {
  const createdAt = new Date(2027, 0, 5, 0, 10).toISOString();

  expect(parseRows(exportFind({ createdAt }))).toMatchObject([{ Date: '2027-01-05' }]);
});

it("exports the chef's visit to another chef's find, without that chef's notes", () => {
  const visits = [
    buildVisit({ note: 'Not mine' }),
    buildVisit({ userId, visitDate: '2026-03-10', outcome: 'not_found', note: 'Stall closed' }),
  ];

  const rows = parseRows(exportFind({ authorId: 'other', notesQuality: 'Theirs', visits }));

  expect(rows).toMatchObject([
    {
      Entry: 'Visit',
      Date: '2026-03-10',
      Ingredient: 'Menton lemons',
      Quality: null,
      'Visit outcome': 'Not there',
      'Visit note': 'Stall closed',
    },
  ]);
});
