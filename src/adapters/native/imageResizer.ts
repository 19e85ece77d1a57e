import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../media';

const ROTATION_DEGREES = 0;
const CACHE_OUTPUT_PATH = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, maxEdge, quality) {
    const { uri, width, height } = await Resizer.createResizedImage(
      sourceUri,
      maxEdge,
      maxEdge,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      CACHE_OUTPUT_PATH,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },
};
