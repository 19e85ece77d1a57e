import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startPurgeSchedule } from './purge-schedule.js';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => vi.useFakeTimers({ now: new Date('2026-03-10T08:01:00Z') }));
afterEach(() => vi.useRealTimers());

function createFailingDependencies() {
  const query = vi.fn().mockRejectedValue(new Error('Connection terminated'));
  return { dataSource: { query }, logger: { error: vi.fn() } };
}

it('logs a failed purge and tries again ten minutes later', async () => {
  const dependencies = createFailingDependencies();
  const schedule = startPurgeSchedule(dependencies);

  await vi.advanceTimersByTimeAsync(2 * TEN_MINUTES_MS);
  schedule.stop();

  expect(dependencies.logger.error).toHaveBeenCalledTimes(2);
});

it('does not purge after it is stopped', async () => {
  const dependencies = createFailingDependencies();

  startPurgeSchedule(dependencies).stop();
  await vi.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(dependencies.dataSource.query).not.toHaveBeenCalled();
});
