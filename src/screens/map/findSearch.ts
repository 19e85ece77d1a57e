import type { Find } from '../../services/apiTypes';
import { type Coordinates, listNearest } from '../../utils/geo';
import { containsAllWords, getFindSearchText, parseSearchWords } from '../../utils/search';

/** Leaves the ports in sight above the keyboard. */
const MAX_BEST_MATCH_COUNT = 3;

interface FindSearchResult {
  /** Matches in the ingredient come first, and then the nearest. */
  bestMatches: Find[];
  matches: Find[];
}

export function searchFinds(finds: Find[], query: string, origin: Coordinates): FindSearchResult {
  const words = parseSearchWords(query);
  if (words.length === 0) {
    return { bestMatches: [], matches: [] };
  }
  const ingredientMatches: Find[] = [];
  const otherMatches: Find[] = [];
  for (const find of finds) {
    const searchText = getFindSearchText(find);
    if (containsAllWords(searchText, words)) {
      // The ingredient is the first line of the search text.
      const ingredient = searchText.slice(0, searchText.indexOf('\n'));
      (containsAllWords(ingredient, words) ? ingredientMatches : otherMatches).push(find);
    }
  }
  const bestMatches = listNearest(ingredientMatches, origin, MAX_BEST_MATCH_COUNT);
  const remainingCount = MAX_BEST_MATCH_COUNT - bestMatches.length;
  if (remainingCount > 0) {
    bestMatches.push(...listNearest(otherMatches, origin, remainingCount));
  }
  return { bestMatches, matches: ingredientMatches.concat(otherMatches) };
}
