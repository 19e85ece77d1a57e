import { z } from 'zod';

export const storageSettings = z.object({ MEDIA_DIRECTORY: z.string() });

export type StorageSettings = z.infer<typeof storageSettings>;
