/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Formats "1 find" or "1,200 finds". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the message for `text` whose trimmed length exceeds `maxLength`. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = text.trim().length - maxLength;
  return excessLength > 0
    ? `That is ${formatCount(excessLength, 'character')} too long.`
    : undefined;
}

/** Returns "Antibes" for "Antibes, France". */
export function getTownName(placeLabel: string | null): string | undefined {
  return placeLabel?.split(',')[0];
}
