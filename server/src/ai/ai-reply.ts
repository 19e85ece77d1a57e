import type Anthropic from '@anthropic-ai/sdk';
import { z } from 'zod';
import { AiFailure, type AiFailureReason } from './ai-failure.js';

export interface AiReply<Output> {
  output: Output;
  /** The model that answered, as the provider names it. */
  model: string;
}

const REASON_BY_STOP_REASON: Partial<Record<Anthropic.StopReason, AiFailureReason>> = {
  refusal: 'refusal',
  max_tokens: 'truncated',
  model_context_window_exceeded: 'truncated',
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the output, which must stay out of the log.
    throw new AiFailure('malformed_output', 'The output is not JSON.');
  }
}

/** Returns the validated output of a complete `message`, or throws an `AiFailure`. */
export function parseReply<Output>(
  message: Anthropic.Message,
  schema: z.ZodType<Output>,
): AiReply<Output> {
  const stopReason = message.stop_reason;
  if (stopReason !== 'end_turn') {
    const reason = (stopReason && REASON_BY_STOP_REASON[stopReason]) ?? 'malformed_output';
    throw new AiFailure(reason, `The stop_reason is ${stopReason}.`);
  }
  // Thinking blocks can precede the text block.
  const text = message.content.find(block => block.type === 'text')?.text ?? '';
  const result = schema.safeParse(parseJson(text));
  if (!result.success) {
    throw new AiFailure('malformed_output', z.prettifyError(result.error));
  }
  return { output: result.data, model: message.model };
}
