import { reportBackgroundError } from './reportBackgroundError';

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Returns the delay after `failureCount` consecutive failures, from 1. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Resolves to the delay until the next run, or to null to wait for a trigger. */
type Task = () => Promise<number | null>;

/**
 * Returns a trigger that runs `task`, never twice at once, until `signal` aborts. A trigger during
 * a run queues one more run. Its promise resolves when a run that started after it has ended.
 */
export function createWorker(task: Task, signal: AbortSignal): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  const runTask = async (): Promise<void> => {
    isQueued = false;
    clearTimeout(timer);
    if (signal.aborted) {
      return;
    }
    let delayMs: number | null;
    try {
      delayMs = await task();
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) {
        reportBackgroundError(error);
      }
      failureCount += 1;
      delayMs = getBackoffMs(failureCount);
    }
    if (delayMs !== null && !signal.aborted) {
      timer = setTimeout(triggerRun, delayMs);
    }
  };

  const triggerRun = (): Promise<void> => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(runTask);
    }
    return lastRun;
  };

  return triggerRun;
}
