import { readFile } from 'node:fs/promises';
import path from 'node:path';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../common/api-error.js';
import { MAX_PHOTO_PIXEL_COUNT } from '../media-limits.js';
import type { ProcessedMedia } from './processed-media.js';
import { assertCompleteMediaData } from './truncation.js';

const FULL_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 400;
const RGBA_CHANNEL_COUNT = 4;

async function openPhoto(sourcePath: string): Promise<Sharp> {
  const source = await readFile(sourcePath);
  const { width, height, compression } = await sharp(source, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      'file_too_large',
      `The photo has ${width}×${height} pixels; the limit is ${MAX_PHOTO_PIXEL_COUNT}.`,
    );
  }
  if (compression !== 'hevc') {
    // The default level also rejects the harmless JPEG warnings that some phone cameras cause.
    return sharp(source, { failOn: 'error', autoOrient: true });
  }
  await assertCompleteMediaData(sourcePath);
  // sharp's binaries cannot decode HEVC. libheif returns the pixels upright.
  const { data, ...size } = await decodeHeic({ buffer: source });
  return sharp(data, { raw: { ...size, channels: RGBA_CHANNEL_COUNT } });
}

function encodeJpeg(image: Sharp, edgePixels: number): Sharp {
  return image
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ progressive: true });
}

/** Writes an upright JPEG and its thumbnail. sharp copies no metadata, so GPS tags are dropped. */
export async function processPhoto(
  sourcePath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const photo = await openPhoto(sourcePath);
  const [{ width, height }] = await Promise.all([
    encodeJpeg(photo.clone(), FULL_EDGE_PIXELS).toFile(path.join(outputDirectory, 'full')),
    encodeJpeg(photo, THUMBNAIL_EDGE_PIXELS).toFile(path.join(outputDirectory, 'thumbnail')),
  ]);
  return { width, height, durationSec: null, fileNames: ['full', 'thumbnail'] };
}
