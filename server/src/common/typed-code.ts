/** Folds case and full-width forms, and drops spaces, dashes and invisible pasted characters. */
export function normalizeTypedCode(input: string): string {
  return input
    .normalize('NFKC')
    .replaceAll(/[\s\p{Dash}\p{Format}]/gu, '')
    .toUpperCase();
}
