import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { ApiError } from './api-error.js';
import { isTransientError } from './transient-error.js';

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** The body parser's errors. `expose` separates them from an upstream service's 4xx response. */
const requestErrorSchema = z.object({
  expose: z.literal(true),
  status: z.int(),
  message: z.string(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError('validation_failed', 'The path has invalid percent-encoding.');
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError) {
    const isTooLarge = requestError.status === PAYLOAD_TOO_LARGE_STATUS;
    return new ApiError(
      isTooLarge ? 'payload_too_large' : 'validation_failed',
      requestError.message,
    );
  }
  if (isTransientError(error)) {
    return new ApiError('service_unavailable', 'The database or file storage is unavailable.', {
      cause: error,
    });
  }
  return new ApiError('internal_error', 'The server failed to handle the request.', {
    cause: error,
  });
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    // The request logger writes `err` with its causes when the response ends.
    response.err = apiError;
  }
  response.status(apiError.status).json(apiError.body);
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}.`);
}
