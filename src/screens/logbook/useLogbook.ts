import { useDeferredValue, useMemo, useState } from 'react';
import type { LogbookTab } from '../../navigation/routes';
import type { Category } from '../../utils/categories';
import { countPorts } from '../../utils/logbook';
import { filterLogbook, isFilterActive, type LogbookFilter } from '../../utils/logbookSearch';
import { parseSearchWords } from '../../utils/search';
import { formatCount, joinParts } from '../../utils/text';
import { createRows, filterDrafts, type LogbookRow } from './logbookRows';
import { useLogbookData } from './useLogbookData';
import { type LogbookDownload, useLogbookDownload } from './useLogbookDownload';

export type MatchCounts = Record<LogbookTab, number>;

interface LogbookModel {
  query: string;
  setQuery: (query: string) => void;
  setCategory: (category: Category | null) => void;
  clearFilter: () => void;
  /** The filter that `rows` reflect. It can trail `query` by a render. */
  filter: LogbookFilter;
  rows: LogbookRow[];
  /** Null while nothing is searched or filtered. */
  matchCounts: MatchCounts | null;
  totals: string;
  download: LogbookDownload;
}

export function useLogbook(tab: LogbookTab): LogbookModel {
  const { logbook, drafts } = useLogbookData();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const download = useLogbookDownload(query, category);
  const deferredQuery = useDeferredValue(query);

  const filter = useMemo(
    () => ({ words: parseSearchWords(deferredQuery), category }),
    [deferredQuery, category],
  );
  const matches = useMemo(() => filterLogbook(logbook, filter), [logbook, filter]);
  const draftMatches = useMemo(() => filterDrafts(drafts, filter), [drafts, filter]);
  const rows = useMemo(
    () => createRows(tab, matches[tab], draftMatches, filter.words.length > 0),
    [tab, matches, draftMatches, filter],
  );
  const totals = useMemo(
    () =>
      joinParts(
        formatCount(logbook.entries.finds.length, 'find'),
        formatCount(logbook.entries.visits.length, 'visit'),
        formatCount(countPorts(logbook.entries), 'port'),
      ),
    [logbook],
  );
  const matchCounts = {
    explored: matches.explored.length,
    finds: matches.finds.length + draftMatches.length,
    visits: matches.visits.length,
  };

  return {
    query,
    setQuery,
    setCategory,
    clearFilter: () => {
      setQuery('');
      setCategory(null);
    },
    filter,
    rows,
    matchCounts: isFilterActive(filter) ? matchCounts : null,
    totals,
    download,
  };
}
