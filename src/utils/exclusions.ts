import type { SubstituteResult } from '../services/apiTypes';
import { normalizeText } from './search';

export const ALLERGENS = [
  'Nuts',
  'Peanuts',
  'Gluten',
  'Dairy',
  'Eggs',
  'Shellfish',
  'Fish',
  'Soya',
  'Sesame',
  'Alcohol',
  'Pork',
];
export const DIETS = ['Vegetarian', 'Vegan', 'Halal', 'Kosher'];

/** Matches the negation in "no nuts" and "gluten-free", which an exclusion already implies. */
const NEGATION_PATTERN = /^(?:no|without|avoid)\s+|[\s-]free$/gi;

/** Formats "No nuts" for a preset ingredient, "Vegan" for a diet and "Avoid MSG" for typed text. */
export function describeExclusion(exclusion: string): string {
  if (DIETS.includes(exclusion)) {
    return exclusion;
  }
  return ALLERGENS.includes(exclusion) ? `No ${exclusion.toLowerCase()}` : `Avoid ${exclusion}`;
}

/** Returns the dish and the exclusions that `result` was requested for. */
export function listConditions({ context, excludedIngredients }: SubstituteResult): string[] {
  return [...(context ? [context] : []), ...excludedIngredients.map(describeExclusion)];
}

/** Adds the comma-separated entries of `text`, using a preset's spelling and skipping repeats. */
export function addExclusions(exclusions: string[], text: string): string[] {
  const knownNames = [...ALLERGENS, ...DIETS, ...exclusions];
  const entries = text
    .split(/[,;]/)
    .map(entry => entry.trim().replace(NEGATION_PATTERN, '').trim())
    .filter(Boolean)
    .map(entry => knownNames.find(name => normalizeText(name) === normalizeText(entry)) ?? entry);
  return [...new Set([...exclusions, ...entries])];
}

export function toggleExclusion(exclusions: string[], exclusion: string): string[] {
  return exclusions.includes(exclusion)
    ? exclusions.filter(other => other !== exclusion)
    : [...exclusions, exclusion];
}
