import { type EntityManager, In } from 'typeorm';
import type { Dependencies } from '../dependencies.js';
import { FileDeletion } from './file-deletion.entity.js';

const DELETION_BATCH_SIZE = 100;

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
 * Deletes the most recently queued files and returns whether to call again for more. The batch
 * is bounded so that a request can wait for it; the scheduled purge deletes the rest, and
 * retries after a storage failure. Instances may run this at the same time.
 */
export async function deleteQueuedFiles(dependencies: Dependencies): Promise<boolean> {
  const { dataSource, storage, logger } = dependencies;
  const deletions = await dataSource.manager.find(FileDeletion, {
    order: { createdAt: 'DESC' },
    take: DELETION_BATCH_SIZE,
  });
  const deletedPrefixes: string[] = [];
  const results = await Promise.allSettled(
    deletions.map(async ({ storageKey }) => {
      await storage.deletePrefix(storageKey);
      deletedPrefixes.push(storageKey);
    }),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    logger.error({ err: failure.reason }, 'Deleting queued files failed');
  }
  await dataSource.manager.delete(FileDeletion, { storageKey: In(deletedPrefixes) });
  return deletions.length === DELETION_BATCH_SIZE && deletedPrefixes.length > 0;
}
