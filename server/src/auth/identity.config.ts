import { z } from 'zod';

export const identitySettings = z.object({
  APPLE_BASE_URL: z.url().default('https://appleid.apple.com'),
  GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
});

export type IdentitySettings = z.infer<typeof identitySettings>;
