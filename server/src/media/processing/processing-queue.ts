import pLimit from 'p-limit';
import { ApiError } from '../../common/api-error.js';
import type { MediaKind } from '../media.schemas.js';

/** sharp shares libuv's four threads with file access and compression, which keep the other two. */
export const MAX_RUNNING_COUNT = 2;
export const MAX_WAITING_COUNT = 50;

/** One queue for each kind, so that slow videos delay no photo. */
const queueByKind = { photo: pLimit(MAX_RUNNING_COUNT), video: pLimit(MAX_RUNNING_COUNT) };

/**
 * Runs `convert` in its turn, which bounds this instance's subprocesses, decoded pixels and
 * temporary files. Throws 503 if the queue is full.
 */
export async function queueConversion<Result>(
  kind: MediaKind,
  convert: () => Promise<Result>,
): Promise<Result> {
  const queue = queueByKind[kind];
  if (queue.activeCount + queue.pendingCount >= MAX_RUNNING_COUNT + MAX_WAITING_COUNT) {
    throw new ApiError(
      'service_unavailable',
      `${MAX_WAITING_COUNT} ${kind} conversions are waiting.`,
    );
  }
  return queue(convert);
}
