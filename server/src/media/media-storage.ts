import path from 'node:path';
import { FileStore } from '@tus/file-store';
import type { StorageSettings } from './storage.config.js';

export interface MediaStorage {
  uploads: FileStore;
}

export function createMediaStorage(settings: StorageSettings): MediaStorage {
  return { uploads: new FileStore({ directory: path.join(settings.MEDIA_DIRECTORY, 'uploads') }) };
}
