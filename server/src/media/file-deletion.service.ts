import type { EntityManager } from 'typeorm';
import type { Dependencies } from '../dependencies.js';
import { FileDeletion } from './file-deletion.entity.js';

/** Queues the files under `prefix`, in the transaction that stops referring to them. */
export async function queueFileDeletion(manager: EntityManager, prefix: string): Promise<void> {
  await manager.query(
    'INSERT INTO file_deletions (storage_key) VALUES ($1) ON CONFLICT DO NOTHING',
    [prefix],
  );
}

/** Queues every file and upload fragment of the finds `findIds`. */
export async function queueFindFileDeletions(
  manager: EntityManager,
  findIds: string[],
): Promise<void> {
  await manager.query(
    `INSERT INTO file_deletions (storage_key)
     SELECT storage_key FROM media_items WHERE find_id = ANY($1) AND storage_key IS NOT NULL
     ON CONFLICT DO NOTHING`,
    [findIds],
  );
}

/**
 * Deletes the queued files. A storage failure is logged and leaves the rest queued for the next
 * purge. Deletion is idempotent, so instances may run this at the same time.
 */
export async function deleteQueuedFiles(dependencies: Dependencies): Promise<void> {
  const { dataSource, storage, logger } = dependencies;
  for (const { storageKey } of await dataSource.manager.find(FileDeletion)) {
    try {
      await storage.deletePrefix(storageKey);
    } catch (error) {
      logger.error({ err: error, storageKey }, 'Deleting queued files failed');
      return;
    }
    await dataSource.manager.delete(FileDeletion, { storageKey });
  }
}
