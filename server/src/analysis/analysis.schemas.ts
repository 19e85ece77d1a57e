import { z } from 'zod';
import { categorySchema, createFindSchema, priceUnitSchema } from '../finds/finds.schemas.js';

export const MAX_ALTERNATIVE_COUNT = 2;
/** The provider's limit on one encoded image. */
const MAX_IMAGE_BASE64_LENGTH = 5_000_000;

export const photoAnalysisRequestSchema = z
  .object({
    imageBase64: z
      .string()
      .min(1)
      .max(MAX_IMAGE_BASE64_LENGTH)
      .meta({ description: 'A JPEG, PNG or WebP image with a long edge of 1280 px or less.' }),
    placeLabel: createFindSchema.shape.placeLabel,
    month: z.int().min(1).max(12).nullish(),
  })
  .meta({ id: 'PhotoAnalysisRequest' });

export const photoAnalysisSchema = z
  .object({
    ingredient: z.string(),
    category: categorySchema,
    notes: z.string(),
    alternatives: z.array(z.string()).max(MAX_ALTERNATIVE_COUNT),
    priceAmount: z.string().nullable(),
    priceCurrency: z.string().nullable(),
    priceUnit: priceUnitSchema.nullable(),
    supplierName: z.string().nullable(),
    model: z.string(),
  })
  .meta({ id: 'PhotoAnalysis' });

export type PhotoAnalysisRequest = z.infer<typeof photoAnalysisRequestSchema>;
export type PhotoAnalysis = z.infer<typeof photoAnalysisSchema>;
