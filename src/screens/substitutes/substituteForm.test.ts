import { buildSubstituteResult } from '../../../test-utils/substituteFactories';
import { isResultCurrent, validateSubstituteForm } from './substituteForm';

const form = { ingredient: 'Brown sugar', context: '', excludedIngredients: ['Nuts'] };

describe('validateSubstituteForm', () => {
  it.each([
    ['an empty ingredient', 'ingredient', '  ', /^Enter the ingredient/],
    ['a long dish', 'context', 'x'.repeat(201), /1 character too long/],
    ['31 exclusions', 'excludedIngredients', Array(31).fill('celery'), /up to 30/],
    ['a long exclusion', 'excludedIngredients', ['x'.repeat(201)], /200 characters/],
  ])('refuses %s', (_title, name, value, expectedMessage) => {
    expect(validateSubstituteForm({ ...form, [name]: value })).toEqual({
      [name]: expect.stringMatching(expectedMessage),
    });
  });
});

describe('isResultCurrent', () => {
  const result = buildSubstituteResult({
    ingredient: 'Brown sugar',
    excludedIngredients: ['Nuts'],
  });

  it.each([
    [{ ingredient: ' Brown  sugar ' }, true],
    [{ ingredient: 'Honey' }, false],
    [{ context: 'Scones' }, false],
    [{ excludedIngredients: ['Dairy'] }, false],
    [{ excludedIngredients: [] }, false],
  ])('with the change %j is %s', (changes, expected) => {
    expect(isResultCurrent(result, { ...form, ...changes })).toBe(expected);
  });
});
