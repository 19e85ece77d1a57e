import type { MediaKind } from './media.schemas.js';

const MEBIBYTE = 1024 * 1024;

export const MAX_BYTE_SIZE_BY_KIND: Record<MediaKind, number> = {
  photo: 25 * MEBIBYTE,
  video: 150 * MEBIBYTE,
};
export const MAX_PHOTO_PIXEL_COUNT = 100_000_000;
export const MAX_VIDEO_DURATION_SEC = 30;
/** The app sends a 150 MiB video in 75 slices, and each lost connection adds a fragment. */
export const MAX_FRAGMENT_COUNT = 2000;
