import { isConnectingWord, isFillerWord, isGenericWord, isStreetPrefix } from './address-words.js';
import { isAreaName } from './areas.js';
import { toSearchName } from './search-name.js';

/** An address ends with its town and country, so a longer query loses its first words. */
const MAX_SEGMENT_COUNT = 5;
const MAX_SEGMENT_WORD_COUNT = 12;
export const MAX_PHRASE_WORD_COUNT = 6;
/** Each approximate phrase costs a prefix scan and a trigram scan. */
const MAX_APPROXIMATE_PHRASE_COUNT = 3;
const MIN_APPROXIMATE_LENGTH = 3;

/** A run of consecutive words of the query that might name the town. */
export interface Phrase {
  text: string;
  wordsBefore: string[];
  wordsAfter: string[];
  /** Whether the phrase is all of its comma-separated segment, apart from fillers and an area. */
  fillsSegment: boolean;
}

function isSegmentRemainder(words: string[]): boolean {
  const remainder = words.filter(word => !isFillerWord(word)).join(' ');
  return remainder === '' || isAreaName(remainder) || /^[a-z]{2}$/.test(remainder);
}

function listSegmentPhrases(segments: string[][], segmentIndex: number): Phrase[] {
  const words = segments[segmentIndex] ?? [];
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = maxEnd; end > start; end--) {
      const [head, body, tail] = [words.slice(0, start), words.slice(start, end), words.slice(end)];
      const wordsBefore = [...segments.slice(0, segmentIndex).flat(), ...head];
      const fillsSegment = head.every(isFillerWord) && isSegmentRemainder(tail);
      // "Bar" and "Porto Portugal" name towns; "Simpson Bay" and "Port de Saint Louis" have nouns.
      const isStandalone = fillsSegment && start === 0 && !tail.some(isConnectingWord);
      const isCommonNoun = body.every(isGenericWord) && !isStandalone;
      if (!isCommonNoun && !isStreetPrefix(head)) {
        const wordsAfter = [...tail, ...segments.slice(segmentIndex + 1).flat()];
        phrases.push({ text: body.join(' '), wordsBefore, wordsAfter, fillsSegment });
      }
    }
  }
  return phrases;
}

export function listPhrases(query: string): Phrase[] {
  const segments = query
    .split(/[,;()\n]/)
    .map(toSearchName)
    .filter(Boolean)
    .slice(-MAX_SEGMENT_COUNT)
    .map(segment => segment.split(' ').slice(-MAX_SEGMENT_WORD_COUNT));
  const phrases = segments.flatMap((_, segmentIndex) => listSegmentPhrases(segments, segmentIndex));
  // Keeping only the last of equal phrases bounds the work for a repetitive query.
  return phrases.filter(phrase => phrases.findLast(other => other.text === phrase.text) === phrase);
}

/** Returns the phrases that may be an unfinished or misspelt name. */
export function selectApproximatePhrases(phrases: Phrase[]): Phrase[] {
  return phrases
    .filter(({ text, fillsSegment }) => fillsSegment && text.length >= MIN_APPROXIMATE_LENGTH)
    .filter(({ text, wordsBefore }) => wordsBefore.length === 0 || !isAreaName(text))
    .filter(({ text, wordsAfter }) => wordsAfter.length === 0 || !isGenericWord(text))
    .slice(-MAX_APPROXIMATE_PHRASE_COUNT);
}
