/** A find's note fields in display order. */
const NOTE_FIELDS = [
  { name: 'notesQuality', label: 'Quality' },
  { name: 'notesPrice', label: 'Price' },
  { name: 'notesAvailability', label: 'Availability' },
  { name: 'notesSourcing', label: 'Sourcing' },
] as const;

export type NoteName = (typeof NOTE_FIELDS)[number]['name'];

interface FindNote {
  name: NoteName;
  label: string;
  text: string;
}

/** Returns the notes that `find` has text for. */
export function listFindNotes(find: Record<NoteName, string | null>): FindNote[] {
  return NOTE_FIELDS.map(field => ({ ...field, text: find[field.name] ?? '' })).filter(
    note => note.text !== '',
  );
}
