import { distance } from 'fastest-levenshtein';

export const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** Whether `text` is `name` with no more edits than its length permits. */
export function isMisspelling(text: string, name: string): boolean {
  if (text.length < MIN_LENGTH_FOR_ONE_TYPO) {
    return false;
  }
  const editCount = distance(text, name);
  // Levenshtein distance counts one transposition as two edits.
  const isTransposition = editCount === 2 && sortLetters(text) === sortLetters(name);
  const maxEditCount = text.length >= MIN_LENGTH_FOR_TWO_TYPOS && text[0] === name[0] ? 2 : 1;
  return editCount <= maxEditCount || isTransposition;
}
