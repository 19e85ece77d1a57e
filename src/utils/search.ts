const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};

/** Folds case and accents, by the same rules as the server's logbook search. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036fœæßøđłıς‘’]/g, character => LETTER_REPLACEMENTS[character] ?? '');
}

export function parseSearchWords(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

export function containsAllWords(normalizedText: string, words: string[]): boolean {
  return words.every(word => normalizedText.includes(word));
}

interface SearchableFind {
  ingredient: string;
  supplierName: string | null;
  notesQuality: string | null;
  notesPrice: string | null;
  notesAvailability: string | null;
  notesSourcing: string | null;
}

const searchTextByFind = new WeakMap<SearchableFind, string>();

/** Returns the normalised ingredient, supplier and notes, computed once for each find object. */
export function getFindSearchText(find: SearchableFind): string {
  let searchText = searchTextByFind.get(find);
  if (searchText === undefined) {
    const { ingredient, supplierName, notesQuality, notesPrice, notesAvailability, notesSourcing } =
      find;
    searchText = normalizeText(
      [ingredient, supplierName, notesQuality, notesPrice, notesAvailability, notesSourcing].join(
        '\n',
      ),
    );
    searchTextByFind.set(find, searchText);
  }
  return searchText;
}
