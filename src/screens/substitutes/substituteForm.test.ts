import { addExclusions, getExclusionsError, validateSubstituteForm } from './substituteForm';

describe('addExclusions', () => {
  it.each([
    ['splits a list', [], 'celery, raw onion', ['celery', 'raw onion']],
    ["uses a preset's spelling", [], ' NUTS ', ['Nuts']],
    ['drops a leading "no"', [], 'no mustard', ['mustard']],
    ['skips a repeat', ['Céleri'], 'celeri', ['Céleri']],
    ['ignores empty entries', ['Nuts'], ' , ', ['Nuts']],
  ])('%s', (_title, exclusions, text, expected) => {
    expect(addExclusions(exclusions, text)).toEqual(expected);
  });
});

it('refuses more exclusions than the server accepts', () => {
  const exclusions = Array.from({ length: 31 }, (_, index) => `Ingredient ${index}`);

  expect(getExclusionsError(exclusions)).toMatch(/up to 30/);
});

it('requires an ingredient', () => {
  const errors = validateSubstituteForm({ ingredient: '  ', context: '', excludedIngredients: [] });

  expect(errors.ingredient).toBe("Enter the ingredient that you can't get.");
});
