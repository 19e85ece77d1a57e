import type { Find } from '../../services/apiTypes';
import { getFindSearchText, normalizeText } from '../../utils/search';

/** A word before one of these can make it another food: almond milk is not milk. */
const AMBIGUOUS_NOUNS = new Set([
  'butter',
  'cheese',
  'cream',
  'flour',
  'juice',
  'milk',
  'oil',
  'paste',
  'pepper',
  'sauce',
  'stock',
  'sugar',
  'vinegar',
  'yoghurt',
]);
const PREPARATION_PREFIX = /^(fresh|plain|thinned|ripe|whole) /;
const COMPONENT_SEPARATOR = / (?:and|with|or|plus) |[,+/]/;

function toComparableName(name: string): string {
  return normalizeText(name)
    .replace(/\(.*?\)/g, '')
    .trim()
    .replace(PREPARATION_PREFIX, '')
    .replace(/(?:(o)e)?s$/, '$1');
}

function isSameIngredient(find: Find, name: string): boolean {
  if (!getFindSearchText(find).includes(name)) {
    return false;
  }
  const findName = toComparableName(find.ingredient);
  return findName === name || (!AMBIGUOUS_NOUNS.has(name) && findName.endsWith(` ${name}`));
}

/**
 * Returns the finds of the ingredient that `suggestionName` names, or of one of its components.
 * A find of `missingIngredient` itself is no substitute.
 */
export function listFindsOfSuggestion(
  finds: Find[],
  suggestionName: string,
  missingIngredient: string,
): Find[] {
  const names = [suggestionName, ...suggestionName.split(COMPONENT_SEPARATOR)]
    .map(toComparableName)
    .filter(Boolean);
  const missingName = toComparableName(missingIngredient);
  return finds.filter(
    find =>
      names.some(name => isSameIngredient(find, name)) &&
      toComparableName(find.ingredient) !== missingName,
  );
}
