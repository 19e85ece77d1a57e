import { randomUUID } from 'node:crypto';
import { buildFind, buildMediaItem } from './finds.js';
import { createPhoto } from './media-files.js';
import { createEmailAddress } from './sign-in.js';
import { PATCH_HEADERS, TUS_HEADERS } from './uploads.js';

export const photo = await createPhoto();

const TIME = '2026-03-11T09:00:00+01:00';

const PUBLIC = 'public';
/** Statuses for a member of another fleet and for a removed member. */
const REFUSED = { otherFleet: 404, removed: 404 };
const OWN_DATA = { otherFleet: 200, removed: 200 };
const OWN_WRITE = { otherFleet: 204, removed: 204 };

function buildOptionalFindFields() {
  return {
    supplierName: 'Stall 4',
    notesQuality: 'Fragrant',
    notesPrice: 'Cash only',
    notesAvailability: 'Mornings',
    notesSourcing: 'Local',
    priceAmount: '4.50',
    priceCurrency: 'EUR',
    priceUnit: 'kg',
    placeLabel: 'Menton',
    aiAssisted: false,
  };
}

/**
 * One entry per operationId. `buildInput` returns a valid request with every optional field, for
 * the fixtures of route-fixture.ts; path parameters default to the fixture's ids.
 */
export const ROUTE_TABLE = {
  getHealth: { access: PUBLIC },
  listIdentityProviders: { access: PUBLIC },
  createEmailCode: {
    access: PUBLIC,
    buildInput: () => ({ body: { email: createEmailAddress() } }),
  },
  createEmailSession: { access: PUBLIC, buildInput: ({ emailCode }) => ({ body: emailCode }) },
  createSocialSession: { access: PUBLIC, buildInput: ({ credential }) => ({ body: credential }) },
  deleteSession: { access: OWN_WRITE },

  getCurrentUser: { access: OWN_DATA },
  updateCurrentUser: {
    access: OWN_DATA,
    buildInput: () => ({ body: { displayName: 'Olivia', theme: 'dark' } }),
  },
  deleteCurrentUser: { access: OWN_WRITE, ownerStatuses: [409], isErasingOwnContent: true },
  createReport: {
    access: OWN_WRITE,
    buildInput: ({ ids }) => ({
      body: { topic: 'content', subjectId: ids.findId, message: 'Spam' },
    }),
  },

  createFleet: {
    access: { otherFleet: 409, removed: 201 },
    ownerStatuses: [409],
    buildInput: () => ({ body: { name: 'Southern Cross' } }),
  },
  joinFleet: {
    access: { otherFleet: 409, removed: 404 },
    buildInput: ({ inviteCode }) => ({ body: { inviteCode } }),
  },
  getFleet: { access: REFUSED },
  updateFleet: {
    access: REFUSED,
    buildInput: ({ owner }) => ({ body: { name: 'Southern Cross', ownerId: owner.id } }),
  },
  deleteFleet: { access: REFUSED },
  replaceInviteCode: { access: REFUSED },
  removeFleetMember: { access: REFUSED },

  listChanges: { access: REFUSED, buildInput: () => ({ query: { sinceRevision: 0 } }) },
  listFinds: {
    access: REFUSED,
    buildInput: () => ({ query: { west: -180, south: -90, east: 180, north: 90 } }),
  },
  createFind: {
    access: REFUSED,
    buildInput: ({ owner }) => ({
      body: buildFind(owner, {
        ...buildOptionalFindFields(),
        createdAt: TIME,
        media: [buildMediaItem({ durationSec: 1, order: 0 })],
      }),
    }),
  },
  getFind: { access: REFUSED },
  updateFind: {
    access: REFUSED,
    buildInput: ({ ids }) => ({
      body: {
        ...buildOptionalFindFields(),
        ingredient: 'Limes',
        category: 'other',
        lat: 0,
        lng: 0,
        addedMedia: [buildMediaItem({ id: ids.addedMediaId })],
        removedMediaIds: [randomUUID()],
        mediaOrder: [ids.mediaId],
      },
    }),
  },
  deleteFind: { access: REFUSED },

  createUpload: {
    access: REFUSED,
    buildInput: ({ ids }) => ({
      params: { mediaId: ids.addedMediaId },
      body: { byteSize: photo.length },
    }),
  },
  getUploadOffset: { access: REFUSED, buildInput: () => ({ headers: TUS_HEADERS }) },
  appendUploadBytes: {
    access: REFUSED,
    buildInput: () => ({
      headers: { ...PATCH_HEADERS, 'Upload-Offset': '0' },
      rawBody: photo,
    }),
  },
  completeUpload: { access: REFUSED },
  downloadMedia: {
    access: REFUSED,
    buildInput: () => ({ params: { variant: 'full' }, headers: { Range: 'bytes=0-9' } }),
  },

  createVisit: {
    access: REFUSED,
    buildInput: () => ({
      body: { id: randomUUID(), visitedAt: TIME, note: 'Ripe', outcome: 'found' },
    }),
  },
  updateVisit: {
    access: REFUSED,
    buildInput: () => ({ body: { note: 'Sold out', outcome: 'not_found' } }),
  },
  deleteVisit: { access: REFUSED },

  recordExploredEntry: { access: REFUSED, buildInput: () => ({ body: { lastOpenedAt: TIME } }) },
  listExploredEntries: { access: OWN_DATA, buildInput: () => ({ query: { updatedSince: TIME } }) },
  listLogbookEntries: {
    access: OWN_DATA,
    buildInput: ({ ids }) => ({
      query: {
        entryType: 'finds',
        search: 'lemons',
        category: 'produce',
        cursor: `2100-01-01T00:00:00Z_${ids.findId}`,
      },
    }),
  },

  searchPlaces: {
    access: OWN_DATA,
    buildInput: () => ({ query: { query: 'Antibes', lat: 43, lng: 7 } }),
  },
  findNearestPlace: { access: OWN_DATA, buildInput: () => ({ query: { lat: 43, lng: 7 } }) },
  analysePhoto: {
    access: OWN_DATA,
    buildInput: () => ({
      body: { imageBase64: photo.toString('base64'), placeLabel: 'Menton', month: 2 },
    }),
  },
  suggestSubstitutes: {
    access: OWN_DATA,
    buildInput: () => ({
      body: { ingredient: 'Buttermilk', context: 'Scones', excludedIngredients: ['Kefir'] },
    }),
  },
  getSubstituteHistory: { access: OWN_DATA },
  updateSubstituteResult: {
    access: REFUSED,
    buildInput: ({ ids }) => ({ params: { id: ids.resultId }, body: { findId: ids.findId } }),
  },
};
