import type { Response } from 'express';
import type { Logger } from 'pino';
import { ApiError, type ErrorCode } from '../common/api-error.js';
import { consumeRateLimit, type RateLimit } from '../common/rate-limit.js';
import type { Dependencies } from '../dependencies.js';
import type { AiPrompt } from './ai-client.js';
import { AiFailure } from './ai-failure.js';
import type { AiReply } from './ai-reply.js';
import { type DailyQuota, runWithinQuota } from './daily-quota.js';

/** Failed and cancelled calls use no quota but are billed, so all attempts have a cap too. */
const ATTEMPT_LIMIT: RateLimit = { name: 'ai-attempts', requestCount: 500, windowSeconds: 86_400 };

export interface AiFeature extends DailyQuota {
  /** The only code that the app receives for a failed model call, whatever the cause. */
  failureCode: ErrorCode;
}

export interface AiCallContext {
  dependencies: Dependencies;
  userId: string;
  /** Aborts the model call. */
  signal: AbortSignal;
}

/** Returns a signal that aborts when the client disconnects. */
export function createDisconnectSignal(response: Response): AbortSignal {
  if (response.closed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}

function logFailure(logger: Logger, { feature }: AiFeature, failure: AiFailure): void {
  const level = failure.reason === 'cancelled' ? 'info' : 'error';
  logger[level]({ feature, reason: failure.reason, detail: failure.message }, 'Model call failed');
}

/** Calls the model within the user's quota. If `handleReply` throws, no quota is used. */
export async function runAiFeature<Output, Result>(
  { dependencies, userId, signal }: AiCallContext,
  feature: AiFeature,
  prompt: AiPrompt<Output>,
  handleReply: (reply: AiReply<Output>) => Result | Promise<Result>,
): Promise<Result> {
  const { aiClient, dataSource, logger } = dependencies;
  if (!aiClient) {
    throw new ApiError('ai_not_configured', 'AI_API_KEY is not set on the server.');
  }
  try {
    return await runWithinQuota(dataSource, feature, userId, async () => {
      await consumeRateLimit(dataSource, ATTEMPT_LIMIT, userId);
      return handleReply(await aiClient.generate(prompt, signal));
    });
  } catch (error) {
    if (!(error instanceof AiFailure)) {
      throw error;
    }
    logFailure(logger, feature, error);
    throw new ApiError(feature.failureCode, 'The model returned no usable reply.');
  }
}
