import { isAddressStart, isFillerWord } from './address-words.js';
import { isAreaName, listAreaNames } from './areas.js';
import { getDegreeDeltas, getDistanceKm } from './distance.js';
import type { NameMatch } from './name-matches.js';
import { MAX_PHRASE_WORD_COUNT } from './query-phrases.js';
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

function listNearbyNames(match: NameMatch, referenceMatches: NameMatch[]): string[] {
  const { latDelta } = getDegreeDeltas(match.lat, NEARBY_DISTANCE_KM);
  // The latitude test spares most of the distance calculations, which grow quadratically.
  return referenceMatches
    .filter(reference => Math.abs(reference.lat - match.lat) <= latDelta)
    .filter(reference => reference.phrase !== match.phrase)
    .filter(reference => reference.kind === 'alias' || reference.population >= match.population)
    .filter(reference => getDistanceKm(match, reference) <= NEARBY_DISTANCE_KM)
    .map(reference => reference.searchName);
}

/** Returns how many of the first `words` spell all or part of one of `qualifiers`. */
function countQualifierWords(words: string[], qualifiers: string[]): number {
  for (let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT); wordCount > 0; wordCount--) {
    const candidateWords = words.slice(0, wordCount);
    const text = candidateWords.join(' ');
    const isDistinctive = !candidateWords.every(isFillerWord);
    // The last word of the query can be unfinished.
    const pattern = wordCount === words.length ? ` ${text}` : ` ${text} `;
    const isQualifier = (name: string): boolean =>
      name === text ||
      (isDistinctive && (` ${name} `.includes(pattern) || isMisspelling(text, name)));
    if (qualifiers.some(isQualifier)) {
      return wordCount;
    }
  }
  return 0;
}

/** Whether `words` can name a street or market: "Forville" can, "Seychelles" and "12" cannot. */
function isProperName(words: string[]): boolean {
  return !words.every(isFillerWord) && !isAreaName(words.join(' '));
}

/** Returns null at the first word that is no qualifier, filler or start of an address. */
function readWordsAfter(words: string[], qualifiers: string[]): MatchContext | null {
  const context = { isQualified: false, hasOtherWords: false, hasUnknownWords: false };
  let remainingWords = words;
  while (remainingWords.length > 0) {
    const [word = '', ...followingWords] = remainingWords;
    const qualifierWordCount = countQualifierWords(remainingWords, qualifiers);
    if (qualifierWordCount > 0) {
      context.isQualified = true;
    } else if (isAddressStart(word) && isProperName(followingWords)) {
      const address = ` ${followingWords.join(' ')}`;
      const isQualified =
        context.isQualified || qualifiers.some(name => address.endsWith(` ${name}`));
      return { isQualified, hasOtherWords: true, hasUnknownWords: true };
    } else if (isFillerWord(word)) {
      context.hasOtherWords = true;
    } else {
      return null;
    }
    remainingWords = remainingWords.slice(Math.max(qualifierWordCount, 1));
  }
  return context;
}

/**
 * Returns null if the words after the phrase contradict the match, as in "Cannes, Italy" or
 * "Oxford Street". Words before it never do, because that is where an address has its street.
 * `referenceMatches` are the well-known places that the query names exactly.
 */
export function getMatchContext(
  match: NameMatch,
  referenceMatches: NameMatch[],
): MatchContext | null {
  const { wordsBefore, wordsAfter } = match.phrase;
  const areaNames = listTownAreaNames(match);
  const context = readWordsAfter(wordsAfter, [
    ...areaNames,
    ...listNearbyNames(match, referenceMatches),
  ]);
  if (!context || wordsBefore.length === 0) {
    return context;
  }
  if (areaNames.includes(wordsBefore.join(' '))) {
    return { ...context, isQualified: true };
  }
  return {
    isQualified: context.isQualified,
    hasOtherWords: true,
    hasUnknownWords: context.hasUnknownWords || !wordsBefore.every(isFillerWord),
  };
}
