import { splitSearchWords } from '../logbook/search-text.js';

/** Words that mean an allergen in any food's name. "Milk" and "butter" do not mean dairy. */
const WORDS_BY_ALLERGEN = new Map([
  ['nut', ['nut', 'almond', 'cashew', 'hazelnut', 'macadamia', 'pecan', 'pistachio', 'walnut']],
  ['peanut', ['peanut']],
  ['gluten', ['gluten', 'wheat', 'spelt', 'seitan']],
  ['dairy', ['dairy', 'ghee', 'whey']],
  ['egg', ['egg']],
  ['shellfish', ['shellfish', 'shrimp', 'prawn', 'langoustine']],
  ['fish', ['fish', 'anchovy', 'anchovie', 'bonito']],
  ['soya', ['soya', 'soy', 'edamame']],
  ['sesame', ['sesame', 'tahini']],
  ['pork', ['pork', 'pancetta', 'guanciale']],
]);

/** A diet in a name, as in "Kosher or sea salt", meets the exclusion. */
const DIETS = ['vegan', 'vegetarian', 'halal', 'kosher'];
/** Marks an imitation or a look-alike, such as "Vegan fish sauce", "Flax egg" or "Tiger nuts". */
const IMITATION_PATTERN =
  /\b(vegan|vegetarian|plant|imitation|mock|substitute|replacer|alternative|flax|flaxseed|chia|aquafaba|tiger|soya? nut|corn nut)\b/;
/** Separates the parts of a name such as "Milk with lemon juice". */
const PART_SEPARATOR = /[,+&/]| (?:and|or|with|plus) /i;

/** Returns lower-case words without accents, punctuation or a plural's final "s". */
function normalizeName(name: string): string {
  const words = splitSearchWords(name.replaceAll(/\p{P}/gu, ' '));
  return words.map(word => word.replace(/s$/, '')).join(' ');
}

function namesAllergen(name: string, allergen: string): boolean {
  const words = (WORDS_BY_ALLERGEN.get(allergen) ?? []).join('|');
  return (
    words !== '' &&
    new RegExp(`\\b(${words})\\b`).test(name) &&
    !new RegExp(`\\b((no|non|without) (${words})|(${words}).* free)\\b`).test(name) &&
    !IMITATION_PATTERN.test(name)
  );
}

/**
 * Returns whether `suggestionName` plainly names `exclusion`: one of its parts is the exclusion, or
 * it has a word that always means that allergen. Hidden sources and diets are left to the model.
 */
export function namesExclusion(suggestionName: string, exclusion: string): boolean {
  const excludedName = normalizeName(exclusion);
  const name = normalizeName(suggestionName);
  const parts = suggestionName.split(PART_SEPARATOR).map(normalizeName);
  const isPart = parts.includes(excludedName) && !DIETS.includes(excludedName);
  // "Egg and dairy free mayonnaise" has the part "egg".
  return (isPart && !/\bfree\b/.test(name)) || namesAllergen(name, excludedName);
}
