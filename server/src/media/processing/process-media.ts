import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../common/api-error.js';
import type { MediaKind } from '../media.schemas.js';
import { processPhoto } from './photo.js';
import type { ProcessedMedia } from './processed-media.js';
import { throwRefusal } from './refusal.js';
import { processInSubprocess } from './subprocess.js';

const EXTENSIONS_BY_KIND: Record<MediaKind, string[]> = {
  photo: ['jpg', 'png', 'webp', 'gif', 'heic', 'avif'],
  video: ['mp4', 'mov', 'm4v', '3gp'],
};

/** Converts an uploaded file into the files that are served, or throws a 4xx that says why not. */
export async function processMedia(
  kind: MediaKind,
  sourcePath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const extensions = EXTENSIONS_BY_KIND[kind];
  const extension = (await fileTypeFromFile(sourcePath).catch(throwRefusal))?.ext ?? 'unknown';
  if (!extensions.includes(extension)) {
    throw new ApiError(
      'file_type_unsupported',
      `The file's type is ${extension}; a ${kind} must be one of ${extensions.join(', ')}.`,
    );
  }
  if (kind === 'video') {
    return processInSubprocess('video', sourcePath, outputDirectory);
  }
  if (extension === 'heic') {
    return processInSubprocess('heic', sourcePath, outputDirectory);
  }
  return processPhoto(sourcePath, outputDirectory).catch(throwRefusal);
}
