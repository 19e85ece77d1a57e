import { z } from 'zod';
import {
  createQueryNumberSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../common/schemas.js';

export const positionQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const searchQuerySchema = positionQuerySchema
  .partial()
  .extend({ query: createTextSchema(1, 200) })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    message: 'lat and lng must be given together.',
  });

const placeSchema = z
  .object({ label: z.string(), lat: z.number(), lng: z.number(), countryCode: z.string() })
  .meta({ id: 'Place' });

export const placeListSchema = z.object({ places: z.array(placeSchema) }).meta({ id: 'PlaceList' });

export type Place = z.infer<typeof placeSchema>;
