import type Anthropic from '@anthropic-ai/sdk';

export const AI_STAND_IN_MODES = [
  'normal',
  'slow',
  'timeout',
  'refusal',
  'truncated',
  'malformed',
  'unknown_category',
  'no_ingredient',
  'bad_optional_fields',
  'too_few_suggestions',
  'too_many_suggestions',
  'overloaded',
  'rate_limited',
  'long_retry_after',
  'bad_key',
] as const;

export type AiStandInMode = (typeof AI_STAND_IN_MODES)[number];

interface ErrorReply {
  status: number;
  type: Anthropic.ErrorType;
  retryAfterSeconds?: number;
}

export const ERROR_BY_MODE: Partial<Record<AiStandInMode, ErrorReply>> = {
  overloaded: { status: 529, type: 'overloaded_error' },
  rate_limited: { status: 429, type: 'rate_limit_error' },
  long_retry_after: { status: 429, type: 'rate_limit_error', retryAfterSeconds: 3600 },
  bad_key: { status: 401, type: 'authentication_error' },
};

function createSuggestions(length: number): object[] {
  return Array.from({ length }, () => ({ name: 'Sample', reasoning: 'Sample.', ratio: '1:1' }));
}

const OUTPUT_OVERRIDES_BY_MODE: Partial<Record<AiStandInMode, object>> = {
  unknown_category: { category: 'hardware' },
  no_ingredient: { ingredient: null, category: 'other', notes: '', suggestions: [] },
  bad_optional_fields: {
    alternatives: 'none',
    priceAmount: 'about four',
    priceCurrency: 'euros',
    priceUnit: 'punnet',
    supplierName: 42,
  },
  too_few_suggestions: { suggestions: createSuggestions(2) },
  too_many_suggestions: { suggestions: createSuggestions(6) },
};

/** Returns the text and stop reason with which `mode` delivers the fixture `output`. */
export function createCompletion(
  mode: AiStandInMode,
  output: object,
): { text: string; stopReason: Anthropic.StopReason } {
  const text = JSON.stringify({ ...output, ...OUTPUT_OVERRIDES_BY_MODE[mode] });
  switch (mode) {
    case 'refusal':
      return { text: 'I cannot help with that.', stopReason: 'refusal' };
    case 'truncated':
      return { text: text.slice(0, text.length / 2), stopReason: 'max_tokens' };
    case 'malformed':
      return { text: 'This reply is not JSON.', stopReason: 'end_turn' };
    default:
      return { text, stopReason: 'end_turn' };
  }
}
