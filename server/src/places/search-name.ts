/** Letters that Unicode decomposition leaves whole. */
const PLAIN_FORM_BY_LETTER: Record<string, string> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ə: 'a',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

const UNDECOMPOSED_LETTER_PATTERN = new RegExp(Object.keys(PLAIN_FORM_BY_LETTER).join('|'), 'g');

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
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\p{M}'’‘ʻʼ`]/gu, '')
    .replaceAll(UNDECOMPOSED_LETTER_PATTERN, letter => PLAIN_FORM_BY_LETTER[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu);
  return (words ?? [])
    .filter(word => word !== 'and')
    .map(word => CANONICAL_WORDS.get(word) ?? word)
    .join(' ');
}
