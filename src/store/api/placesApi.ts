import type { Place, Schemas } from '../../services/apiTypes';
import type { Coordinates } from '../../utils/geo';
import { baseApi } from './baseApi';

export const placesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchPlaces: build.query<Place[], { query: string } & Partial<Coordinates>>({
      query: params => ({ url: '/places/search', params }),
      transformResponse: ({ places }: Schemas['PlaceList']) => places,
    }),
    getNearestPlace: build.query<Place | null, Coordinates>({
      query: ({ lat, lng }) => ({ url: '/places/reverse', params: { lat, lng } }),
      transformResponse: ({ places }: Schemas['PlaceList']) => places[0] ?? null,
    }),
  }),
});
