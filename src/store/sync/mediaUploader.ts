import {
  type ApiFailure,
  isInternalError,
  isTransientFailure,
  toApiFailure,
} from '../../services/apiFailure';
import type { Find, Schemas } from '../../services/apiTypes';
import { LONG_TIMEOUT_MS } from '../../services/http';
import { resumeUpload } from '../../services/tusClient';
import { selectPendingUploads } from '../selectors/syncStates';
import { selectIsOffline } from '../slices/connection';
import { findsReceived } from '../slices/findCache';
import { type LocalMedia, uploadFailed } from '../slices/localMedia';
import { uploadProgressed } from '../slices/transfers';
import type { RootState } from '../types';
import { reportBackgroundError } from './reportBackgroundError';
import type { SyncContext } from './syncContext';
import { createWorker, getBackoffMs } from './worker';

const MAX_RETRY_COUNT = 3;
const DAMAGED_FILE: ApiFailure = { status: 422, code: 'file_unreadable' };

interface UploadAttempts {
  failureCount: number;
  /** The highest offset that the server has confirmed. */
  storedByteCount: number;
}

/** Photos go first, and a video resumes afterwards, so that it never holds up another find. */
function selectNextFile(state: RootState): LocalMedia | undefined {
  const readyUploads = selectPendingUploads(state).filter(upload => upload.status === 'ready');
  return (readyUploads.find(upload => upload.item.kind === 'photo') ?? readyUploads[0])?.file;
}

function isRetryable(failure: ApiFailure): boolean {
  // A retry requests the target and the offset again, which resolves an expired upload (404) and
  // an offset that has moved (409).
  const isStale = failure.status === 404 || failure.status === 409;
  return isStale || isTransientFailure(failure) || isInternalError(failure);
}

async function uploadFile(
  context: SyncContext,
  file: LocalMedia,
  attempts: UploadAttempts,
  signal: AbortSignal,
): Promise<Find> {
  const { http, files, dispatch } = context;
  const { id: mediaId, path, byteSize } = file;
  if ((await files.getByteSize(path)) !== byteSize) {
    throw DAMAGED_FILE;
  }
  const reportProgress = (sentByteCount: number): void => {
    if (!signal.aborted) {
      dispatch(uploadProgressed({ mediaId, sentByteCount }));
    }
  };
  const target = await http.post<Schemas['UploadTarget']>(
    `/media/${mediaId}/upload`,
    { byteSize },
    { signal },
  );
  await resumeUpload({
    ...context,
    ...target.data,
    path,
    byteSize,
    signal,
    onProgress: reportProgress,
    onOffset: offset => {
      if (offset > attempts.storedByteCount) {
        Object.assign(attempts, { storedByteCount: offset, failureCount: 0 });
      }
      reportProgress(offset);
    },
  });
  const completion = await http.post<Find>(`/media/${mediaId}/complete`, undefined, {
    signal,
    timeout: LONG_TIMEOUT_MS,
  });
  return completion.data;
}

/** Uploads local files one at a time. `syncRecords` tells a dead link from a failing upload. */
export function startMediaUploader(context: SyncContext, syncRecords: () => Promise<void>): void {
  const { dispatch, getState } = context;
  const attemptsByMediaId = new Map<string, UploadAttempts>();
  let activeTransfer = new AbortController();

  /** Resolves to the delay before the next upload. */
  const handleFailure = async (
    mediaId: string,
    attempts: UploadAttempts,
    failure: ApiFailure,
  ): Promise<number> => {
    await syncRecords();
    if (selectIsOffline(getState())) {
      return 0;
    }
    attempts.failureCount += 1;
    if (isRetryable(failure) && attempts.failureCount <= MAX_RETRY_COUNT) {
      return getBackoffMs(attempts.failureCount);
    }
    attemptsByMediaId.delete(mediaId);
    dispatch(uploadFailed({ mediaId, failure }));
    return 0;
  };

  const uploadNextFile = async (): Promise<number | null> => {
    const file = selectNextFile(getState());
    if (!file) {
      return null;
    }
    const attempts = attemptsByMediaId.get(file.id) ?? { failureCount: 0, storedByteCount: 0 };
    attemptsByMediaId.set(file.id, attempts);
    activeTransfer = new AbortController();
    const { signal } = activeTransfer;
    try {
      dispatch(findsReceived([await uploadFile(context, file, attempts, signal)]));
      attemptsByMediaId.delete(file.id);
      return null;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      reportBackgroundError(error);
      return await handleFailure(file.id, attempts, toApiFailure(error));
    } finally {
      dispatch(uploadProgressed(null));
    }
  };

  const triggerUpload = createWorker(uploadNextFile, context.signal);
  context.watch(
    state => selectNextFile(state)?.id,
    () => {
      activeTransfer.abort();
      void triggerUpload();
    },
  );
  context.signal.addEventListener('abort', () => activeTransfer.abort());
  void triggerUpload();
}
