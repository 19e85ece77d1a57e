interface MediaDescriptor {
  kind: 'photo' | 'video';
}

/** Returns the first photo, since a video has no thumbnail. */
export function getCoverPhoto<Item extends MediaDescriptor>(media: Item[]): Item | undefined {
  return media.find(item => item.kind === 'photo');
}

/** iOS only plays a video whose address has a file extension, hence `full.mp4`. */
export function getMediaUrl(
  apiUrl: string,
  mediaId: string,
  variant: 'thumbnail' | 'full' | 'full.mp4',
): string {
  return `${apiUrl}/media/${mediaId}/${variant}`;
}

/** Formats a duration of less than an hour as "0:24". */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats "640 KB" or "18.4 MB", in the decimal units that data plans use. */
export function formatByteSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobyteCount * BYTES_PER_KILOBYTE < BYTES_PER_MEGABYTE
    ? `${kilobyteCount} KB`
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
