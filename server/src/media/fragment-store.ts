import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DataStore, ERRORS, Upload } from '@tus/server';
import type { Dependencies } from '../dependencies.js';
import { queueFileDeletion } from './file-deletion.service.js';
import { MediaItem } from './media-item.entity.js';
import { getFragmentPrefix } from './media-storage.js';
import { awaitStorage } from './storage/file-storage.js';
import { withTemporaryDirectory } from './temporary-directory.js';

/**
 * A tus store that keeps the bytes of each PATCH as an immutable file and the offset in
 * PostgreSQL. Unlike @tus/s3-store it needs no lock between instances, and it never deletes
 * acknowledged bytes in order to append to them.
 */
export class FragmentStore extends DataStore {
  constructor(private readonly dependencies: Dependencies) {
    super();
  }

  override async getUpload(id: string): Promise<Upload> {
    const { manager } = this.dependencies.dataSource;
    const item = await manager.findOneBy(MediaItem, { storageKey: id });
    if (!item) {
      throw ERRORS.FILE_NOT_FOUND;
    }
    return new Upload({ id, size: item.uploadByteSize, offset: item.uploadOffset });
  }

  /** tus ends `body` normally when the connection drops, so the bytes received are kept. */
  override write(body: Readable, id: string, offset: number): Promise<number> {
    return withTemporaryDirectory(async directory => {
      const fragmentPath = path.join(directory, 'fragment');
      const file = createWriteStream(fragmentPath);
      await pipeline(body, file);
      if (file.bytesWritten > 0) {
        const key = `${getFragmentPrefix(id)}/${randomUUID()}`;
        await awaitStorage(this.dependencies.storage.write(key, fragmentPath));
        await this.appendFragment(id, key, offset, file.bytesWritten);
      }
      return offset + file.bytesWritten;
    });
  }

  /** Of two requests that wrote at the same offset, only the first to get here counts. */
  private async appendFragment(
    id: string,
    key: string,
    offset: number,
    byteCount: number,
  ): Promise<void> {
    const { manager } = this.dependencies.dataSource;
    const [, updatedCount] = await manager.query<[unknown, number]>(
      `UPDATE media_items
       SET fragment_keys = array_append(fragment_keys, $2), upload_offset = $3::integer + $4,
           upload_updated_at = now()
       WHERE storage_key = $1 AND upload_offset = $3`,
      [id, key, offset, byteCount],
    );
    if (updatedCount > 0) {
      return;
    }
    // A running upload's unused fragment is deleted together with its other fragments.
    if (!(await manager.existsBy(MediaItem, { storageKey: id, uploadState: 'uploading' }))) {
      await queueFileDeletion(manager, getFragmentPrefix(id));
    }
    throw ERRORS.INVALID_OFFSET;
  }
}
