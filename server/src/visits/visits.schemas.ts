import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { clientTimeSchema } from '../finds/client-time.js';

const outcomeSchema = z.enum(['found', 'not_found']).meta({ id: 'VisitOutcome' });

const editableFields = {
  note: createTextSchema(0, 300).nullish(),
  outcome: outcomeSchema.optional(),
};

export const visitSchema = z
  .object({
    id: z.uuid(),
    findId: z.uuid(),
    userId: z.uuid(),
    visitedAt: z.iso.datetime(),
    visitDate: z.iso.date().meta({ description: 'The visitor’s local calendar date.' }),
    note: z.string().nullable(),
    outcome: outcomeSchema,
  })
  .meta({ id: 'Visit' });

export const createVisitSchema = z
  .object({
    id: idSchema,
    visitedAt: clientTimeSchema.meta({ description: 'Local time with the phone’s UTC offset.' }),
    ...editableFields,
  })
  .meta({ id: 'CreateVisitRequest' });

export const updateVisitSchema = z.object(editableFields).meta({ id: 'UpdateVisitRequest' });

export type CreateVisitRequest = z.infer<typeof createVisitSchema>;
export type UpdateVisitRequest = z.infer<typeof updateVisitSchema>;
