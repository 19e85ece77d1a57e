import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../common/api-error.js';
import { MAX_PHOTO_PIXEL_COUNT } from '../media-limits.js';
import type { ProcessedMedia } from './processed-media.js';

const FULL_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 400;

/** Returns the file's bytes, or refuses it from its header if it has too many pixels. */
export async function readPhoto(sourcePath: string): Promise<Buffer> {
  const source = await readFile(sourcePath);
  const { width, height } = await sharp(source, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      'file_too_large',
      `The photo has ${width}×${height} pixels; the limit is ${MAX_PHOTO_PIXEL_COUNT}.`,
    );
  }
  return source;
}

function encodeJpeg(photo: Sharp, edgePixels: number): Sharp {
  return photo
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ progressive: true });
}

/** Writes the photo and its thumbnail. sharp copies no metadata, so GPS tags are dropped. */
export async function writeJpegFiles(
  photo: Sharp,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const fullPath = path.join(outputDirectory, 'full');
  const { width, height } = await encodeJpeg(photo, FULL_EDGE_PIXELS).toFile(fullPath);
  const thumbnail = encodeJpeg(sharp(await readFile(fullPath)), THUMBNAIL_EDGE_PIXELS);
  await thumbnail.toFile(path.join(outputDirectory, 'thumbnail'));
  return { width, height, durationSec: null, fileNames: ['full', 'thumbnail'] };
}

export async function processPhoto(
  sourcePath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  // The default level also rejects the harmless JPEG warnings that some phone cameras cause.
  const photo = sharp(await readPhoto(sourcePath), { failOn: 'error', autoOrient: true });
  return writeJpegFiles(photo, outputDirectory);
}
