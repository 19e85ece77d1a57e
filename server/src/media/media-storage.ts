import type { StorageSettings } from './storage.config.js';
import { createDiskStorage } from './storage/disk-storage.js';
import type { MediaStorage } from './storage/file-storage.js';
import { createS3Storage } from './storage/s3-storage.js';

export type { MediaStorage };

export function createMediaStorage(settings: StorageSettings): MediaStorage {
  return settings.S3_BUCKET === undefined
    ? createDiskStorage(settings.MEDIA_DIRECTORY)
    : createS3Storage(settings);
}

// Every file of one upload is under its storage key, so deleting that prefix leaves no orphan.

export function getFileKey(storageKey: string, fileName: 'full' | 'thumbnail'): string {
  return `${storageKey}/${fileName}`;
}

export function getFragmentPrefix(storageKey: string): string {
  return `${storageKey}/fragments`;
}
