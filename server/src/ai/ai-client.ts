import Anthropic from '@anthropic-ai/sdk';
import { zodOutputFormat } from '@anthropic-ai/sdk/helpers/zod';
import type { z } from 'zod';
import { AiFailure, classifySdkError } from './ai-failure.js';
import { type AiReply, parseReply } from './ai-reply.js';
import type { AiSettings } from './ai.config.js';

const DEFAULT_DEADLINE_MS = 20_000;
/** Covers thinking as well as the reply, which is a few hundred tokens. */
const MAX_OUTPUT_TOKEN_COUNT = 4096;

export interface AiPrompt<Output> {
  /** Constant text. User input belongs in `content`. */
  system: string;
  content: Anthropic.ContentBlockParam[];
  /** The JSON shape that the model is constrained to. */
  formatSchema: z.ZodType;
  /** Validates the reply, including the lengths and counts that the provider does not enforce. */
  outputSchema: z.ZodType<Output>;
}

export interface AiClient {
  /** Rejects with an `AiFailure`. The deadline covers all retries and their backoff. */
  generate: <Output>(prompt: AiPrompt<Output>, signal: AbortSignal) => Promise<AiReply<Output>>;
}

/** Sets every option that the SDK would otherwise read from `ANTHROPIC_*` or a profile. */
function createSdkClient(apiKey: string, baseURL: string): Anthropic {
  // No option disables this variable, and its headers would override the key.
  delete process.env.ANTHROPIC_CUSTOM_HEADERS;
  return new Anthropic({
    apiKey,
    baseURL,
    webhookKey: null,
    logLevel: 'off',
    openTelemetry: false,
  });
}

/** Returns null when `AI_API_KEY` is unset. */
export function createAiClient(
  settings: AiSettings,
  deadlineMs: number = DEFAULT_DEADLINE_MS,
): AiClient | null {
  if (!settings.AI_API_KEY) {
    return null;
  }
  const sdkClient = createSdkClient(settings.AI_API_KEY, settings.AI_BASE_URL);

  async function createMessage(
    prompt: AiPrompt<unknown>,
    cancellation: AbortSignal,
  ): Promise<Anthropic.Message> {
    const deadline = AbortSignal.timeout(deadlineMs);
    try {
      return await sdkClient.messages.create(
        {
          model: settings.AI_MODEL,
          max_tokens: MAX_OUTPUT_TOKEN_COUNT,
          system: prompt.system,
          messages: [{ role: 'user', content: prompt.content }],
          output_config: { effort: 'low', format: zodOutputFormat(prompt.formatSchema) },
        },
        { signal: AbortSignal.any([cancellation, deadline]) },
      );
    } catch (error) {
      if (cancellation.aborted) {
        throw new AiFailure('cancelled', 'The caller aborted the request.');
      }
      if (deadline.aborted) {
        throw new AiFailure('timeout', `No reply arrived within ${deadlineMs} ms.`);
      }
      throw classifySdkError(error);
    }
  }

  return {
    generate: async (prompt, signal) =>
      parseReply(await createMessage(prompt, signal), prompt.outputSchema),
  };
}
