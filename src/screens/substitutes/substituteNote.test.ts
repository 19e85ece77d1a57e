import { buildSubstituteResult } from '../../../test-utils/substituteFactories';
import { appendToNotes, formatSubstituteNote } from './substituteNote';

it('names the ingredient, the dish and the exclusions, with the reminder to check labels', () => {
  const result = buildSubstituteResult({ context: 'Scones', excludedIngredients: ['Nuts'] });

  expect(formatSubstituteNote(result).split('\n')).toEqual([
    'Substitutes for Buttermilk (Scones, No nuts):',
    '• Kefir: 1:1',
    'Suggested by AI. Always check the label.',
  ]);
});

it('appends up to the limit of 1,000 characters', () => {
  expect(appendToNotes('x'.repeat(993), 'Kefir')).toHaveLength(1000);
});

it('returns null instead of truncating past the limit', () => {
  expect(appendToNotes('x'.repeat(994), 'Kefir')).toBeNull();
});
