import type { NewMediaItem, PriceUnit } from '../../services/apiTypes';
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
  priceCurrency: string | null;
  priceUnit: PriceUnit | null;
}

export interface DraftLocation extends Coordinates {
  placeLabel: string | null;
  /** Set only for a GPS fix. */
  accuracyMeters: number | null;
}

export interface Draft {
  /** The id of the find that the draft creates or edits. */
  id: string;
  fields: DraftFields;
  location: DraftLocation | null;
  /** The first item is the cover. */
  media: NewMediaItem[];
  aiAssisted: boolean;
  /** The find's content when the edit began. Null for a new find. */
  original: FindContent | null;
  updatedAt: string;
}

/** Returns a draft that edits the find `findId`, whose current content is `content`. */
export function createEditDraft(findId: string, content: FindContent): Draft {
  return {
    id: findId,
    fields: {
      ingredient: content.ingredient,
      category: content.category,
      supplierName: content.supplierName ?? '',
      notesQuality: content.notesQuality ?? '',
      notesPrice: content.notesPrice ?? '',
      notesAvailability: content.notesAvailability ?? '',
      notesSourcing: content.notesSourcing ?? '',
      priceAmount: content.priceAmount ?? '',
      priceCurrency: content.priceCurrency,
      priceUnit: content.priceUnit,
    },
    location: {
      lat: content.lat,
      lng: content.lng,
      placeLabel: content.placeLabel,
      accuracyMeters: null,
    },
    media: content.media,
    aiAssisted: content.aiAssisted,
    original: content,
    updatedAt: new Date().toISOString(),
  };
}
