import type { Schemas, SubstituteResult } from '../../services/apiTypes';
import { limits } from '../../services/limits.generated';
import { getLengthError } from '../../utils/text';
import { collapseWhitespace } from '../../utils/whitespace';

export const FORM_LIMITS = limits.SubstitutesRequest;
/** The API's limit on one item, which the generated limits omit. */
const MAX_EXCLUSION_LENGTH = 200;

export interface SubstituteForm {
  ingredient: string;
  context: string;
  excludedIngredients: string[];
}

export type SubstituteFormErrors = Partial<Record<keyof SubstituteForm, string>>;

export function toSubstituteForm(result: SubstituteResult): SubstituteForm {
  const { ingredient, context, excludedIngredients } = result;
  return { ingredient, context: context ?? '', excludedIngredients };
}

export function toSubstitutesRequest(form: SubstituteForm): Schemas['SubstitutesRequest'] {
  return {
    ...form,
    ingredient: collapseWhitespace(form.ingredient),
    context: form.context.trim() || null,
  };
}

export function getExclusionsError(exclusions: string[]): string | undefined {
  const { maxItems } = FORM_LIMITS.excludedIngredients;
  if (exclusions.length > maxItems) {
    return `You can avoid up to ${maxItems} things. Remove some to carry on.`;
  }
  return exclusions.some(exclusion => exclusion.length > MAX_EXCLUSION_LENGTH)
    ? `Keep each thing to avoid within ${MAX_EXCLUSION_LENGTH} characters.`
    : undefined;
}

export function validateSubstituteForm({
  ingredient,
  context,
  excludedIngredients,
}: SubstituteForm): SubstituteFormErrors {
  return {
    ingredient: ingredient.trim()
      ? getLengthError(ingredient, FORM_LIMITS.ingredient.maxLength)
      : "Enter the ingredient that you can't get.",
    context: getLengthError(context, FORM_LIMITS.context.maxLength),
    excludedIngredients: getExclusionsError(excludedIngredients),
  };
}

/** Returns whether `result` answers exactly what `form` asks. */
export function isResultCurrent(result: SubstituteResult, form: SubstituteForm): boolean {
  const { ingredient, context } = toSubstitutesRequest(form);
  return (
    result.ingredient === ingredient &&
    result.context === context &&
    result.excludedIngredients.length === form.excludedIngredients.length &&
    form.excludedIngredients.every(exclusion => result.excludedIngredients.includes(exclusion))
  );
}
