import path from 'node:path';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { ApiError } from '../../common/api-error.js';
import { MAX_VIDEO_DURATION_SEC } from '../media-limits.js';
import type { ProcessedMedia } from './processed-media.js';

/** Copies only the picture and sound, which drops location tags and timed metadata tracks. */
async function remuxWithoutMetadata(input: Input, outputPath: string): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({
      // With the index first, playback starts before the download ends.
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(outputPath),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some(track => track.isVideoTrack())) {
    await conversion.cancel();
    throw new ApiError('file_type_unsupported', 'The video codec cannot be stored in MP4.');
  }
  await conversion.execute();
}

/** Writes the video as MP4 without re-encoding it. */
export async function processVideo(
  sourcePath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const input = new Input({ source: new FilePathSource(sourcePath), formats: [MP4, QTFF] });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) {
      throw new ApiError('file_unreadable', 'The file has no video track.');
    }
    // A recording that stops at the limit runs a fraction of a second over it.
    const duration = await input.computeDuration();
    if (Math.floor(duration) > MAX_VIDEO_DURATION_SEC) {
      throw new ApiError(
        'video_too_long',
        `The video lasts ${Math.floor(duration)} s; the limit is ${MAX_VIDEO_DURATION_SEC} s.`,
      );
    }
    await remuxWithoutMetadata(input, path.join(outputDirectory, 'full'));
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationSec: Math.min(Math.round(duration), MAX_VIDEO_DURATION_SEC),
      fileNames: ['full'],
    };
  } finally {
    input.dispose();
  }
}
