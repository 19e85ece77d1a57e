import { ApiError } from '../../common/api-error.js';

/** A full disk or a descriptor limit is the server's failure, and no reason to refuse a file. */
function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Rethrows a decoder's error as a refusal of the file. */
export function throwRefusal(cause: unknown): never {
  if (cause instanceof ApiError || isSystemError(cause)) {
    throw cause;
  }
  throw new ApiError('file_unreadable', 'The file is truncated or corrupt.', { cause });
}
