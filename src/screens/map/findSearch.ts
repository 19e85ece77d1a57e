import type { Find } from '../../services/apiTypes';
import { type Coordinates, sortByDistance } from '../../utils/geo';
import { containsAllWords, getFindSearchText, parseSearchWords } from '../../utils/search';

/** Returns the finds that match `query`: by ingredient first, and then nearest to `origin`. */
export function searchFinds(finds: Find[], query: string, origin: Coordinates): Find[] {
  const words = parseSearchWords(query);
  if (words.length === 0) {
    return [];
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
  return sortByDistance(ingredientMatches, origin).concat(sortByDistance(otherMatches, origin));
}
