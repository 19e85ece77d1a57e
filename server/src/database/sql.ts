import type { EntityManager, EntityTarget, QueryDeepPartialEntity } from 'typeorm';

/** Returns SQL that formats the timestamptz `expression` as `Date.toISOString` does. */
export function formatTimeSql(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Inserts `row` and returns true, or returns false if it would violate a unique constraint. */
export async function insertUnlessConflicting<Entity extends { id: string }>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  row: QueryDeepPartialEntity<Entity>,
): Promise<boolean> {
  const result = await manager
    .createQueryBuilder()
    .insert()
    .into(entity)
    .values(row)
    .orIgnore()
    .returning('id')
    .updateEntity(false)
    .execute();
  return result.raw.length > 0;
}
