import { randomUUID } from 'node:crypto';
import type { Find, MediaItem, Visit } from '../src/services/apiTypes';
import type { FindContent } from '../src/store/sync/operations';
import { getCalendarDate } from '../src/utils/dates';

export const ANTIBES = { lat: 43.5808, lng: 7.1239 };

export function buildFindContent(fields: Partial<FindContent> = {}): FindContent {
  return {
    ingredient: 'Menton lemons',
    category: 'produce',
    supplierName: null,
    notesQuality: null,
    notesPrice: null,
    notesAvailability: null,
    notesSourcing: null,
    priceAmount: null,
    priceCurrency: null,
    priceUnit: null,
    ...ANTIBES,
    placeLabel: 'Antibes, France',
    aiAssisted: false,
    media: [],
    ...fields,
  };
}

export function buildFind(fields: Partial<Find> = {}): Find {
  const createdAt = fields.createdAt ?? new Date().toISOString();
  return {
    ...buildFindContent(),
    id: randomUUID(),
    fleetId: randomUUID(),
    authorId: randomUUID(),
    status: 'published',
    createdAt,
    updatedAt: createdAt,
    revision: 1,
    media: [],
    visits: [],
    ...fields,
  };
}

export function buildMediaItem(fields: Partial<MediaItem> = {}): MediaItem {
  return {
    id: randomUUID(),
    kind: 'photo',
    width: 2048,
    height: 1536,
    durationSec: fields.kind === 'video' ? 12 : null,
    order: 0,
    uploadState: 'uploaded',
    ...fields,
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  const visitedAt = fields.visitedAt ?? new Date().toISOString();
  return {
    id: randomUUID(),
    findId: randomUUID(),
    userId: randomUUID(),
    visitedAt,
    visitDate: getCalendarDate(visitedAt),
    note: null,
    outcome: 'found',
    ...fields,
  };
}
