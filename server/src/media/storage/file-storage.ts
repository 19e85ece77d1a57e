import type { Readable } from 'node:stream';
import { ApiError } from '../../common/api-error.js';

/** Both ends are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Immutable files under slash-separated keys. */
export interface MediaStorage {
  /** Stores a copy of the local file `sourcePath`. A reader sees all of it or none. */
  write: (key: string, sourcePath: string) => Promise<void>;
  read: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Returns null if `key` does not exist. */
  getByteSize: (key: string) => Promise<number | null>;
  /** Deletes every key that starts with `<prefix>/`. Succeeds if there is none. */
  deletePrefix: (prefix: string) => Promise<void>;
}

/** Rethrows a failure of `operation` as a 503, which the app retries. */
export async function awaitStorage<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    throw new ApiError('service_unavailable', 'Media storage is unavailable.', { cause });
  }
}
