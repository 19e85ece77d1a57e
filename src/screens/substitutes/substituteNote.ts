import type { SubstituteResult } from '../../services/apiTypes';
import { limits } from '../../services/limits.generated';
import { listConditions } from '../../utils/exclusions';

/** Formats the result as one paragraph of a find's availability notes. */
export function formatSubstituteNote(result: SubstituteResult): string {
  const conditions = listConditions(result).join(', ');
  return [
    `Substitutes for ${result.ingredient}${conditions && ` (${conditions})`}:`,
    ...result.suggestions.map(({ name, ratio }) => `• ${name}: ${ratio}`),
    'Suggested by AI. Always check the label.',
  ].join('\n');
}

/** Returns `notes` followed by `addition`, or null when that would exceed the notes' limit. */
export function appendToNotes(notes: string | null, addition: string): string | null {
  const combinedNotes = notes ? `${notes}\n\n${addition}` : addition;
  return combinedNotes.length <= limits.UpdateFindRequest.notesAvailability.maxLength
    ? combinedNotes
    : null;
}
