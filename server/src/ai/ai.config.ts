import { z } from 'zod';

export const aiSettings = z.object({
  AI_API_KEY: z.string().optional(),
  AI_BASE_URL: z.url().default('https://api.anthropic.com'),
  AI_MODEL: z.string().default('claude-sonnet-5-6'),
});

export type AiSettings = z.infer<typeof aiSettings>;
