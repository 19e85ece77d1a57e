import type { ImageResizer } from '../../../src/adapters/media';
import { readLocalUri } from './files';

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, maxEdge, quality) {
    // Decoding applies the EXIF orientation, and encoding writes no metadata.
    const bitmap = await createImageBitmap(await readLocalUri(uri));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },
};
