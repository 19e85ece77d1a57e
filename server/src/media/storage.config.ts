import { z } from 'zod';

const diskSettings = z.object({ MEDIA_DIRECTORY: z.string(), S3_BUCKET: z.undefined().optional() });

const s3Settings = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  /** The address of an S3-compatible service. Unset for Amazon S3. */
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
});

export const storageSettings = z.union([s3Settings, diskSettings], {
  error:
    'Set either MEDIA_DIRECTORY, or S3_BUCKET with S3_REGION, S3_ACCESS_KEY_ID, ' +
    'S3_SECRET_ACCESS_KEY and optionally the URL S3_ENDPOINT.',
});

export type S3Settings = z.infer<typeof s3Settings>;
export type StorageSettings = z.infer<typeof storageSettings>;
