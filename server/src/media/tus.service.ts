import { MemoryLocker, Server } from '@tus/server';
import type { Request, Response } from 'express';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError, type ErrorCode } from '../common/api-error.js';
import type { Dependencies } from '../dependencies.js';
import { FragmentStore } from './fragment-store.js';
import { loadOwnMediaItem } from './upload.service.js';

export const UPLOADS_PATH = '/uploads';

const ERROR_CODE_BY_TUS_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  409: 'upload_incomplete',
  413: 'payload_too_large',
  500: 'service_unavailable',
};

/** Lets a retry interrupt its own stalled request on this instance and keep that one's bytes. */
const locker = new MemoryLocker();

/** Passes an error on to Express, so that it is sent in the API's error format. */
function throwApiError(error: Error | { status_code: number; body: string }): never {
  if ('status_code' in error) {
    const code = ERROR_CODE_BY_TUS_STATUS[error.status_code] ?? 'validation_failed';
    throw new ApiError(code, error.body.trim());
  }
  throw error;
}

/** Answers a tus HEAD or PATCH request for one of the user's own uploads. */
export async function handleTusRequest(
  dependencies: Dependencies,
  session: CurrentSession,
  uploadId: string,
  request: Request,
  response: Response,
): Promise<void> {
  await loadOwnMediaItem(dependencies.dataSource.manager, session, { storageKey: uploadId });
  const server = new Server({
    path: UPLOADS_PATH,
    datastore: new FragmentStore(dependencies),
    locker,
    allowedOrigins: [],
    getFileIdFromRequest: () => uploadId,
    onResponseError: (_request, error) => throwApiError(error),
  });
  await server.handle(request, response);
}
