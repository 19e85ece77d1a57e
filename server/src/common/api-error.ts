import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  code_incorrect: 400,
  code_expired: 400,
  identity_token_invalid: 400,
  unauthenticated: 401,
  not_author: 403,
  not_owner: 403,
  not_found: 404,
  fleet_not_found: 404,
  invite_code_not_found: 404,
  already_in_fleet: 409,
  owner_must_transfer: 409,
  id_conflict: 409,
  already_confirmed_today: 409,
  upload_incomplete: 409,
  find_deleted: 410,
  payload_too_large: 413,
  file_too_large: 413,
  file_type_unsupported: 415,
  file_unreadable: 422,
  video_too_long: 422,
  too_many_media_items: 422,
  photo_unreadable: 422,
  rate_limited: 429,
  code_attempts_exhausted: 429,
  daily_limit_reached: 429,
  internal_error: 500,
  ai_not_configured: 501,
  provider_not_configured: 501,
  ai_failed: 502,
  mail_failed: 502,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    retryAt: z.iso.datetime().optional().meta({ description: 'When an exceeded limit resets.' }),
  })
  .meta({ id: 'ApiError' });

type ErrorBody = z.infer<typeof errorSchema>;
/** `cause` is logged and never sent. */
type ErrorDetails = Pick<ErrorBody, 'fieldErrors' | 'retryAt'> & ErrorOptions;

/** An error that is sent to the client. Its `code` determines the HTTP status. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, { cause, ...details }: ErrorDetails = {}) {
    super(message, { cause });
    this.status = STATUS_BY_ERROR_CODE[code];
    this.body = { code, message, ...details };
  }
}

/** The same error covers a missing fleet and another user's, so ids cannot be probed. */
export function createFleetNotFoundError(fleetId: string): ApiError {
  return new ApiError('fleet_not_found', `Fleet ${fleetId} was not found.`);
}
