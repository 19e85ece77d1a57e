import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { MediaItem } from '../../src/media/media-item.entity.js';
import { getFileKey, type MediaStorage } from '../../src/media/media-storage.js';
import { processPhoto } from '../../src/media/processing/photo.js';
import { withTemporaryDirectory } from '../../src/media/temporary-directory.js';

export const SAMPLE_IMAGE_DIRECTORY = fileURLToPath(new URL('../sample-images', import.meta.url));

export const SAMPLE_IMAGE_NAMES = [
  'lemons',
  'limes',
  'tomatoes',
  'sardines',
  'cheese',
  'bread',
  'olives',
  'garlic',
  'chillies',
  'spices',
  'saucisson',
] as const;

export type SampleImageName = (typeof SAMPLE_IMAGE_NAMES)[number];

export interface SeedPhoto {
  name: SampleImageName;
  findId: string;
  order: number;
}

/** Processes the image `name` once, as an upload is processed, and stores a copy for each photo. */
async function storeCopies(
  storage: MediaStorage,
  name: SampleImageName,
  photos: SeedPhoto[],
  outputDirectory: string,
): Promise<Partial<MediaItem>[]> {
  await mkdir(outputDirectory);
  const sourcePath = path.join(SAMPLE_IMAGE_DIRECTORY, `${name}.jpg`);
  const { width, height, fileNames } = await processPhoto(sourcePath, outputDirectory);
  const items: Partial<MediaItem>[] = [];
  for (const { findId, order } of photos.filter(photo => photo.name === name)) {
    const storageKey = randomUUID();
    for (const fileName of fileNames) {
      await storage.write(getFileKey(storageKey, fileName), path.join(outputDirectory, fileName));
    }
    const item = { id: randomUUID(), findId, order, storageKey, width, height };
    items.push({ ...item, kind: 'photo', uploadState: 'uploaded' });
  }
  return items;
}

/** Writes the files of `photos` to `storage` and returns their rows. */
export function storePhotos(
  storage: MediaStorage,
  photos: SeedPhoto[],
): Promise<Partial<MediaItem>[]> {
  return withTemporaryDirectory(async directory => {
    const itemGroups = await Promise.all(
      SAMPLE_IMAGE_NAMES.map(name =>
        storeCopies(storage, name, photos, path.join(directory, name)),
      ),
    );
    return itemGroups.flat();
  });
}
