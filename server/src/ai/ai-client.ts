import Anthropic from '@anthropic-ai/sdk';
import type { AiSettings } from './ai.config.js';

export type AiClient = Anthropic;

/** Returns null when `AI_API_KEY` is unset. */
export function createAiClient(settings: AiSettings): AiClient | null {
  if (!settings.AI_API_KEY) {
    return null;
  }
  return new Anthropic({ apiKey: settings.AI_API_KEY, baseURL: settings.AI_BASE_URL });
}
