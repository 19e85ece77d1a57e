import { z } from 'zod';
import { createTextSchema } from '../common/schemas.js';
import { categorySchema, priceUnitSchema } from '../finds/finds.schemas.js';
import { MAX_ALTERNATIVE_COUNT } from './analysis.schemas.js';

const nameSchema = createTextSchema(1, 80);

export const analysisFormatSchema = z.object({
  ingredient: z.string().nullable(),
  category: z.enum(categorySchema.options),
  notes: z.string(),
  alternatives: z.array(z.string()),
  priceAmount: z.string().nullable(),
  priceCurrency: z.string().nullable(),
  priceUnit: z.enum(priceUnitSchema.options).nullable(),
  supplierName: z.string().nullable(),
});

export const analysisOutputSchema = z.union([
  z.object({ ingredient: z.null() }),
  z.object({
    ingredient: nameSchema,
    category: categorySchema,
    notes: createTextSchema(1, 1000),
    alternatives: z.array(nameSchema).max(MAX_ALTERNATIVE_COUNT).catch([]),
    priceAmount: z.string().nullable().catch(null),
    priceCurrency: z.string().nullable().catch(null),
    priceUnit: priceUnitSchema.nullable().catch(null),
    supplierName: nameSchema.nullable().catch(null),
  }),
]);

export type AnalysisOutput = z.infer<typeof analysisOutputSchema>;
