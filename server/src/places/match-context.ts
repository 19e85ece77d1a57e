import { isAddressStart, isFillerWord } from './address-words.js';
import { listAreaNames } from './areas.js';
import { getDistanceKm } from './distance.js';
import type { NameMatch } from './name-matches.js';
import type { Town } from './town.js';
import { isMisspelling } from './typos.js';

/** About the length of Mallorca, so that an island's name qualifies every town on it. */
export const NEARBY_DISTANCE_KM = 100;

/** What the rest of the query says about one match. */
export interface MatchContext {
  /** The query names the town's country or region, or a larger place nearby. */
  isQualified: boolean;
  /** The query has words that neither name nor qualify the town, such as "market". */
  hasOtherWords: boolean;
  /** Some of those words are not fillers: they name a street or a shop, or another place. */
  hasUnknownWords: boolean;
}

export function listTownAreaNames(town: Town): string[] {
  return [town.countryCode, town.regionCode, town.subregionCode].flatMap(listAreaNames);
}

function listNearbyNames(match: NameMatch, exactMatches: NameMatch[]): string[] {
  return exactMatches
    .filter(other => other.phrase !== match.phrase)
    .filter(other => other.kind === 'alias' || other.population >= match.population)
    .filter(other => getDistanceKm(match, other) <= NEARBY_DISTANCE_KM)
    .map(other => other.searchName);
}

/** Returns how many of the first `words` spell all or part of one of `qualifiers`. */
function countQualifierWords(words: string[], qualifiers: string[]): number {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const candidateWords = words.slice(0, wordCount);
    const text = candidateWords.join(' ');
    // The last word of the query can be unfinished.
    const pattern = wordCount === words.length ? ` ${text}` : ` ${text} `;
    const isQualifier = (name: string): boolean =>
      name === text ||
      (!candidateWords.every(isFillerWord) &&
        (` ${name} `.includes(pattern) || isMisspelling(text, name)));
    if (qualifiers.some(isQualifier)) {
      return wordCount;
    }
  }
  return 0;
}

function removeQualifiers(words: string[], qualifiers: string[]): string[] {
  const remainingWords: string[] = [];
  for (let index = 0; index < words.length;) {
    const wordCount = countQualifierWords(words.slice(index), qualifiers);
    if (wordCount === 0) {
      remainingWords.push(...words.slice(index, index + 1));
    }
    index += Math.max(wordCount, 1);
  }
  return remainingWords;
}

/**
 * Returns null if the words after the phrase contradict the match, as in "Cannes, Italy" or
 * "Oxford Street". Words before it never do, because that is where an address has its street.
 */
export function getMatchContext(match: NameMatch, exactMatches: NameMatch[]): MatchContext | null {
  const { wordsBefore, wordsAfter } = match.phrase;
  const areaNames = listTownAreaNames(match);
  const otherWordsAfter = removeQualifiers(wordsAfter, [
    ...areaNames,
    ...listNearbyNames(match, exactMatches),
  ]);
  const firstUnknownIndex = otherWordsAfter.findIndex(word => !isFillerWord(word));
  const isAddressAfter =
    otherWordsAfter.length > 1 &&
    otherWordsAfter.slice(0, firstUnknownIndex + 1).some(isAddressStart);
  if (firstUnknownIndex >= 0 && !isAddressAfter) {
    return null;
  }
  const otherWordsBefore = areaNames.includes(wordsBefore.join(' ')) ? [] : wordsBefore;
  const otherWords = [...otherWordsBefore, ...otherWordsAfter];
  return {
    isQualified: otherWords.length < wordsBefore.length + wordsAfter.length,
    hasOtherWords: otherWords.length > 0,
    hasUnknownWords: !otherWords.every(isFillerWord),
  };
}
