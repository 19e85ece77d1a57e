import { describe, expect, it } from 'vitest';
import { namesExclusion } from './exclusions.js';
import { createSubstitutesPrompt } from './substitutes-prompt.js';

it.each([
  ['Toasted pine nuts', 'Nuts'],
  ['Ground almonds', 'Nuts'],
  ['Peanut butter', 'Peanuts'],
  ['Egg yolks', 'Eggs'],
  ['Gluten-free soy sauce', 'Soya'],
  ['Tahini and lemon', 'Sesame'],
  ['Milk with lemon juice', 'milk'],
  ['Crème fraîche', 'creme fraiche'],
])('finds that "%s" names %s', (name, exclusion) => {
  expect(namesExclusion(name, exclusion)).toBe(true);
});

it.each([
  ['Nutmeg', 'Nuts'],
  ['Coconut cream', 'Nuts'],
  ['Butternut squash', 'Nuts'],
  ['Tiger nuts', 'Nuts'],
  ['Nut-free pesto', 'Nuts'],
  ['Dairy-free yoghurt', 'Dairy'],
  ['Non-dairy cream', 'Dairy'],
  ['Egg- and dairy-free mayonnaise', 'Eggs'],
  ['Eggplant', 'Eggs'],
  ['Flax egg', 'Eggs'],
  ['Buckwheat flour', 'Gluten'],
  ['Vegan fish sauce', 'Fish'],
  ['Oat milk', 'milk'],
  ['Butter beans', 'butter'],
  ['Oyster mushrooms', 'oysters'],
  ['Kosher or sea salt', 'Kosher'],
  ['Kefir', '.*'],
])('finds that "%s" does not name %s', (name, exclusion) => {
  expect(namesExclusion(name, exclusion)).toBe(false);
});

describe("the model's reply", () => {
  function parseSuggestions(names) {
    const prompt = createSubstitutesPrompt({ ingredient: 'Pesto', excludedIngredients: ['Nuts'] });
    const suggestions = names.map(name => ({ name, reasoning: 'Rich.', ratio: '1:1' }));
    return prompt.outputSchema.safeParse({ suggestions });
  }

  it('loses a suggestion that names an exclusion', () => {
    const { data } = parseSuggestions(['Pistou', 'Walnut sauce', 'Salsa verde', 'Basil oil']);

    expect(data.suggestions.map(({ name }) => name)).toEqual([
      'Pistou',
      'Salsa verde',
      'Basil oil',
    ]);
  });

  it('fails when fewer than three suggestions remain', () => {
    expect(parseSuggestions(['Pistou', 'Walnut sauce', 'Basil oil']).success).toBe(false);
  });
});
