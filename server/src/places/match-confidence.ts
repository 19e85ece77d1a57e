import { isAddressWord, isFillerWord, isMarketWord, isSaintWord } from './address-words.js';
import { isAreaName } from './areas.js';
import { listTownAreaNames, type MatchContext, NEARBY_DISTANCE_KM } from './match-context.js';
import type { NameMatch } from './name-matches.js';
import { MIN_CITY_POPULATION } from './town.js';

const MIN_TOWN_POPULATION = 50_000;

/** The looser the match, the better known a town must be for it to be the one meant. */
function getMinPopulation({ matchType, phrase }: NameMatch, context: MatchContext): number {
  if (!context.hasOtherWords) {
    return matchType === 'typo' ? MIN_TOWN_POPULATION : 0;
  }
  if (matchType !== 'exact') {
    return MIN_CITY_POPULATION;
  }
  if (context.hasUnknownWords && phrase.fillsSegment) {
    return 0;
  }
  const isAddress = [...phrase.wordsBefore, ...phrase.wordsAfter].some(isAddressWord);
  return isAddress ? MIN_TOWN_POPULATION : MIN_CITY_POPULATION;
}

function isNamedForArea(match: NameMatch): boolean {
  return listTownAreaNames(match).some(name => ` ${name} `.includes(` ${match.phrase.text} `));
}

/** In "Antibs, France" the last word is the country. In "Chez Paul, Monaco" it is the town too. */
function isAreaOnlyMatch(match: NameMatch): boolean {
  const isTownOfArea =
    ['primary', 'major_alternate'].includes(match.kind) &&
    (match.isPort || match.population >= MIN_CITY_POPULATION) &&
    isNamedForArea(match);
  return isAreaName(match.phrase.text) && !isTownOfArea;
}

/** Whether the query's other words rule the match out, however well known the town is. */
function isContradicted(match: NameMatch, context: MatchContext): boolean {
  const { wordsBefore, wordsAfter } = match.phrase;
  // Only the town's area can follow an unfinished name: "Star Island" is not Stara Zagora.
  const isFinishedName =
    context.hasUnknownWords || (context.hasOtherWords && wordsAfter.length > 0);
  return (
    (match.matchType === 'prefix' && isFinishedName) ||
    (match.kind === 'country' && wordsBefore.length > 0) ||
    (context.hasUnknownWords && isAreaOnlyMatch(match))
  );
}

/** Markets are named for saints and people, as are towns: "Mercado San Miguel". */
function isMarketName({ phrase, isPort, kind }: NameMatch): boolean {
  const { text, wordsBefore, wordsAfter, fillsSegment } = phrase;
  if (!fillsSegment) {
    // The phrase is the middle of a name such as "Queen Victoria Market".
    return !wordsBefore.every(isFillerWord) && isMarketWord(wordsAfter[0] ?? '');
  }
  const otherWords = [...wordsBefore, ...wordsAfter];
  return (
    isSaintWord(text.split(' ')[0] ?? '') &&
    otherWords.some(isMarketWord) &&
    otherWords.every(isFillerWord) &&
    !(isPort && kind === 'primary')
  );
}

/** Towns have so many other names that "Delos" is one letter from a name of Delhi. */
function isChanceResemblance(match: NameMatch, context: MatchContext): boolean {
  if (context.hasOtherWords) {
    return match.matchType !== 'exact' && match.kind !== 'primary';
  }
  return match.matchType === 'typo' && match.kind === 'major_alternate' && !match.isPort;
}

/** "Alaska" is the state, although a village elsewhere once had that name. */
function isOtherArea(match: NameMatch): boolean {
  const isLoose = match.matchType !== 'exact' || match.kind === 'alternate';
  return isLoose && !match.isPort && isAreaName(match.phrase.text) && !isNamedForArea(match);
}

/** A wrong place is worse than none. `distanceKm` is from the user to the town. */
export function isConfidentMatch(
  match: NameMatch,
  context: MatchContext,
  distanceKm: number,
): boolean {
  if (isContradicted(match, context)) {
    return false;
  }
  if (context.isQualified || distanceKm <= NEARBY_DISTANCE_KM) {
    return true;
  }
  if (isMarketName(match) || isChanceResemblance(match, context) || isOtherArea(match)) {
    return false;
  }
  return match.isPort || match.population >= getMinPopulation(match, context);
}
