import pg from 'pg';
import { inject, onTestFinished, vi } from 'vitest';

const WAIT_TIMEOUT_MS = 30_000;

/** Holds a fleet's row lock on a separate connection, which pauses requests mid-transaction. */
export async function holdFleetLock(fleetId: string) {
  const client = new pg.Client(inject('databaseUrl'));
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM fleets WHERE id = $1 FOR NO KEY UPDATE', [fleetId]);

  async function listBlockedProcessIds(): Promise<number[]> {
    // Later waiters queue behind the first one, not behind the holder.
    const { rows } = await client.query(
      `WITH RECURSIVE blocked (pid) AS (
         SELECT pg_backend_pid()
         UNION
         SELECT pg_locks.pid FROM pg_locks, blocked
         WHERE NOT granted AND blocked.pid = ANY(pg_blocking_pids(pg_locks.pid))
       )
       SELECT pid FROM blocked WHERE pid <> pg_backend_pid()`,
    );
    return rows.map(row => row.pid);
  }

  return {
    /** Returns the PostgreSQL process ids of the waiting transactions. */
    waitForBlockedProcesses: (processCount: number) =>
      vi.waitUntil(async () => {
        const processIds = await listBlockedProcessIds();
        return processIds.length >= processCount && processIds;
      }, WAIT_TIMEOUT_MS),
    release: () => client.query('COMMIT'),
  };
}
