/** Returns the UTC calendar date of `time` as YYYY-MM-DD. */
export function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
