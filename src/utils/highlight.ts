import { normalizeText } from './search';

/** The characters kept before the first match, so that it lands on an excerpt's first line. */
const EXCERPT_LEAD_LENGTH = 24;
const FIRST_NON_ASCII_CHARACTER = '\u0080';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function markMatches(normalizedText: string, words: string[]): Uint8Array {
  const marks = new Uint8Array(normalizedText.length);
  for (const word of words) {
    let index = normalizedText.indexOf(word);
    while (index >= 0) {
      marks.fill(1, index, index + word.length);
      index = normalizedText.indexOf(word, index + word.length);
    }
  }
  return marks;
}

/** Splits `text` into the runs that do and do not match one of the normalised `words`. */
export function splitByMatches(text: string, words: string[]): TextSegment[] {
  const marks = markMatches(normalizeText(text), words);
  const segments: TextSegment[] = [];
  let markIndex = 0;
  for (const character of text) {
    // Normalising changes lengths: "œ" becomes two letters, and a combining accent none.
    const length = character < FIRST_NON_ASCII_CHARACTER ? 1 : normalizeText(character).length;
    const isMatch = marks[markIndex] === 1 || (length > 1 && marks[markIndex + length - 1] === 1);
    const lastSegment = segments.at(-1);
    if (lastSegment && (length === 0 || lastSegment.isMatch === isMatch)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    markIndex += length;
  }
  return segments;
}

/** Returns `text` on one line, starting shortly before its first match of `words`. */
export function createExcerpt(text: string, words: string[]): string {
  const line = text.replace(/\s+/g, ' ');
  const [lead] = splitByMatches(line, words);
  const leadCharacters = lead && !lead.isMatch ? Array.from(lead.text) : [];
  if (!lead || leadCharacters.length <= EXCERPT_LEAD_LENGTH) {
    return line;
  }
  const shortLead = leadCharacters.slice(-EXCERPT_LEAD_LENGTH).join('');
  return `…${shortLead.slice(shortLead.indexOf(' ') + 1)}${line.slice(lead.text.length)}`;
}
