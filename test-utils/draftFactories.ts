import { createNewDraft, type Draft, type DraftFields } from '../src/store/drafts/draft';
import type { PhotoAnalysis } from '../src/store/drafts/suggestions';
import { ANTIBES } from './factories';

export const GPS_LOCATION = { ...ANTIBES, placeLabel: null, accuracyMeters: 8 };

export function buildDraft(
  fields: Partial<DraftFields> = {},
  overrides: Partial<Draft> = {},
): Draft {
  const draft = createNewDraft('draft-id');
  return { ...draft, fields: { ...draft.fields, ...fields }, ...overrides };
}

export function buildPhotoAnalysis(fields: Partial<PhotoAnalysis> = {}): PhotoAnalysis {
  return {
    ingredient: 'Lemons',
    category: 'produce',
    notes: 'Firm and bright.',
    alternatives: [],
    priceAmount: null,
    priceCurrency: null,
    priceUnit: null,
    supplierName: null,
    model: 'test-model',
    ...fields,
  };
}
