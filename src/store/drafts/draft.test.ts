import { buildDraft, GPS_LOCATION } from '../../../test-utils/draftFactories';
import { buildFindContent, buildMediaItem } from '../../../test-utils/factories';
import { createEditDraft, createNewDraft, hasDraftChanges } from './draft';

const PINNED_LOCATION = { lat: 39.57, lng: 2.65, placeLabel: null, accuracyMeters: null };
const PREFILL = { supplierName: 'Chez Odile', priceCurrency: 'EUR', location: PINNED_LOCATION };
const content = buildFindContent({ media: [buildMediaItem(), buildMediaItem()] });
const editDraft = createEditDraft('find-id', content);

it.each([
  ['an empty draft', buildDraft()],
  ['a GPS fix and its currency', buildDraft({}, { location: GPS_LOCATION, localCurrency: 'EUR' })],
  ['what "Log another here" copied', createNewDraft('find-id', PREFILL)],
  ['an edit that has just begun', editDraft],
])('treats %s as unchanged', (_name, draft) => {
  expect(hasDraftChanges(draft)).toBe(false);
});

it.each([
  ['typed text', buildDraft({ notesSourcing: 'Ask for Odile' })],
  ['a photo', buildDraft({}, { media: [buildMediaItem()] })],
  ['a chosen location', buildDraft({}, { location: PINNED_LOCATION })],
  ['a new cover', { ...editDraft, media: [...content.media].reverse() }],
  ['an edit moved by GPS', { ...editDraft, location: { ...GPS_LOCATION, lat: 43.6 } }],
  ['an unsent find turned back into a draft', { ...editDraft, original: null }],
])('treats %s as changed', (_name, draft) => {
  expect(hasDraftChanges(draft)).toBe(true);
});
