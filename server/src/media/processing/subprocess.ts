import { fork } from 'node:child_process';
import { once } from 'node:events';
import { ApiError, type ErrorCode } from '../../common/api-error.js';
import type { ProcessedMedia } from './processed-media.js';

/** A valid file takes a few seconds at most. */
const DEFAULT_TIMEOUT_MS = 60_000;
const ENTRY_URL = new URL('./subprocess-main.js', import.meta.url);

export type SubprocessResult = ProcessedMedia | { code: ErrorCode; message: string };

/**
 * The HEIC and video libraries run on the JavaScript thread, and a malformed file can keep them
 * busy for minutes. In a process of their own they delay no other request and can be stopped.
 */
export async function processInSubprocess(
  format: 'heic' | 'video',
  sourcePath: string,
  outputDirectory: string,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<ProcessedMedia> {
  const child = fork(ENTRY_URL, [format, sourcePath, outputDirectory], {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  let result: SubprocessResult | undefined;
  child.once('message', (message: SubprocessResult) => (result = message));
  const [exitCode, signal] = await once(child, 'close');
  if (child.killed) {
    throw new ApiError('file_unreadable', `Processing exceeded ${timeoutMs} ms.`);
  }
  if (!result) {
    throw new Error(`The ${format} subprocess ended with ${signal ?? exitCode} and no result.`);
  }
  if ('code' in result) {
    throw new ApiError(result.code, result.message);
  }
  return result;
}
