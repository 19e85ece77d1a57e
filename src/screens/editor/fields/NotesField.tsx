import type { ReactElement } from 'react';
import type { NotesFieldName } from '../../../store/drafts/validation';
import { DraftTextField } from './DraftTextField';

const NOTES_TEXT: Record<NotesFieldName, { label: string; placeholder: string }> = {
  notesQuality: { label: 'Quality', placeholder: 'Ripeness, freshness, size, best use' },
  notesPrice: { label: 'Price notes', placeholder: 'Cash only, cheaper by the case' },
  notesAvailability: {
    label: 'Availability',
    placeholder: 'Season, market days, when it sells out',
  },
  notesSourcing: { label: 'Sourcing', placeholder: 'Who to ask for, ordering, delivery' },
};

export function NotesField({ name }: { name: NotesFieldName }): ReactElement {
  return <DraftTextField name={name} multiline autoCapitalize="sentences" {...NOTES_TEXT[name]} />;
}
