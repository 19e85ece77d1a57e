import { Cron } from 'croner';
import type { Dependencies } from '../dependencies.js';
import { purgeExpiredData } from './purge.service.js';

const EVERY_TEN_MINUTES = '*/10 * * * *';

export function startPurgeSchedule(dependencies: Dependencies): { stop: () => void } {
  const job = new Cron(
    EVERY_TEN_MINUTES,
    {
      protect: true,
      catch: error => dependencies.logger.error({ err: error }, 'Scheduled purge failed'),
    },
    () => purgeExpiredData(dependencies),
  );
  return { stop: () => job.stop() };
}
