import { z } from 'zod';
import { idSchema } from '../common/schemas.js';

const MAX_DECLARED_DIMENSION = 100_000;
const MAX_DECLARED_DURATION_SEC = 86_400;

const mediaKindSchema = z.enum(['photo', 'video']).meta({ id: 'MediaKind' });
const dimensionSchema = z.int().min(0).max(MAX_DECLARED_DIMENSION);

export const mediaItemSchema = z
  .object({
    id: z.uuid(),
    kind: mediaKindSchema,
    width: z.int(),
    height: z.int(),
    durationSec: z.int().nullable(),
    order: z.int(),
    uploadState: z.enum(['local', 'uploading', 'uploaded']),
  })
  .meta({ id: 'MediaItem' });

export const newMediaItemSchema = z
  .object({
    id: idSchema,
    kind: mediaKindSchema,
    width: dimensionSchema,
    height: dimensionSchema,
    durationSec: z.number().min(0).max(MAX_DECLARED_DURATION_SEC).nullish(),
    order: z.int().min(0).optional(),
  })
  .meta({
    id: 'NewMediaItem',
    description: 'The uploaded file’s measured size and duration replace the declared ones.',
  });

export const createUploadSchema = z
  .object({ byteSize: z.int().min(0) })
  .meta({ id: 'CreateUploadRequest' });

export const uploadTargetSchema = z
  .object({ uploadUrl: z.string().meta({ description: 'Relative to the API’s base address.' }) })
  .meta({ id: 'UploadTarget' });

export const mediaVariantSchema = z.enum(['thumbnail', 'full', 'full.mp4']);

export type MediaKind = z.infer<typeof mediaKindSchema>;
export type NewMediaItem = z.infer<typeof newMediaItemSchema>;
export type MediaVariant = z.infer<typeof mediaVariantSchema>;
