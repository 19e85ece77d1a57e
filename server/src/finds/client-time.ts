import { z } from 'zod';

/** A time from a phone's clock, with `Z` or a UTC offset. */
export const clientTimeSchema = z.iso
  .datetime({ offset: true })
  .refine(time => !(Date.parse(time) < 0), 'Time must not precede the Unix epoch.');

/** Returns `time`, or the server's time if the phone's clock is ahead. */
export function clampToNow(time: string): Date {
  return new Date(Math.min(Date.parse(time), Date.now()));
}
