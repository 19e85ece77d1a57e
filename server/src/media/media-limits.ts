import type { MediaKind } from './media.schemas.js';

const MEBIBYTE = 1024 * 1024;

export const MAX_BYTE_SIZE_BY_KIND: Record<MediaKind, number> = {
  photo: 25 * MEBIBYTE,
  video: 150 * MEBIBYTE,
};
export const MAX_PHOTO_PIXEL_COUNT = 100_000_000;
export const MAX_VIDEO_DURATION_SEC = 30;
