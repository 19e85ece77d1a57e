import { defineRoute, type Route } from '../common/route.js';
import { searchPlaces } from './place-search.service.js';
import { placeListSchema, positionQuerySchema, searchQuerySchema } from './places.schemas.js';
import { findNearestPlace } from './reverse-lookup.service.js';

export const placeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/places/search',
    operationId: 'searchPlaces',
    summary: 'Search towns by name or address, best first; lat and lng favour nearby towns',
    query: searchQuerySchema,
    response: placeListSchema,
    handle: async ({ dependencies, query: { query, lat, lng } }) => {
      const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { places: await searchPlaces(dependencies.dataSource.manager, query, origin) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/places/reverse',
    operationId: 'findNearestPlace',
    summary: 'Return the town at a position, or none if no town is within 50 km',
    query: positionQuerySchema,
    response: placeListSchema,
    handle: async ({ dependencies, query }) => {
      const place = await findNearestPlace(dependencies.dataSource.manager, query);
      return { places: place ? [place] : [] };
    },
  }),
];
