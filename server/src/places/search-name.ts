/** Letters that Unicode decomposition leaves whole. */
const ASCII_BY_LETTER: Record<string, string> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

const CANONICAL_WORDS = new Map([
  ['saint', 'st'],
  ['sint', 'st'],
  ['sainte', 'ste'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pto', 'puerto'],
  ['harbor', 'harbour'],
  ['hbr', 'harbour'],
  ['ayios', 'agios'],
  ['ayia', 'agia'],
]);

/**
 * Returns the form in which names are stored and queries are matched: lower-case words without
 * accents or punctuation, so "Saint-Tropez" and "st. tropez" are both "st tropez".
 */
export function toSearchName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\p{M}'’‘ʻʼ`]/gu, '')
    .replaceAll(/[^ -~]/g, letter => ASCII_BY_LETTER[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => word !== '' && word !== 'and')
    .map(word => CANONICAL_WORDS.get(word) ?? word)
    .join(' ');
}
