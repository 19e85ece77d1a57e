const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition does not reduce to what people type. */
const REPLACEMENTS: Record<string, string> = {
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
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** The app applies the same rules offline; search-cases.json tests both implementations. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll(COMBINING_ACCENTS, '')
    .replaceAll(REPLACED_CHARACTERS, character => REPLACEMENTS[character] ?? character);
}

/** Joins `fields` with white space, so that no search word matches across two of them. */
export function createSearchText(fields: (string | null)[]): string {
  return normalizeText(fields.filter(Boolean).join('\n'));
}

export function splitSearchWords(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}
