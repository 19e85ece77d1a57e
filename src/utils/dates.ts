import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

/** Formats `date` in ISO 8601 with the phone's UTC offset. */
export function formatLocalTimestamp(date: Date): string {
  return formatISO(date);
}

/** Formats `date` as YYYY-MM-DD in the phone's time zone. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the calendar date of `timestamp` in the UTC offset that it carries. */
export function getCalendarDate(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

/** `isoDate` is a timestamp, read in the phone's time zone, or a calendar date. */
export function countDaysSince(isoDate: string): number {
  return differenceInCalendarDays(new Date(), parseISO(isoDate));
}

/** Formats "3 Feb", with the year when it is not the current one. */
export function formatShortDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return isThisYear(date) ? format(date, 'd MMM') : formatFullDate(isoDate);
}

/** Formats "3 Feb 2027". */
export function formatFullDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

/** Formats "Today", "Yesterday" or a short date. */
export function formatDay(isoDate: string): string {
  return ['Today', 'Yesterday'][countDaysSince(isoDate)] ?? formatShortDate(isoDate);
}

/** Formats "today", "yesterday", "tomorrow" or a short date. */
export function formatDayInSentence(isoDate: string): string {
  return (
    ['tomorrow', 'today', 'yesterday'][countDaysSince(isoDate) + 1] ?? formatShortDate(isoDate)
  );
}

/** Formats "today at 14:05", "tomorrow at 01:00" or "3 Feb at 14:05" in the phone's time zone. */
export function formatMoment(timestamp: string): string {
  return `${formatDayInSentence(timestamp)} at ${format(parseISO(timestamp), 'HH:mm')}`;
}
