import { randomUUID } from 'node:crypto';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import haversineDistance from 'haversine-distance';
import type { Schemas, SubstituteResult, User } from '../../src/services/apiTypes';
import type { Database } from './database';
import { ApiError, defineRoute, requireRecord, type Route } from './route';

const DAILY_SUBSTITUTES_LIMIT = 30;
const NEAREST_PLACE_RADIUS_METERS = 50_000;
const MODEL = 'claude-haiku-5-5';

const PHOTO_ANALYSIS: Schemas['PhotoAnalysis'] = {
  ingredient: 'Lemons',
  category: 'produce',
  notes: 'Firm, with glossy unwaxed skin.',
  alternatives: ['Meyer lemons'],
  priceAmount: null,
  priceCurrency: null,
  priceUnit: null,
  supplierName: null,
  model: MODEL,
};

const SUGGESTIONS: SubstituteResult['suggestions'] = [
  { name: 'Kefir', reasoning: 'Cultured, with the same acidity.', ratio: '1:1' },
  { name: 'Thinned yoghurt', reasoning: 'Sour enough to activate soda.', ratio: '3:1 with milk' },
  { name: 'Soured milk', reasoning: 'Lemon juice supplies the acid.', ratio: '15 ml per 250 ml' },
];

function listResults(database: Database, user: User): SubstituteResult[] {
  return database.substituteResults.filter(row => row.userId === user.id).map(row => row.result);
}

/** Places, photo analysis and substitutes. The AI replies are fixed. */
export const lookupRoutes: Route[] = [
  defineRoute('get', '/places/search', ({ database, query }) => ({
    places: database.places.filter(({ label }) =>
      label.toLowerCase().includes(query.query.toLowerCase()),
    ),
  })),
  defineRoute('get', '/places/reverse', ({ database, query }) => ({
    places: database.places.filter(
      place =>
        haversineDistance(place, { lat: Number(query.lat), lng: Number(query.lng) }) <
        NEAREST_PLACE_RADIUS_METERS,
    ),
  })),
  defineRoute('post', '/photo-analyses', () => PHOTO_ANALYSIS),
  defineRoute('post', '/substitutes', ({ database, user, body }) => {
    if (listResults(database, user).length >= DAILY_SUBSTITUTES_LIMIT) {
      throw new ApiError(429, 'daily_limit_reached');
    }
    const result: SubstituteResult = {
      context: null,
      excludedIngredients: [],
      ...body,
      id: randomUUID(),
      suggestions: SUGGESTIONS,
      model: MODEL,
      findId: null,
      createdAt: new Date().toISOString(),
    };
    database.substituteResults.unshift({ userId: user.id, result });
    return result;
  }),
  defineRoute('get', '/substitutes', ({ database, user }) => {
    const results = listResults(database, user);
    const remainingCount = DAILY_SUBSTITUTES_LIMIT - results.length;
    return {
      results,
      quota: { remainingCount, resetsAt: startOfTomorrow().toISOString() },
      isConfigured: true,
    };
  }),
  defineRoute('patch', '/substitutes/{id}', ({ database, user, params, body }) =>
    Object.assign(
      requireRecord(listResults(database, user).find(({ id }) => id === params.id)),
      body,
    ),
  ),
];
