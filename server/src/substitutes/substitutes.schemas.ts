import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { createFindSchema } from '../finds/finds.schemas.js';

export const substitutesRequestSchema = z
  .object({
    ingredient: createFindSchema.shape.ingredient,
    context: createTextSchema(0, 200).nullish().meta({ description: 'The dish.' }),
    excludedIngredients: z.array(createTextSchema(1, 200)).max(30).default([]),
  })
  .meta({ id: 'SubstitutesRequest' });

export const updateSubstituteResultRequestSchema = z
  .object({ findId: idSchema.nullable() })
  .meta({ id: 'UpdateSubstituteResultRequest' });

const suggestionSchema = z
  .object({ name: z.string(), reasoning: z.string(), ratio: z.string() })
  .meta({ id: 'SubstituteSuggestion' });

export const substituteResultSchema = z
  .object({
    id: z.uuid(),
    ingredient: z.string(),
    context: z.string().nullable(),
    excludedIngredients: z.array(z.string()),
    suggestions: z.array(suggestionSchema),
    model: z.string(),
    findId: z.uuid().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'SubstituteResult' });

export const substituteHistorySchema = z
  .object({
    results: z.array(substituteResultSchema).meta({ description: 'Newest first.' }),
    quota: z.object({ remainingCount: z.int(), resetsAt: z.iso.datetime() }),
    isConfigured: z.boolean(),
  })
  .meta({ id: 'SubstituteHistory' });

export type SubstitutesRequest = z.infer<typeof substitutesRequestSchema>;
export type SubstituteResultResponse = z.infer<typeof substituteResultSchema>;
export type SubstituteHistory = z.infer<typeof substituteHistorySchema>;
