import { addExclusions, describeExclusion } from './exclusions';

describe('addExclusions', () => {
  it.each([
    ['splits a list', [], 'celery, raw onion', ['celery', 'raw onion']],
    ["uses a preset's spelling", [], ' NUTS ', ['Nuts']],
    ['drops a leading "no"', [], 'no mustard', ['mustard']],
    ['drops a trailing "free"', [], 'gluten-free, dairy free', ['Gluten', 'Dairy']],
    ['skips a repeat', ['Céleri'], 'celeri', ['Céleri']],
    ['ignores empty entries', ['Nuts'], ' , ', ['Nuts']],
  ])('%s', (_title, exclusions, text, expected) => {
    expect(addExclusions(exclusions, text)).toEqual(expected);
  });
});

describe('describeExclusion', () => {
  it.each([
    ['Nuts', 'No nuts'],
    ['Vegan', 'Vegan'],
    ['MSG', 'Avoid MSG'],
  ])('formats %s as "%s"', (exclusion, expected) => {
    expect(describeExclusion(exclusion)).toBe(expected);
  });
});
