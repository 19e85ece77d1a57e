import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/slices/drafts';
import { DraftIdContext } from './editorContext';
import { FindForm } from './FindForm';

export function FindEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'FindEditor'>): ReactElement {
  const { draftId } = route.params;
  const hasDraft = useAppSelector(state => selectDraft(state, draftId) !== undefined);

  if (!hasDraft) {
    return (
      <Screen header={<ScreenHeader leaveButton="close" />}>
        <EmptyState
          illustration={<IconCircle icon={FileX} tone="neutral" />}
          title="Nothing to edit"
          message="This find or draft is no longer on your phone."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <DraftIdContext.Provider value={draftId}>
      <FindForm key={draftId} />
    </DraftIdContext.Provider>
  );
}
