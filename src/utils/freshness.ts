import { countDaysSince, formatShortDate } from './dates';

const MAX_RELATIVE_DAY_COUNT = 30;

interface DatedVisit {
  visitDate: string;
  outcome: 'found' | 'not_found';
}

function describeAge(visitDate: string, maxRelativeDayCount: number): string {
  // A chef across the date line can confirm on a date that is still tomorrow here.
  const dayCount = Math.max(countDaysSince(visitDate), 0);
  if (dayCount > maxRelativeDayCount) {
    return `on ${formatShortDate(visitDate)}`;
  }
  return ['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`;
}

/** Formats "Confirmed 2 days ago" or "Not there on 3 Feb". */
export function describeFreshness({ visitDate, outcome }: DatedVisit): string {
  return outcome === 'found'
    ? `Confirmed ${describeAge(visitDate, MAX_RELATIVE_DAY_COUNT)}`
    : `Not there ${describeAge(visitDate, 1)}`;
}
