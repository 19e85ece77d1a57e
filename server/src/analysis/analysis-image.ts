import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../common/api-error.js';

const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 85;
const SUPPORTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

function rejectUnreadableImage(error: Error): never {
  throw new ApiError('file_unreadable', `imageBase64 cannot be decoded: ${error.message}`);
}

/** Validates `bytes` and returns an upright JPEG without metadata, so no position is sent on. */
export async function prepareImage(bytes: Buffer): Promise<Buffer> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (!fileType || !SUPPORTED_MIME_TYPES.includes(fileType.mime)) {
    throw new ApiError('file_type_unsupported', 'imageBase64 is not a JPEG, PNG or WebP image.');
  }
  const image = sharp(bytes, { failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectUnreadableImage);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    throw new ApiError(
      'file_too_large',
      `imageBase64 is ${width}x${height} px; the long edge must be ${MAX_EDGE_PIXELS} px or less.`,
    );
  }
  return image.autoOrient().jpeg({ quality: JPEG_QUALITY }).toBuffer().catch(rejectUnreadableImage);
}
