import type { AxiosInstance } from 'axios';
import type { FileSystem } from '../adapters/files';
import { createResponseFailure, rejectAsUnreachable } from './apiFailure';

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
/** Bounds the memory and the temporary file that one request needs on the phone. */
const SLICE_BYTE_COUNT = 2 * 1024 * 1024;

interface ResumableUpload {
  http: AxiosInstance;
  files: FileSystem;
  apiUrl: string;
  authorizationHeader: Record<string, string>;
  /** Relative to `apiUrl`. */
  uploadUrl: string;
  path: string;
  byteSize: number;
  signal: AbortSignal;
  /** Reports the number of bytes that the server has stored. */
  onOffset: (offset: number) => void;
  /** Reports the number of bytes that have left the phone. */
  onProgress: (sentByteCount: number) => void;
}

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // A gateway's error page is not JSON, and its status alone describes it.
    return body;
  }
}

async function sendSlice(upload: ResumableUpload, start: number, end: number): Promise<void> {
  const response = await upload.files
    .uploadSlice({
      url: upload.apiUrl + upload.uploadUrl,
      headers: {
        ...upload.authorizationHeader,
        ...TUS_HEADERS,
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': String(start),
      },
      path: upload.path,
      start,
      end,
      signal: upload.signal,
      onProgress: sentByteCount => upload.onProgress(start + sentByteCount),
    })
    .catch(rejectAsUnreachable);
  if (response.status !== 204) {
    throw createResponseFailure(response.status, parseErrorBody(response.body));
  }
}

/** Sends the part of a file that the server does not have yet, with the tus protocol. */
export async function resumeUpload(upload: ResumableUpload): Promise<void> {
  const { headers } = await upload.http.head(upload.uploadUrl, { headers: TUS_HEADERS });
  let offset = Number(headers['upload-offset']);
  upload.onOffset(offset);
  while (offset < upload.byteSize) {
    const end = Math.min(offset + SLICE_BYTE_COUNT, upload.byteSize);
    await sendSlice(upload, offset, end);
    offset = end;
    upload.onOffset(offset);
  }
}
