import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { LogbookTab } from '../../navigation/routes';
import type { Draft } from '../../store/drafts/draft';
import { formatLocalDate } from '../../utils/dates';
import type { LogbookEntry } from '../../utils/logbook';
import type { LogbookFilter } from '../../utils/logbookSearch';
import { containsAllWords, getFindSearchText } from '../../utils/search';
import { formatCount } from '../../utils/text';

export interface LogbookHeading {
  heading: string;
}

export type LogbookRow = LogbookHeading | Draft | LogbookEntry;

export function filterDrafts(drafts: Draft[], { words, category }: LogbookFilter): Draft[] {
  return drafts.filter(
    ({ fields }) =>
      (category === null || fields.category === category) &&
      containsAllWords(getFindSearchText(fields), words),
  );
}

/** Parses one date a month. Every other entry costs one string comparison. */
function groupByMonth(entries: LogbookEntry[]): LogbookRow[] {
  const rows: LogbookRow[] = [];
  let monthStart: string | null = null;
  for (const entry of entries) {
    if (monthStart === null || entry.date < monthStart) {
      const month = startOfMonth(parseISO(entry.date));
      monthStart = entry.visit ? formatLocalDate(month) : month.toISOString();
      rows.push({ heading: format(month, 'MMMM yyyy') });
    }
    rows.push(entry);
  }
  return rows;
}

/** Returns the rows of a tab: drafts and then months, or the results of a search under a count. */
export function createRows(
  tab: LogbookTab,
  entries: LogbookEntry[],
  drafts: Draft[],
  isSearching: boolean,
): LogbookRow[] {
  const tabDrafts = tab === 'finds' ? drafts : [];
  const count = tabDrafts.length + entries.length;
  if (isSearching && count > 0) {
    const subject = formatCount(count, tab === 'visits' ? 'visit' : 'find');
    const headings: LogbookRow[] = [{ heading: `${subject} ${count === 1 ? 'matches' : 'match'}` }];
    return headings.concat(tabDrafts, entries);
  }
  const draftRows: LogbookRow[] = tabDrafts.length > 0 ? [{ heading: 'Drafts' }, ...tabDrafts] : [];
  return draftRows.concat(groupByMonth(entries));
}

export function getRowKey(row: LogbookRow): string {
  if ('heading' in row) {
    return row.heading;
  }
  return 'fields' in row ? `draft/${row.id}` : (row.visit ?? row.find).id;
}

export function getRowType(row: LogbookRow): string {
  if ('heading' in row) {
    return 'heading';
  }
  return 'fields' in row ? 'draft' : 'entry';
}
