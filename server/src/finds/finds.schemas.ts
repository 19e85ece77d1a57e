import { z } from 'zod';
import {
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../common/schemas.js';
import { mediaItemSchema, newMediaItemSchema } from '../media/media.schemas.js';
import { visitSchema } from '../visits/visits.schemas.js';
import { clientTimeSchema } from './client-time.js';

export const MAX_MEDIA_COUNT = 6;
const MAX_REMOVED_MEDIA_COUNT = 100;

export const categorySchema = z
  .enum(['produce', 'seafood', 'meat', 'dairy', 'bakery', 'spice', 'pantry', 'beverage', 'other'])
  .meta({ id: 'Category' });

export const priceUnitSchema = z
  .enum(['kg', 'g', 'lb', 'litre', 'piece', 'dozen', 'bunch', 'case'])
  .meta({ id: 'PriceUnit' });

const notesSchema = createTextSchema(0, 1000).nullish();
const newMediaListSchema = z.array(newMediaItemSchema).max(MAX_MEDIA_COUNT).optional();

const findFieldsSchema = z.object({
  ingredient: createTextSchema(1, 80),
  category: categorySchema,
  supplierName: createTextSchema(0, 80).nullish(),
  notesQuality: notesSchema,
  notesPrice: notesSchema,
  notesAvailability: notesSchema,
  notesSourcing: notesSchema,
  priceAmount: z
    .string()
    .regex(/^\d{1,15}(\.\d{1,4})?$/, 'priceAmount must be a decimal string of 0 or more.')
    .nullish(),
  priceCurrency: z
    .string()
    .regex(/^[A-Z]{3}$/, 'priceCurrency must be an upper-case ISO 4217 code.')
    .nullish(),
  priceUnit: priceUnitSchema.nullish(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeLabel: createTextSchema(0, 200).nullish(),
  aiAssisted: z.boolean().optional(),
});

export const createFindSchema = findFieldsSchema
  .extend({
    id: idSchema,
    fleetId: idSchema,
    createdAt: clientTimeSchema.optional(),
    media: newMediaListSchema,
  })
  .meta({ id: 'CreateFindRequest' });

export const updateFindSchema = findFieldsSchema
  .partial()
  .extend({
    addedMedia: newMediaListSchema,
    removedMediaIds: z.array(idSchema).max(MAX_REMOVED_MEDIA_COUNT).optional(),
    mediaOrder: z
      .array(idSchema)
      .max(MAX_MEDIA_COUNT)
      .optional()
      .meta({ description: 'Unknown ids are ignored, and unlisted items follow the listed ones.' }),
  })
  .meta({ id: 'UpdateFindRequest' });

export const findSchema = z
  .object({
    id: z.uuid(),
    fleetId: z.uuid(),
    authorId: z.uuid(),
    ingredient: z.string(),
    category: categorySchema,
    supplierName: z.string().nullable(),
    notesQuality: z.string().nullable(),
    notesPrice: z.string().nullable(),
    notesAvailability: z.string().nullable(),
    notesSourcing: z.string().nullable(),
    priceAmount: z.string().nullable(),
    priceCurrency: z.string().nullable(),
    priceUnit: priceUnitSchema.nullable(),
    lat: z.number(),
    lng: z.number(),
    placeLabel: z.string().nullable(),
    aiAssisted: z.boolean(),
    status: z.enum(['pending_upload', 'published']),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    revision: z.int(),
    media: z.array(mediaItemSchema),
    visits: z.array(visitSchema).meta({ description: 'Newest first.' }),
  })
  .meta({ id: 'Find' });

export const findParamsSchema = z.object({ findId: idSchema });

export const boundingBoxSchema = z
  .object({
    west: createQueryNumberSchema(longitudeSchema),
    south: createQueryNumberSchema(latitudeSchema),
    east: createQueryNumberSchema(longitudeSchema),
    north: createQueryNumberSchema(latitudeSchema),
  })
  .refine(box => box.south <= box.north, {
    path: ['south'],
    error: 'south must not exceed north.',
  });

export const findListSchema = z
  .object({ finds: z.array(findSchema), hasMore: z.boolean() })
  .meta({ id: 'FindList' });

export const changesQuerySchema = z.object({
  sinceRevision: createQueryNumberSchema(z.int32().min(0)).default(0),
});

export const changePageSchema = z
  .object({
    finds: z.array(findSchema),
    deletedFindIds: z.array(z.uuid()),
    revision: z.int().meta({ description: 'The sinceRevision of the next request.' }),
    hasMore: z.boolean(),
  })
  .meta({ id: 'ChangePage' });

export type Category = z.infer<typeof categorySchema>;
export type PriceUnit = z.infer<typeof priceUnitSchema>;
export type FindFields = z.infer<typeof findFieldsSchema>;
export type CreateFindRequest = z.infer<typeof createFindSchema>;
export type UpdateFindRequest = z.infer<typeof updateFindSchema>;
export type FindResponse = z.infer<typeof findSchema>;
export type BoundingBox = z.infer<typeof boundingBoxSchema>;
export type FindList = z.infer<typeof findListSchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
