import { limits } from '../../services/limits.generated';
import { parseAmount } from '../../utils/amountInput';
import { getLengthError } from '../../utils/text';
import { collapseWhitespace } from '../../utils/whitespace';
import type { FindContent } from '../sync/operations';
import { type Draft, getDraftCurrency } from './draft';
import { hasAppliedSuggestion } from './suggestions';

export type NotesFieldName = 'notesQuality' | 'notesPrice' | 'notesAvailability' | 'notesSourcing';
export type TextFieldName = 'ingredient' | 'supplierName' | NotesFieldName;
export type FormFieldName = TextFieldName | 'category' | 'price' | 'location';

type Price = Pick<FindContent, 'priceAmount' | 'priceCurrency' | 'priceUnit'>;

export function getMaxLength(name: TextFieldName): number {
  return limits.CreateFindRequest[name].maxLength;
}

/** Returns the price to save, which has no currency or unit without an amount. */
export function parseDraftPrice(draft: Draft): { price: Price } | { error: string } {
  const priceCurrency = getDraftCurrency(draft);
  const parsed = parseAmount(draft.fields.priceAmount, priceCurrency);
  if ('error' in parsed) {
    return parsed;
  }
  if (parsed.amount === null) {
    return { price: { priceAmount: null, priceCurrency: null, priceUnit: null } };
  }
  if (priceCurrency === null) {
    return { error: 'Choose the currency of this price.' };
  }
  // An untouched amount keeps the server's spelling, so that an edit does not send it again.
  const originalAmount = draft.original?.priceAmount;
  const isOriginal = originalAmount && Number(originalAmount) === Number(parsed.amount);
  const priceAmount = isOriginal ? originalAmount : parsed.amount;
  return { price: { priceAmount, priceCurrency, priceUnit: draft.fields.priceUnit } };
}

/** Returns the message that explains why the field `name` cannot be saved, if it cannot. */
export function getFieldError(draft: Draft, name: FormFieldName): string | undefined {
  switch (name) {
    case 'category':
      return draft.fields.category ? undefined : 'Choose a category.';
    case 'location':
      return draft.location ? undefined : 'Choose where you found it.';
    case 'price': {
      const parsed = parseDraftPrice(draft);
      return 'error' in parsed ? parsed.error : undefined;
    }
    default:
      return name === 'ingredient' && draft.fields.ingredient.trim() === ''
        ? 'Name the ingredient.'
        : getLengthError(draft.fields[name], getMaxLength(name));
  }
}

/** `draft` must have no field errors. */
export function toFindContent(draft: Draft): FindContent {
  const { fields, location } = draft;
  const parsed = parseDraftPrice(draft);
  if (!fields.category || !location || 'error' in parsed) {
    throw new Error(`Draft ${draft.id} has an invalid category, location or price.`);
  }
  return {
    ingredient: collapseWhitespace(fields.ingredient),
    category: fields.category,
    supplierName: collapseWhitespace(fields.supplierName) || null,
    notesQuality: fields.notesQuality.trim() || null,
    notesPrice: fields.notesPrice.trim() || null,
    notesAvailability: fields.notesAvailability.trim() || null,
    notesSourcing: fields.notesSourcing.trim() || null,
    ...parsed.price,
    lat: location.lat,
    lng: location.lng,
    placeLabel: location.placeLabel,
    aiAssisted: draft.aiAssisted || hasAppliedSuggestion(draft),
    media: draft.media,
  };
}
