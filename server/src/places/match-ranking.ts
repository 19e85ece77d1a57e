import { getDistanceKm, type Position } from './distance.js';
import { isConfidentMatch } from './match-confidence.js';
import { getMatchContext, type MatchContext } from './match-context.js';
import type { MatchType, NameMatch } from './name-matches.js';
import type { NameKind } from './place-name.js';
import type { Phrase } from './query-phrases.js';
import { getEffectivePopulation } from './town.js';

// Scores add to log10 of the population, so one point is worth a town ten times the size.
const SCORE_BY_MATCH_TYPE: Record<MatchType, number> = { exact: 0, prefix: -2.5, typo: -4 };
const SCORE_BY_NAME_KIND: Record<NameKind, number> = {
  country: 1,
  primary: 0,
  alias: -0.1,
  major_alternate: -1.2,
  alternate: -1.5,
};
const APPROXIMATE_SECONDARY_NAME_SCORE = -1;
const PORT_SCORE = 2;
/** Alternates include former names: "Harrisburg" must not give Juneau because it is a port. */
const PORT_ALTERNATE_SCORE = 1;
const QUALIFIED_SCORE = 3;
const OTHER_WORDS_SCORE = -1;
const UNKNOWN_WORDS_SCORE = -3;
const MAX_PROXIMITY_SCORE = 4;
/** The distance from the user at which the proximity score halves. */
const PROXIMITY_HALVING_KM = 300;
/** Matches further than this below the best are noise. */
const MAX_SCORE_GAP = 3.5;

/** The smallest place that can qualify another, as Palma does in "Portixol Palma". */
const MIN_REFERENCE_POPULATION = 10_000;

interface ScoredMatch {
  match: NameMatch;
  score: number;
}

function getScore(match: NameMatch, context: MatchContext, distanceKm: number): number {
  const portScore = ['alternate', 'major_alternate'].includes(match.kind)
    ? PORT_ALTERNATE_SCORE
    : PORT_SCORE;
  const isApproximateSecondaryName = match.matchType !== 'exact' && match.kind !== 'primary';
  return (
    Math.log10(getEffectivePopulation(match)) +
    SCORE_BY_MATCH_TYPE[match.matchType] +
    SCORE_BY_NAME_KIND[match.kind] +
    (isApproximateSecondaryName ? APPROXIMATE_SECONDARY_NAME_SCORE : 0) +
    (match.isPort ? portScore : 0) +
    (context.isQualified ? QUALIFIED_SCORE : 0) +
    (context.hasOtherWords ? OTHER_WORDS_SCORE : 0) +
    (context.hasUnknownWords ? UNKNOWN_WORDS_SCORE : 0) +
    MAX_PROXIMITY_SCORE / (1 + distanceKm / PROXIMITY_HALVING_KM)
  );
}

function isInsidePhrase(inner: Phrase, outer: Phrase): boolean {
  return (
    inner !== outer &&
    inner.wordsBefore.length >= outer.wordsBefore.length &&
    inner.wordsAfter.length >= outer.wordsAfter.length
  );
}

/** Drops "London" where "East London" matched. */
function dropPartialNames(scoredMatches: ScoredMatch[]): ScoredMatch[] {
  const exactPhrases = [
    ...new Set(
      scoredMatches
        .filter(({ match }) => match.matchType === 'exact')
        .map(({ match }) => match.phrase),
    ),
  ];
  return scoredMatches.filter(
    ({ match }) => !exactPhrases.some(phrase => isInsidePhrase(match.phrase, phrase)),
  );
}

/** Returns the confident matches, best first. `origin` is the user's position. */
export function rankMatches(matches: NameMatch[], origin?: Position): NameMatch[] {
  const referenceMatches = matches.filter(
    match =>
      match.matchType === 'exact' && (match.isPort || match.population >= MIN_REFERENCE_POPULATION),
  );
  const scoredMatches = matches.flatMap(match => {
    const context = getMatchContext(match, referenceMatches);
    const distanceKm = origin ? getDistanceKm(origin, match) : Infinity;
    return context && isConfidentMatch(match, context, distanceKm)
      ? [{ match, score: getScore(match, context, distanceKm) }]
      : [];
  });
  const ranking = dropPartialNames(scoredMatches).sort(
    (first, second) => second.score - first.score,
  );
  const minScore = (ranking[0]?.score ?? 0) - MAX_SCORE_GAP;
  return ranking.filter(({ score }) => score >= minScore).map(({ match }) => match);
}
