import type { Schemas, SubstituteResult } from '../../services/apiTypes';
import { limits } from '../../services/limits.generated';
import { normalizeText } from '../../utils/search';
import { getLengthError } from '../../utils/text';

export const FORM_LIMITS = limits.SubstitutesRequest;
const MAX_EXCLUSION_LENGTH = 60;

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

export interface SubstituteForm {
  ingredient: string;
  context: string;
  excludedIngredients: string[];
}

export type SubstituteFormErrors = Partial<Record<'ingredient' | 'context', string>>;

export function toSubstituteForm(result: SubstituteResult): SubstituteForm {
  const { ingredient, context, excludedIngredients } = result;
  return { ingredient, context: context ?? '', excludedIngredients };
}

export function toSubstitutesRequest(form: SubstituteForm): Schemas['SubstitutesRequest'] {
  return { ...form, ingredient: form.ingredient.trim(), context: form.context.trim() || null };
}

export function validateSubstituteForm({
  ingredient,
  context,
}: SubstituteForm): SubstituteFormErrors {
  return {
    ingredient: ingredient.trim()
      ? getLengthError(ingredient, FORM_LIMITS.ingredient.maxLength)
      : "Enter the ingredient that you can't get.",
    context: getLengthError(context, FORM_LIMITS.context.maxLength),
  };
}

/** Returns whether `result` answers exactly what `form` asks. */
export function isResultCurrent(result: SubstituteResult, form: SubstituteForm): boolean {
  return (
    result.ingredient === form.ingredient.trim() &&
    (result.context ?? '') === form.context.trim() &&
    result.excludedIngredients.length === form.excludedIngredients.length &&
    form.excludedIngredients.every(exclusion => result.excludedIngredients.includes(exclusion))
  );
}

/** Formats "No nuts" for an ingredient, and leaves a diet's name as it is. */
export function describeExclusion(exclusion: string): string {
  return DIETS.includes(exclusion) ? exclusion : `No ${exclusion.toLowerCase()}`;
}

/** Adds the comma-separated entries of `text`, using a preset's spelling and skipping repeats. */
export function addExclusions(exclusions: string[], text: string): string[] {
  const knownNames = [...ALLERGENS, ...DIETS, ...exclusions];
  const entries = text
    .split(/[,;]/)
    .map(entry => entry.trim().replace(/^no\s+/i, ''))
    .filter(Boolean)
    .map(entry => knownNames.find(name => normalizeText(name) === normalizeText(entry)) ?? entry);
  return [...new Set([...exclusions, ...entries])];
}

export function toggleExclusion(exclusions: string[], exclusion: string): string[] {
  return exclusions.includes(exclusion)
    ? exclusions.filter(other => other !== exclusion)
    : [...exclusions, exclusion];
}

export function getExclusionsError(exclusions: string[]): string | undefined {
  const { maxItems } = FORM_LIMITS.excludedIngredients;
  if (exclusions.length > maxItems) {
    return `You can avoid up to ${maxItems} things. Remove some to carry on.`;
  }
  return exclusions.map(exclusion => getLengthError(exclusion, MAX_EXCLUSION_LENGTH)).find(Boolean);
}
