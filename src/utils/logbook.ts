import type { Find, Visit } from '../services/apiTypes';
import { normalizeText } from './search';

export interface LogbookEntry {
  find: Find;
  /** The index of `find` in `Logbook.distinctFinds`. */
  findIndex: number;
  /** The UTC timestamp of opening or logging the find, or the calendar date of `visit`. */
  date: string;
  visit: Visit | null;
}

/** Each tab's entries, newest first. */
export interface LogbookEntries {
  explored: LogbookEntry[];
  finds: LogbookEntry[];
  visits: LogbookEntry[];
}

export interface Logbook {
  userId: string;
  entries: LogbookEntries;
  /** Every find that has an entry in any tab, once. */
  distinctFinds: Find[];
}

/** ISO 8601 dates of one form order as strings, which is much faster than parsing them. */
function compareNewestFirst(left: LogbookEntry, right: LogbookEntry): number {
  if (left.date === right.date) {
    return (left.visit?.visitedAt ?? left.find.id) < (right.visit?.visitedAt ?? right.find.id)
      ? 1
      : -1;
  }
  return left.date < right.date ? 1 : -1;
}

/** Returns the history of `userId` among the fleet's `finds`. */
export function createLogbook(
  finds: Find[],
  lastOpenedAtByFindId: Record<string, string>,
  userId: string,
): Logbook {
  const entries: LogbookEntries = { explored: [], finds: [], visits: [] };
  const distinctFinds: Find[] = [];
  for (const find of finds) {
    const findIndex = distinctFinds.length;
    const lastOpenedAt = lastOpenedAtByFindId[find.id];
    const ownVisits = find.visits.filter(visit => visit.userId === userId);
    if (lastOpenedAt) {
      entries.explored.push({ find, findIndex, date: lastOpenedAt, visit: null });
    }
    if (find.authorId === userId) {
      entries.finds.push({ find, findIndex, date: find.createdAt, visit: null });
    }
    for (const visit of ownVisits) {
      entries.visits.push({ find, findIndex, date: visit.visitDate, visit });
    }
    if (lastOpenedAt || find.authorId === userId || ownVisits.length > 0) {
      distinctFinds.push(find);
    }
  }
  Object.values(entries).forEach(tabEntries => tabEntries.sort(compareNewestFirst));
  return { userId, entries, distinctFinds };
}

/** Counts the named places where the chef has logged or visited a find. */
export function countPorts({ finds, visits }: LogbookEntries): number {
  const labels = new Set([...finds, ...visits].map(entry => entry.find.placeLabel));
  return new Set([...labels].filter(label => label !== null).map(normalizeText)).size;
}
