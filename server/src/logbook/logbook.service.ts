import type { EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { formatTimeSql } from '../database/sql.js';
import { IS_VISIBLE_SQL } from '../finds/find-access.service.js';
import { listFindsById } from '../finds/find-reads.service.js';
import { formatCursor, type LogbookPage, type LogbookQuery } from './logbook.schemas.js';
import { splitSearchWords } from './search-text.js';

const LOGBOOK_PAGE_SIZE = 50;

const OWN_VISIT_NOTES_SQL = `(
  SELECT string_agg(search_text, ' ') FROM visits WHERE find_id = entry.find_id AND user_id = $2
)`;

/** For each entry type: the entries of user $2, and the visit notes that a search includes. */
const SQL_BY_ENTRY_TYPE: Record<LogbookQuery['entryType'], { entries: string; notes: string }> = {
  explored: {
    entries: `SELECT find_id AS id, find_id, last_opened_at AS occurred_at
              FROM explored_entries WHERE user_id = $2`,
    notes: OWN_VISIT_NOTES_SQL,
  },
  finds: {
    entries: 'SELECT id, id AS find_id, created_at AS occurred_at FROM finds WHERE author_id = $2',
    notes: OWN_VISIT_NOTES_SQL,
  },
  visits: {
    entries: `SELECT id, find_id, visited_at AS occurred_at, search_text
              FROM visits WHERE user_id = $2`,
    notes: 'entry.search_text',
  },
};

interface EntryRow {
  id: string;
  findId: string;
  occurredAt: string;
}

function queryEntries(
  manager: EntityManager,
  { fleetId, userId }: CurrentSession,
  { entryType, search = '', category, cursor }: LogbookQuery,
): Promise<EntryRow[]> {
  const sql = SQL_BY_ENTRY_TYPE[entryType];
  // Cursors have millisecond precision, as do all times that the API stores in these columns.
  return manager.query(
    `SELECT entry.id, find_id AS "findId", ${formatTimeSql('occurred_at')} AS "occurredAt"
     FROM (${sql.entries}) entry JOIN finds ON finds.id = find_id
     WHERE ${IS_VISIBLE_SQL}
       AND ($3::text IS NULL OR category = $3)
       AND ($4::timestamptz IS NULL OR (occurred_at, entry.id) < ($4, $5))
       AND NOT EXISTS (
         SELECT FROM unnest($6::text[]) word
         WHERE strpos(finds.search_text, word) = 0 AND strpos(coalesce(${sql.notes}, ''), word) = 0
       )
     ORDER BY occurred_at DESC, entry.id DESC LIMIT ${LOGBOOK_PAGE_SIZE + 1}`,
    [fleetId, userId, category, cursor?.occurredAt, cursor?.id, splitSearchWords(search)],
  );
}

export async function listLogbookEntries(
  manager: EntityManager,
  session: CurrentSession,
  query: LogbookQuery,
): Promise<LogbookPage> {
  const rows = await queryEntries(manager, session, query);
  const pageRows = rows.slice(0, LOGBOOK_PAGE_SIZE);
  const findIds = pageRows.map(row => row.findId);
  const finds = await listFindsById(manager, session, findIds);
  const findsById = new Map(finds.map(find => [find.id, find]));
  const entries = pageRows.flatMap(({ id, findId, occurredAt }) => {
    const find = findsById.get(findId);
    const visit = find?.visits.find(candidate => candidate.id === id) ?? null;
    return find ? [{ find, occurredAt, visit }] : [];
  });
  const lastRow = pageRows.at(-1);
  const hasMore = rows.length > LOGBOOK_PAGE_SIZE;
  return { entries, nextCursor: hasMore && lastRow ? formatCursor(lastRow) : null };
}
