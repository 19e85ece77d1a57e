import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { readPhoto, writeJpegFiles } from './photo.js';
import type { ProcessedMedia } from './processed-media.js';

const RGBA_CHANNEL_COUNT = 4;

/** sharp's binaries read a HEIC header but cannot decode HEVC. libheif returns upright pixels. */
export async function processHeic(
  sourcePath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const { data, width, height } = await decodeHeic({ buffer: await readPhoto(sourcePath) });
  const photo = sharp(data, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } });
  return writeJpegFiles(photo, outputDirectory);
}
