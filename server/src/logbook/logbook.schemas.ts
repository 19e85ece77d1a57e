import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { clientTimeSchema } from '../finds/client-time.js';
import { categorySchema, findSchema } from '../finds/finds.schemas.js';
import { visitSchema } from '../visits/visits.schemas.js';

export const recordExploredSchema = z
  .object({ lastOpenedAt: clientTimeSchema })
  .meta({ id: 'RecordExploredRequest' });

export const exploredQuerySchema = z.object({
  updatedSince: clientTimeSchema
    .optional()
    .meta({ description: 'An earlier response’s syncedAt.' }),
});

const exploredEntrySchema = z
  .object({ findId: z.uuid(), lastOpenedAt: z.iso.datetime() })
  .meta({ id: 'ExploredEntry' });

export const exploredEntryListSchema = z
  .object({ entries: z.array(exploredEntrySchema), syncedAt: z.iso.datetime() })
  .meta({ id: 'ExploredEntryList' });

/** The sort key of a page's last entry, as `<occurredAt>_<id>`. */
const cursorSchema = z
  .string()
  .transform(cursor => {
    const [occurredAt = '', id = ''] = cursor.split('_');
    return { occurredAt, id };
  })
  .pipe(z.object({ occurredAt: clientTimeSchema.transform(time => new Date(time)), id: idSchema }));

export function formatCursor(entry: { occurredAt: string; id: string }): string {
  return `${entry.occurredAt}_${entry.id}`;
}

export const logbookQuerySchema = z.object({
  entryType: z.enum(['explored', 'finds', 'visits']),
  search: createTextSchema(0, 200).optional(),
  category: categorySchema.optional(),
  cursor: cursorSchema.optional().meta({ description: 'The previous page’s nextCursor.' }),
});

const logbookEntrySchema = z
  .object({
    find: findSchema,
    occurredAt: z.iso
      .datetime()
      .meta({ description: 'When the find was last opened, logged or visited.' }),
    visit: visitSchema.nullable(),
  })
  .meta({ id: 'LogbookEntry' });

export const logbookPageSchema = z
  .object({ entries: z.array(logbookEntrySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'LogbookPage' });

export type ExploredEntryList = z.infer<typeof exploredEntryListSchema>;
export type LogbookQuery = z.infer<typeof logbookQuerySchema>;
export type LogbookPage = z.infer<typeof logbookPageSchema>;
