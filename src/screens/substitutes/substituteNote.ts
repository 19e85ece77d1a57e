import type { SubstituteResult } from '../../services/apiTypes';
import { limits } from '../../services/limits.generated';
import { describeExclusion } from './substituteForm';

/** Formats the result as one paragraph of a find's availability notes. */
export function formatSubstituteNote({
  context,
  excludedIngredients,
  suggestions,
}: SubstituteResult): string {
  const conditions = [context, ...excludedIngredients.map(describeExclusion)].filter(Boolean);
  const heading =
    conditions.length > 0 ? `Substitutes (${conditions.join(', ')}):` : 'Substitutes:';
  return [heading, ...suggestions.map(({ name, ratio }) => `• ${name}: ${ratio}`)].join('\n');
}

/** Returns `notes` followed by `addition`, or null when that would exceed the notes' limit. */
export function appendToNotes(notes: string | null, addition: string): string | null {
  const combinedNotes = notes ? `${notes}\n\n${addition}` : addition;
  return combinedNotes.length <= limits.UpdateFindRequest.notesAvailability.maxLength
    ? combinedNotes
    : null;
}
