import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../files';
import { getAbsolutePath, moveFile, removeIfExists } from './filePaths';

/** Long enough for a socket's send buffer to drain over a satellite link. */
const IDLE_TIMEOUT_MS = 120_000;

type Task = StatefulPromise<FetchBlobResponse>;

/**
 * Runs the task that `startTask` creates, and cancels it on abort or when `onActivity` is not
 * called for `IDLE_TIMEOUT_MS`. Android has no timeout of its own for writes and file downloads.
 */
async function runTask(
  signal: AbortSignal,
  startTask: (onActivity: () => void) => Task,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('The transfer was aborted before it started.');
  }
  const cancelTask = (): void => void task.cancel();
  let idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
  const task = startTask(() => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
  });
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', cancelTask);
  }
}

async function withTemporaryFile<Result>(
  callback: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/transfer-${createUuid()}`;
  try {
    return await callback(temporaryPath);
  } finally {
    await removeIfExists(temporaryPath);
  }
}

export const uploadSlice: FileSystem['uploadSlice'] = upload =>
  withTemporaryFile(async slicePath => {
    await BlobUtil.fs.slice(getAbsolutePath(upload.path), slicePath, upload.start, upload.end);
    const response = await runTask(upload.signal, onActivity =>
      BlobUtil.config({ timeout: IDLE_TIMEOUT_MS })
        .fetch('PATCH', upload.url, upload.headers, BlobUtil.wrap(slicePath))
        .uploadProgress(sentByteCount => {
          onActivity();
          upload.onProgress(sentByteCount);
        }),
    );
    return { status: response.info().status, body: await response.text() };
  });

export const download: FileSystem['download'] = ({ url, headers, path, signal }) =>
  withTemporaryFile(async downloadPath => {
    const response = await runTask(signal, onActivity =>
      BlobUtil.config({ path: downloadPath, timeout: IDLE_TIMEOUT_MS })
        .fetch('GET', url, headers)
        .progress(onActivity),
    );
    // The library also saves the body of an error response.
    const { status } = response.info();
    if (status === 200) {
      await moveFile(downloadPath, getAbsolutePath(path));
    }
    return status;
  });
