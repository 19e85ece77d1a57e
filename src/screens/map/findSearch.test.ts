import { ANTIBES, buildFind } from '../../../test-utils/factories';
import { searchFinds } from './findSearch';

it.each([
  { ingredient: 'Crème fraîche' },
  { supplierName: 'La Crèmerie' },
  { notesQuality: 'Thick as CREME' },
])('matches "creme" in %j', fields => {
  const find = buildFind(fields);

  expect(searchFinds([find, buildFind()], ' creme ', ANTIBES).matches).toEqual([find]);
});

it('ranks ingredient matches first, and then by distance', () => {
  const inNotes = buildFind({ ingredient: 'Sardines', notesQuality: 'Good with lemon' });
  const distant = buildFind({ ingredient: 'Amalfi lemons', lat: 40.63, lng: 14.6 });
  const nearby = buildFind({ ingredient: 'Menton lemons' });

  expect(searchFinds([inNotes, distant, nearby], 'lemon', ANTIBES).bestMatches).toEqual([
    nearby,
    distant,
    inNotes,
  ]);
});
