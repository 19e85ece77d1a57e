import { isAxiosError } from 'axios';
import type { Schemas } from './apiTypes';

type ApiError = Schemas['ApiError'];

export interface ApiFailure extends Pick<ApiError, 'fieldErrors' | 'retryAt'> {
  /** Null when no response arrived. */
  status: number | null;
  /** `unreachable` also covers a gateway's own error page. `unexpected` is any other error. */
  code: ApiError['code'] | 'unreachable' | 'unexpected';
}

const GATEWAY_STATUSES = [408, 502, 503, 504];

function isApiError(body: unknown): body is ApiError {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createResponseFailure(status: number, body: unknown): ApiFailure {
  if (isApiError(body)) {
    return { status, code: body.code, fieldErrors: body.fieldErrors, retryAt: body.retryAt };
  }
  return { status, code: GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'unexpected' };
}

function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** Translates an axios error, an RTK Query error or any other thrown value. */
export function toApiFailure(error: unknown): ApiFailure {
  if (isAxiosError(error)) {
    return error.response
      ? createResponseFailure(error.response.status, error.response.data)
      : { status: null, code: 'unreachable' };
  }
  return isApiFailure(error) ? error : { status: null, code: 'unexpected' };
}

export function isRequestError(error: unknown): boolean {
  return isAxiosError(error) || isApiFailure(error);
}

/** Translates the rejection of a file transfer, which means that no response arrived. */
export function rejectAsUnreachable(cause: unknown): Promise<never> {
  return Promise.reject({ status: null, code: 'unreachable', cause });
}

/** Returns whether the link or the whole API is down, whatever the request was. */
export function isOutage({ status, code }: ApiFailure): boolean {
  return status === null ? code === 'unreachable' : GATEWAY_STATUSES.includes(status);
}

/** Returns whether the same request can succeed later without any change. */
export function isTransientFailure(failure: ApiFailure): boolean {
  return isOutage(failure) || failure.status === 429;
}

/** Covers an error in the app's own code too, which has no status. */
export function isInternalError(failure: ApiFailure): boolean {
  return !isOutage(failure) && (failure.status === null || failure.status >= 500);
}

/** Returns whether the record that the request refers to no longer exists. */
export function isRecordGone({ code }: ApiFailure): boolean {
  return code === 'not_found' || code === 'find_deleted';
}
