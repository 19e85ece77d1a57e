import { createVideo } from '../test-utils/media-files.js';
import {
  createPendingFind,
  createUpload,
  downloadMedia,
  getUploadOffset,
  patchUpload,
  postComplete,
} from '../test-utils/uploads.js';

export const MEGABYTE = 1024 * 1024;
/** Twenty frames of one megabyte, after a header that processing rewrites. */
export const video = await createVideo({ frameByteSize: MEGABYTE });
const FRAMES_BYTE_SIZE = 20 * MEGABYTE;

export async function createVideoUpload(cluster) {
  const fleet = await createPendingFind(cluster, 'video');
  const uploadUrl = await createUpload(cluster, fleet.author, fleet.item, video.length);
  return { ...fleet, uploadUrl };
}

/** Sends the rest of the video in 4 MB slices, and returns the offset at which it resumed. */
export async function resumeUpload(cluster, { author, item, uploadUrl }) {
  const resumeOffset = await getUploadOffset(cluster, author, uploadUrl);
  for (let offset = resumeOffset; offset < video.length; offset += 4 * MEGABYTE) {
    const slice = video.subarray(offset, offset + 4 * MEGABYTE);
    await patchUpload(cluster, author, uploadUrl, slice, offset).expect(204);
  }
  await postComplete(cluster, author, item).expect(200);
  return resumeOffset;
}

export async function isVideoIntact(cluster, { member, item }) {
  const { body } = await downloadMedia(cluster, member, item).expect(200);
  return body.subarray(-FRAMES_BYTE_SIZE).equals(video.subarray(-FRAMES_BYTE_SIZE));
}
