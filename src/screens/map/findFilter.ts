import type { Find } from '../../services/apiTypes';
import { type Category, CATEGORY_LABELS } from '../../utils/categories';
import { containsAllWords, getFindSearchText, parseSearchWords } from '../../utils/search';
import { joinParts } from '../../utils/text';

export interface FindFilter {
  query: string;
  /** Empty means every category. */
  categories: Category[];
  isMineOnly: boolean;
}

export const EMPTY_FILTER: FindFilter = { query: '', categories: [], isMineOnly: false };

export function filterFinds(finds: Find[], filter: FindFilter, userId: string | null): Find[] {
  const { categories, isMineOnly } = filter;
  const words = parseSearchWords(filter.query);
  if (categories.length === 0 && !isMineOnly && words.length === 0) {
    return finds;
  }
  return finds.filter(
    find =>
      (categories.length === 0 || categories.includes(find.category)) &&
      (!isMineOnly || find.authorId === userId) &&
      (words.length === 0 || containsAllWords(getFindSearchText(find), words)),
  );
}

export function toggleCategory(filter: FindFilter, category: Category): FindFilter {
  const categories = filter.categories.includes(category)
    ? filter.categories.filter(other => other !== category)
    : [...filter.categories, category];
  return { ...filter, categories };
}

/** Resets what the filter sheet sets, and keeps the search. */
export function resetSheetFilter({ query }: FindFilter): FindFilter {
  return { ...EMPTY_FILTER, query };
}

/** Formats "Seafood, Spice · Mine only", or returns null when the filter sheet sets nothing. */
export function describeSheetFilter({ categories, isMineOnly }: FindFilter): string | null {
  const categoryLabels = categories.map(category => CATEGORY_LABELS[category]).join(', ');
  return joinParts(categoryLabels, isMineOnly && 'Mine only') || null;
}
