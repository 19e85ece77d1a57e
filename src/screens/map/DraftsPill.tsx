import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { DraftRow } from '../../components/DraftRow';
import { FloatingPill } from '../../components/FloatingPill';
import { Sheet } from '../../components/Sheet';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useAppSelector } from '../../store/hooks';
import { selectDrafts } from '../../store/slices/drafts';

function DraftList({ onDraftPress }: { onDraftPress: (draftId: string) => void }): ReactElement {
  const drafts = useAppSelector(selectDrafts);
  return (
    <View>
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} onPress={onDraftPress} />
      ))}
    </View>
  );
}

/** Selects only the count and an id, because a draft changes on every keystroke in the editor. */
export function DraftsPill(): ReactElement | null {
  const draftCount = useAppSelector(state => selectDrafts(state).length);
  const newestDraftId = useAppSelector(state => selectDrafts(state)[0]?.id);
  const { openDraft } = useOpenEditor();
  const [isListOpen, setIsListOpen] = useState(false);

  if (!newestDraftId) {
    return null;
  }
  if (draftCount === 1) {
    return (
      <FloatingPill
        icon={PencilLine}
        label="Finish your draft"
        onPress={() => openDraft(newestDraftId)}
      />
    );
  }
  return (
    <>
      <FloatingPill
        icon={PencilLine}
        label={`${draftCount} drafts`}
        onPress={() => setIsListOpen(true)}
      />
      <Sheet title="Drafts" isOpen={isListOpen} onClose={() => setIsListOpen(false)}>
        <DraftList
          onDraftPress={draftId => {
            setIsListOpen(false);
            openDraft(draftId);
          }}
        />
      </Sheet>
    </>
  );
}
