import { z } from 'zod';
import { toSearchName } from '../../src/places/search-name.js';
import type { SubstituteResultResponse } from '../../src/substitutes/substitutes.schemas.js';
import fixtures from './substitute-fixtures.json' with { type: 'json' };

type Suggestion = SubstituteResultResponse['suggestions'][number];

const MIN_SUGGESTION_COUNT = 3;
const MAX_SUGGESTION_COUNT = 4;

const inputSchema = z.object({ ingredient: z.string(), avoid: z.array(z.string()) });

/** The fixture tags that an exclusion rules out, besides a tag of its own name. */
const TAGS_BY_EXCLUSION = new Map([
  ['vegan', ['dairy', 'egg', 'meat', 'pork', 'fish', 'shellfish', 'honey']],
  ['vegetarian', ['meat', 'pork', 'fish', 'shellfish']],
  ['pescatarian', ['meat', 'pork']],
  ['halal', ['pork', 'alcohol']],
  ['kosher', ['pork', 'shellfish']],
  ['meat', ['pork']],
  ['seafood', ['fish', 'shellfish']],
  ['crustacean', ['shellfish']],
  ['mollusc', ['shellfish']],
  ['milk', ['dairy']],
  ['lactose', ['dairy']],
  ['wheat', ['gluten']],
  ['soya', ['soy']],
  ['peanut', ['nut']],
]);

function toSingularWords(text: string): string[] {
  return toSearchName(text)
    .split(' ')
    .map(word => word.replace(/(?<=[io])es$|s$/, ''));
}

/** The English head noun comes last, so "lemon sole" is not lemon and "Menton lemons" is. */
function findCandidates(ingredient: string): (typeof fixtures)[number]['suggestions'] {
  const text = ` ${toSingularWords(ingredient).join(' ')}`;
  const fixture = fixtures.find(({ names }) =>
    names.some(name => text.endsWith(` ${toSingularWords(name).join(' ')}`)),
  );
  return fixture?.suggestions ?? [];
}

function createSampleSuggestion(index: number): Suggestion {
  return {
    name: `Sample substitute ${index + 1}`,
    reasoning: 'Sample text from the development stand-in, which has no further fixture to offer.',
    ratio: 'Sample ratio',
  };
}

/** Returns the fixture's suggestions that pass the exclusions, padded with marked sample text. */
export function findSubstituteFixture(input: unknown): { suggestions: Suggestion[] } {
  const { ingredient, avoid } = inputSchema.parse(input);
  const excludedWords = avoid
    .flatMap(toSingularWords)
    .flatMap(word => [word, ...(TAGS_BY_EXCLUSION.get(word) ?? [])]);
  const suggestions = findCandidates(ingredient)
    .filter(({ name, tags }) =>
      [...toSingularWords(name), ...tags].every(word => !excludedWords.includes(word)),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, reasoning, ratio }) => ({ name, reasoning, ratio }));
  while (suggestions.length < MIN_SUGGESTION_COUNT) {
    suggestions.push(createSampleSuggestion(suggestions.length));
  }
  return { suggestions };
}
