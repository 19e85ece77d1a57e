import { formatDay, formatMoment, getCalendarDate } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 12, 9, 0) }));

it.each([
  ['Tahiti at 07:00', '2026-03-10T07:00:00-10:00', '2026-03-10'],
  ['Tahiti at 15:00', '2026-03-10T15:00:00-10:00', '2026-03-10'],
  ['Fiji at 14:00', '2026-03-10T14:00:00+12:00', '2026-03-10'],
  ['Fiji at 07:00 the next morning', '2026-03-11T07:00:00+12:00', '2026-03-11'],
])('reads the local calendar date in %s', (_title, timestamp, expected) => {
  expect(getCalendarDate(timestamp)).toBe(expected);
});

it.each([
  ['2027-02-12', 'Today'],
  ['2027-02-11', 'Yesterday'],
  ['2027-02-13', '13 Feb'],
  ['2027-01-28', '28 Jan'],
  ['2026-11-03', '3 Nov 2026'],
])('formats the day %s as "%s"', (date, expected) => {
  expect(formatDay(date)).toBe(expected);
});

it.each([
  [new Date(2027, 1, 13, 1, 0), 'tomorrow at 01:00'],
  [new Date(2027, 1, 12, 14, 5), 'today at 14:05'],
  [new Date(2027, 1, 3, 14, 5), '3 Feb at 14:05'],
])('formats the moment %s as "%s"', (date, expected) => {
  expect(formatMoment(date.toISOString())).toBe(expected);
});
