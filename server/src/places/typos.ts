import { distance } from 'fastest-levenshtein';

export const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_EDIT_COUNT = 2;

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** Whether `text` is `name` with no more edits than its length permits. */
export function isMisspelling(text: string, name: string): boolean {
  const lengthDifference = Math.abs(text.length - name.length);
  if (text.length < MIN_LENGTH_FOR_ONE_TYPO || lengthDifference > MAX_EDIT_COUNT) {
    return false;
  }
  const editCount = distance(text, name);
  // Levenshtein distance counts one transposition as two edits.
  const isTransposition = editCount === 2 && sortLetters(text) === sortLetters(name);
  const maxEditCount =
    text.length >= MIN_LENGTH_FOR_TWO_TYPOS && text[0] === name[0] ? MAX_EDIT_COUNT : 1;
  return editCount <= maxEditCount || isTransposition;
}
