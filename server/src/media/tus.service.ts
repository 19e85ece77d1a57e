import { MemoryLocker, Server } from '@tus/server';
import type { Request, Response } from 'express';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError, type ErrorCode } from '../common/api-error.js';
import type { Dependencies } from '../dependencies.js';
import { FragmentStore } from './fragment-store.js';
import { MAX_FRAGMENT_COUNT } from './media-limits.js';
import { abandonUpload, loadOwnMediaItem } from './upload.service.js';

export const UPLOADS_PATH = '/uploads';

const ERROR_CODE_BY_TUS_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  409: 'upload_incomplete',
  413: 'payload_too_large',
  500: 'service_unavailable',
};

/** Lets a retry interrupt its own stalled request on this instance and keep that one's bytes. */
const locker = new MemoryLocker();

function createTusError(status: number, body: string): ApiError {
  return new ApiError(ERROR_CODE_BY_TUS_STATUS[status] ?? 'validation_failed', body.trim());
}

/** Throws every error on to Express, so that it is sent in the API's error format. */
class TusServer extends Server {
  constructor(dependencies: Dependencies, uploadId: string) {
    super({
      path: UPLOADS_PATH,
      datastore: new FragmentStore(dependencies),
      locker,
      allowedOrigins: [],
      getFileIdFromRequest: () => uploadId,
      onResponseError: (_request, error) => {
        throw 'status_code' in error ? createTusError(error.status_code, error.body) : error;
      },
    });
  }

  /** tus calls this for errors only, and skips `onResponseError` for an invalid header. */
  override write(_context: unknown, _headers: unknown, status: number, body = ''): never {
    throw createTusError(status, body);
  }
}

/** tus reads `rawHeaders`, in which names and values alternate. */
function removeRawHeader(request: Request, lowerCaseName: string): void {
  request.rawHeaders = request.rawHeaders.filter(
    (_entry, index, entries) => entries[index - (index % 2)]?.toLowerCase() !== lowerCaseName,
  );
}

/** Answers a tus HEAD or PATCH request for one of the user's own uploads. */
export async function handleTusRequest(
  dependencies: Dependencies,
  session: CurrentSession,
  uploadId: string,
  request: Request,
  response: Response,
): Promise<void> {
  const { dataSource } = dependencies;
  const { item, find } = await loadOwnMediaItem(dataSource.manager, session, {
    storageKey: uploadId,
  });
  if (item.fragmentKeys.length >= MAX_FRAGMENT_COUNT) {
    await abandonUpload(dataSource, find, uploadId);
    throw new ApiError(
      'upload_incomplete',
      `The upload has ${MAX_FRAGMENT_COUNT} fragments; upload the file again in larger slices.`,
    );
  }
  // tus has no use for this header here, and rejects the list that a chain of proxies sends.
  removeRawHeader(request, 'x-forwarded-proto');
  await new TusServer(dependencies, uploadId).handle(request, response);
}
