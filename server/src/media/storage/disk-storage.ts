import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStorage } from './file-storage.js';

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

export function createDiskStorage(directory: string): MediaStorage {
  return {
    async write(key, sourcePath) {
      const targetPath = path.join(directory, key);
      const temporaryPath = `${targetPath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(targetPath), { recursive: true });
      await pipeline(
        createReadStream(sourcePath),
        createWriteStream(temporaryPath, { flush: true }),
      );
      await rename(temporaryPath, targetPath);
    },

    async read(key, range) {
      const file = await open(path.join(directory, key));
      return file.createReadStream(range);
    },

    async getByteSize(key) {
      try {
        return (await stat(path.join(directory, key))).size;
      } catch (error) {
        if (isMissingFileError(error)) {
          return null;
        }
        throw error;
      }
    },

    deletePrefix: prefix => rm(path.join(directory, prefix), { recursive: true, force: true }),
  };
}
