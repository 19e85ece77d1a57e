import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { REPORT_TOPICS } from './report.entity.js';

export const createReportSchema = z
  .object({
    topic: z.enum(REPORT_TOPICS),
    subjectId: idSchema.optional().meta({ description: 'A find or substitute result.' }),
    message: createTextSchema(1, 2000),
  })
  .meta({ id: 'CreateReportRequest' });

export type CreateReportRequest = z.infer<typeof createReportSchema>;
