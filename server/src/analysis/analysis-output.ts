import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { categorySchema, createFindSchema, priceUnitSchema } from '../finds/finds.schemas.js';
import { assertValidPrice } from '../finds/price.js';
import { MAX_ALTERNATIVE_COUNT, type PhotoAnalysis } from './analysis.schemas.js';

type Price = Pick<PhotoAnalysis, 'priceAmount' | 'priceCurrency' | 'priceUnit'>;

const NO_PRICE: Price = { priceAmount: null, priceCurrency: null, priceUnit: null };
const findFields = createFindSchema.shape;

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

/** Turns a missing, empty or invalid value of an optional find field into null. */
function createOptionalSchema<Value extends string>(
  fieldSchema: z.ZodType<Value | null | undefined>,
): z.ZodType<Value | null> {
  return fieldSchema.transform(value => value || null).catch(null);
}

/** An amount is no use without its currency, so the price is kept or dropped as a whole. */
function selectPrice({ priceAmount, priceCurrency, priceUnit }: Price): Price {
  try {
    assertValidPrice({ priceAmount, priceCurrency });
  } catch (error) {
    if (error instanceof ApiError) {
      return NO_PRICE;
    }
    throw error;
  }
  return priceAmount === null ? NO_PRICE : { priceAmount, priceCurrency, priceUnit };
}

function selectAlternatives(ingredient: string, alternatives: (string | null)[]): string[] {
  return [...new Set(alternatives)]
    .filter(name => name !== null)
    .filter(name => name.toLowerCase() !== ingredient.toLowerCase())
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Built from the find's own field schemas, so that every suggestion can be saved as it is. */
const identificationSchema = z
  .object({
    ingredient: findFields.ingredient,
    category: findFields.category,
    notes: findFields.notesQuality.pipe(z.string()),
    alternatives: z.array(createOptionalSchema(findFields.ingredient)).catch([]),
    priceAmount: createOptionalSchema(findFields.priceAmount),
    priceCurrency: createOptionalSchema(findFields.priceCurrency),
    priceUnit: createOptionalSchema(findFields.priceUnit),
    supplierName: createOptionalSchema(findFields.supplierName),
  })
  .transform(output => ({
    ...output,
    ...selectPrice(output),
    alternatives: selectAlternatives(output.ingredient, output.alternatives),
  }));

export const analysisOutputSchema = z.union([
  identificationSchema,
  z.object({ ingredient: z.null() }),
]);

export type AnalysisOutput = z.infer<typeof analysisOutputSchema>;
