import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../common/api-error.js';
import type { MediaKind } from '../media.schemas.js';
import { processPhoto } from './photo.js';
import type { ProcessedMedia } from './processed-media.js';
import { processVideo } from './video.js';

const EXTENSIONS_BY_KIND: Record<MediaKind, string[]> = {
  photo: ['jpg', 'png', 'webp', 'gif', 'heic', 'avif'],
  video: ['mp4', 'mov', 'm4v', '3gp'],
};
const PROCESSOR_BY_KIND = { photo: processPhoto, video: processVideo };

/** A full disk or a descriptor limit is the server's failure, and no reason to refuse a file. */
function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Converts an uploaded file into the files that are served, or throws a 4xx that says why not. */
export async function processMedia(
  kind: MediaKind,
  sourcePath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const extensions = EXTENSIONS_BY_KIND[kind];
  try {
    const fileType = await fileTypeFromFile(sourcePath);
    if (!fileType || !extensions.includes(fileType.ext)) {
      throw new ApiError(
        'file_type_unsupported',
        `The file's type is ${fileType?.ext ?? 'unknown'}; a ${kind} is ${extensions.join(', ')}.`,
      );
    }
    return await PROCESSOR_BY_KIND[kind](sourcePath, outputDirectory);
  } catch (cause) {
    if (cause instanceof ApiError || isSystemError(cause)) {
      throw cause;
    }
    throw new ApiError('file_unreadable', `The ${kind} is truncated or corrupt.`, { cause });
  }
}
