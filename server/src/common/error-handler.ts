import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { ApiError } from './api-error.js';

/** The shape of errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) {
    return new ApiError('internal_error', 'The server failed to handle the request.');
  }
  const { status, message } = clientError.data;
  return new ApiError(status === 413 ? 'payload_too_large' : 'validation_failed', message);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = toApiError(error);
  if (apiError !== error && apiError.status >= 500) {
    request.log.error({ err: error }, 'Request handler threw');
  }
  response.status(apiError.status).json(apiError.body);
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}.`);
}
