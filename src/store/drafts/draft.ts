import { shallowEqual } from 'react-redux';
import type { NewMediaItem, PriceUnit } from '../../services/apiTypes';
import { formatAmountInput } from '../../utils/amountInput';
import type { Category } from '../../utils/categories';
import type { Coordinates } from '../../utils/geo';
import type { FindContent } from '../sync/operations';

/** The editor's fields as the chef typed them. */
export interface DraftFields {
  ingredient: string;
  category: Category | null;
  supplierName: string;
  notesQuality: string;
  notesPrice: string;
  notesAvailability: string;
  notesSourcing: string;
  priceAmount: string;
  /** Null while the currency follows the location. */
  priceCurrency: string | null;
  priceUnit: PriceUnit | null;
}

export interface DraftLocation extends Coordinates {
  placeLabel: string | null;
  /** Set only for a GPS fix. */
  accuracyMeters: number | null;
}

export type SuggestionKey = 'ingredient' | 'category' | 'notesQuality' | 'supplierName' | 'price';

export interface Suggestion {
  key: SuggestionKey;
  values: Partial<DraftFields>;
  /** The values that Undo restores. */
  previousValues: Partial<DraftFields>;
  /** `filled` went into empty fields. `offered` becomes `accepted` when the chef uses it. */
  status: 'filled' | 'offered' | 'accepted';
}

export interface DraftAnalysis {
  /** The analysed photo. */
  mediaId: string;
  model: string;
  /** The suggested ingredient name, followed by its alternatives. */
  ingredientNames: string[];
  suggestions: Suggestion[];
}

/** What "Log another here" copies from the find that was just logged. */
export interface DraftPrefill {
  supplierName: string;
  priceCurrency: string | null;
  location: DraftLocation | null;
}

export interface Draft {
  /** The id of the find that the draft creates or edits. */
  id: string;
  fields: DraftFields;
  location: DraftLocation | null;
  /** The default currency at `location`, once it is known. */
  localCurrency: string | null;
  /** The first item is the cover. */
  media: NewMediaItem[];
  /** The items picked from the gallery, which may have been taken somewhere else. */
  galleryMediaIds: string[];
  /** The item that Undo puts back. */
  removedMedia: { item: NewMediaItem; index: number } | null;
  analysis: DraftAnalysis | null;
  /** True when the edited find already holds a suggestion. */
  aiAssisted: boolean;
  prefill: DraftPrefill;
  /** The find's content when the edit began. Null for a new find. */
  original: FindContent | null;
  updatedAt: string;
}

const EMPTY_PREFILL: DraftPrefill = { supplierName: '', priceCurrency: null, location: null };

export function createNewDraft(findId: string, prefill = EMPTY_PREFILL): Draft {
  return {
    id: findId,
    fields: {
      ingredient: '',
      category: null,
      supplierName: prefill.supplierName,
      notesQuality: '',
      notesPrice: '',
      notesAvailability: '',
      notesSourcing: '',
      priceAmount: '',
      priceCurrency: prefill.priceCurrency,
      priceUnit: null,
    },
    location: prefill.location,
    localCurrency: null,
    media: [],
    galleryMediaIds: [],
    removedMedia: null,
    analysis: null,
    aiAssisted: false,
    prefill,
    original: null,
    updatedAt: new Date().toISOString(),
  };
}

/** Returns a draft that edits the find `findId`, whose current content is `content`. */
export function createEditDraft(findId: string, content: FindContent): Draft {
  const { priceAmount, priceCurrency, lat, lng, placeLabel } = content;
  return {
    ...createNewDraft(findId),
    fields: {
      ingredient: content.ingredient,
      category: content.category,
      supplierName: content.supplierName ?? '',
      notesQuality: content.notesQuality ?? '',
      notesPrice: content.notesPrice ?? '',
      notesAvailability: content.notesAvailability ?? '',
      notesSourcing: content.notesSourcing ?? '',
      priceAmount: priceAmount === null ? '' : formatAmountInput(priceAmount, priceCurrency),
      priceCurrency,
      priceUnit: content.priceUnit,
    },
    location: { lat, lng, placeLabel, accuracyMeters: null },
    media: content.media,
    aiAssisted: content.aiAssisted,
    original: content,
  };
}

export function getDraftCurrency({ fields, localCurrency }: Draft): string | null {
  return fields.priceCurrency ?? localCurrency;
}

/** Returns whether the draft shows the media item `mediaId`, or can still put it back. */
export function referencesMedia({ media, removedMedia }: Draft, mediaId: string): boolean {
  return removedMedia?.item.id === mediaId || media.some(item => item.id === mediaId);
}

export function isGpsFix(location: DraftLocation | null): boolean {
  return location !== null && location.accuracyMeters !== null;
}

export function isSamePosition(left: Coordinates | null, right: Coordinates | null): boolean {
  return left?.lat === right?.lat && left?.lng === right?.lng;
}

/** Returns whether the chef has entered anything. A new find's GPS fix does not count. */
export function hasDraftChanges(draft: Draft): boolean {
  const { id, original, prefill, location } = draft;
  const initial = original ? createEditDraft(id, original) : createNewDraft(id, prefill);
  const getMediaIds = ({ media }: Draft): string[] => media.map(item => item.id);
  const hasMoved = !isSamePosition(location, initial.location);
  return (
    !shallowEqual(draft.fields, initial.fields) ||
    !shallowEqual(getMediaIds(draft), getMediaIds(initial)) ||
    (hasMoved && (original !== null || !isGpsFix(location)))
  );
}
