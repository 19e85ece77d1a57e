import type { Schemas } from '../../services/apiTypes';
import { formatAmountInput } from '../../utils/amountInput';
import type { Draft, DraftFields, Suggestion, SuggestionKey } from './draft';

export type PhotoAnalysis = Schemas['PhotoAnalysis'];
type FieldValues = Partial<DraftFields>;

function getFieldNames(values: FieldValues): (keyof DraftFields)[] {
  // Object.keys widens the key type to string.
  return Object.keys(values) as (keyof DraftFields)[];
}

function pickFields(fields: DraftFields, values: FieldValues): FieldValues {
  return Object.fromEntries(getFieldNames(values).map(name => [name, fields[name]]));
}

function containsValues(fields: DraftFields, values: FieldValues): boolean {
  return getFieldNames(values).every(name => fields[name] === values[name]);
}

function overwritesInput(fields: DraftFields, values: FieldValues): boolean {
  return getFieldNames(values).some(name => fields[name]?.trim() && fields[name] !== values[name]);
}

export function isApplied({ status }: Suggestion): boolean {
  return status !== 'offered';
}

function getSuggestedPrice({ priceAmount, priceCurrency, priceUnit }: PhotoAnalysis): FieldValues {
  return priceAmount === null
    ? {}
    : {
        priceAmount: formatAmountInput(priceAmount, priceCurrency),
        ...(priceCurrency && { priceCurrency }),
        ...(priceUnit && { priceUnit }),
      };
}

/** Returns a suggestion for each part of `result` that `fields` does not already hold. */
function createSuggestions(fields: DraftFields, result: PhotoAnalysis): Suggestion[] {
  const { ingredient, category, notes, supplierName } = result;
  const candidates: Pick<Suggestion, 'key' | 'values'>[] = [
    { key: 'ingredient', values: { ingredient } },
    { key: 'category', values: { category } },
    { key: 'notesQuality', values: notes ? { notesQuality: notes } : {} },
    { key: 'supplierName', values: supplierName ? { supplierName } : {} },
    { key: 'price', values: getSuggestedPrice(result) },
  ];
  return candidates
    .filter(({ values }) => !containsValues(fields, values))
    .map(({ key, values }) => ({
      key,
      values,
      previousValues: pickFields(fields, values),
      status: overwritesInput(fields, values) ? 'offered' : 'filled',
    }));
}

function getSuggestions({ analysis }: Draft): Suggestion[] {
  return analysis?.suggestions ?? [];
}

function restoreFields(fields: DraftFields, suggestions: Suggestion[]): DraftFields {
  return suggestions.reduce(
    (result, { previousValues }) => ({ ...result, ...previousValues }),
    fields,
  );
}

export function getSuggestion(draft: Draft, key: SuggestionKey): Suggestion | undefined {
  return getSuggestions(draft).find(suggestion => suggestion.key === key);
}

export function hasAppliedSuggestion(draft: Draft): boolean {
  return getSuggestions(draft).some(isApplied);
}

/**
 * Fills the fields that are empty or that an earlier analysis filled. Where the chef has typed or
 * picked something else, the suggestion is only offered.
 */
export function applyAnalysis(draft: Draft, mediaId: string, result: PhotoAnalysis): Draft {
  const earlier = getSuggestions(draft);
  const chefFields = restoreFields(
    draft.fields,
    earlier.filter(({ status }) => status === 'filled'),
  );
  const suggestions = createSuggestions(chefFields, result);
  const stillAccepted = earlier.filter(
    ({ key, status }) => status === 'accepted' && !suggestions.some(other => other.key === key),
  );
  return {
    ...draft,
    fields: suggestions
      .filter(isApplied)
      .reduce((fields, { values }) => ({ ...fields, ...values }), chefFields),
    analysis: {
      mediaId,
      model: result.model,
      ingredientNames: [...new Set([result.ingredient, ...result.alternatives])],
      suggestions: [...suggestions, ...stillAccepted],
    },
  };
}

/** Puts `values` into the fields as the chef's pick for `key`, which Undo reverts. */
export function acceptSuggestion(draft: Draft, key: SuggestionKey, values: FieldValues): Draft {
  if (!draft.analysis) {
    return draft;
  }
  const current = getSuggestion(draft, key);
  const previousValues =
    current && isApplied(current) ? current.previousValues : pickFields(draft.fields, values);
  const others = getSuggestions(draft).filter(suggestion => suggestion.key !== key);
  return {
    ...draft,
    fields: { ...draft.fields, ...values },
    analysis: {
      ...draft.analysis,
      suggestions: [...others, { key, values, previousValues, status: 'accepted' }],
    },
  };
}

/** Restores the fields that still hold a suggestion, and keeps those edited since. */
export function undoAnalysis(draft: Draft): Draft {
  const fields = restoreFields(draft.fields, getSuggestions(draft).filter(isApplied));
  return { ...draft, fields, analysis: null };
}

/** Applies the chef's input. It ends a suggestion that it edits, and an offer that it matches. */
export function editFields(draft: Draft, changes: FieldValues): Draft {
  const fields = { ...draft.fields, ...changes };
  const suggestions = getSuggestions(draft).filter(
    suggestion => isApplied(suggestion) === containsValues(fields, suggestion.values),
  );
  return { ...draft, fields, analysis: draft.analysis && { ...draft.analysis, suggestions } };
}
