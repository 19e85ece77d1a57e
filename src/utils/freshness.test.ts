import { describeFreshness } from './freshness';

it.each([
  ['2027-02-12', 'found', 'Confirmed today'],
  ['2027-02-13', 'found', 'Confirmed today'],
  ['2027-02-11', 'found', 'Confirmed yesterday'],
  ['2027-02-10', 'found', 'Confirmed 2 days ago'],
  ['2027-01-13', 'found', 'Confirmed 30 days ago'],
  ['2027-01-12', 'found', 'Confirmed on 12 Jan'],
  ['2026-11-03', 'found', 'Confirmed on 3 Nov 2026'],
  ['2027-02-12', 'not_found', 'Not there today'],
  ['2027-02-03', 'not_found', 'Not there on 3 Feb'],
] as const)('describes %s, %s, on 12 February 2027 as "%s"', (visitDate, outcome, expected) => {
  jest.useFakeTimers({ now: new Date(2027, 1, 12, 0, 30) });

  expect(describeFreshness({ visitDate, outcome })).toBe(expected);
});
