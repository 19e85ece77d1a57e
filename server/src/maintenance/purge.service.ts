import type { DataSource } from 'typeorm';
import { SESSION_IDLE_DAYS } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { replaceFindsWithTombstones } from '../finds/erase.service.js';
import { lockFleet } from '../fleets/fleet-lock.js';
import { deleteQueuedFiles } from '../media/file-deletion.service.js';
import { abandonUpload } from '../media/upload.service.js';

const DELETED_FIND_RETENTION_DAYS = 30;
/** Longer than an ocean crossing, so that a phone can resume its upload on arrival. */
const IDLE_UPLOAD_RETENTION_DAYS = 30;
const DAILY_USAGE_RETENTION_DAYS = 7;

const EXPIRED_ROW_DELETIONS = [
  'DELETE FROM email_codes WHERE expires_at < now()',
  `DELETE FROM sessions WHERE last_used_at < now() - interval '${SESSION_IDLE_DAYS} days'`,
  'DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000',
  `DELETE FROM daily_usage WHERE usage_date < current_date - ${DAILY_USAGE_RETENTION_DAYS}`,
];

async function purgeDeletedFinds(dataSource: DataSource): Promise<void> {
  const fleets = await dataSource.query<{ fleetId: string; findIds: string[] }[]>(
    `SELECT fleet_id AS "fleetId", array_agg(id) AS "findIds" FROM finds
     WHERE deleted_at < now() - interval '${DELETED_FIND_RETENTION_DAYS} days'
     GROUP BY fleet_id`,
  );
  for (const { fleetId, findIds } of fleets) {
    await dataSource.transaction(async manager => {
      await lockFleet(manager, { id: fleetId });
      await replaceFindsWithTombstones(manager, findIds);
    });
  }
}

async function discardAbandonedUploads(dataSource: DataSource): Promise<void> {
  const uploads = await dataSource.query<{ fleetId: string; findId: string; storageKey: string }[]>(
    `SELECT fleet_id AS "fleetId", find_id AS "findId", storage_key AS "storageKey"
     FROM media_items JOIN finds ON finds.id = find_id
     WHERE upload_state = 'uploading'
       AND upload_updated_at < now() - interval '${IDLE_UPLOAD_RETENTION_DAYS} days'`,
  );
  for (const { fleetId, findId, storageKey } of uploads) {
    await abandonUpload(dataSource, { id: findId, fleetId }, storageKey);
  }
}

/** Every step is idempotent, so instances may run this at the same time without an election. */
export async function purgeExpiredData(dependencies: Dependencies): Promise<void> {
  const { dataSource } = dependencies;
  for (const deletion of EXPIRED_ROW_DELETIONS) {
    await dataSource.query(deletion);
  }
  await purgeDeletedFinds(dataSource);
  await discardAbandonedUploads(dataSource);
  let hasQueuedFiles = true;
  while (hasQueuedFiles) {
    hasQueuedFiles = await deleteQueuedFiles(dependencies);
  }
}
