import { APIConnectionError, APIError } from '@anthropic-ai/sdk';

export type AiFailureReason =
  | 'timeout'
  | 'cancelled'
  | 'refusal'
  | 'truncated'
  | 'malformed_output'
  | 'overloaded'
  | 'rate_limited'
  | 'bad_key'
  | 'unreachable'
  | 'upstream_error';

/** A failed model call. Its message is logged, so it must hold no user text or model output. */
export class AiFailure extends Error {
  readonly reason: AiFailureReason;

  constructor(reason: AiFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

const REASON_BY_STATUS: Record<number, AiFailureReason> = {
  401: 'bad_key',
  403: 'bad_key',
  429: 'rate_limited',
  529: 'overloaded',
};

export function classifySdkError(error: unknown): AiFailure {
  if (error instanceof APIConnectionError) {
    return new AiFailure('unreachable', error.message);
  }
  if (error instanceof APIError) {
    return new AiFailure(REASON_BY_STATUS[error.status] ?? 'upstream_error', error.message);
  }
  const errorName = error instanceof Error ? error.name : typeof error;
  return new AiFailure('upstream_error', `Reading the response failed with ${errorName}.`);
}
