import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppDispatch } from '../store/hooks';
import { startEditDraft, startNewDraft } from '../store/thunks/drafts';

interface EditorOpener {
  openNewFind: () => void;
  openEdit: (findId: string) => void;
  openDraft: (draftId: string) => void;
}

export function useOpenEditor(): EditorOpener {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return useMemo(() => {
    const openDraft = (draftId: string): void => navigation.navigate('FindEditor', { draftId });
    return {
      openNewFind: () => openDraft(dispatch(startNewDraft())),
      openEdit: findId => {
        dispatch(startEditDraft(findId));
        openDraft(findId);
      },
      openDraft,
    };
  }, [dispatch, navigation]);
}
