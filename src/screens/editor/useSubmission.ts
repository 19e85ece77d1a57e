import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { useToast } from '../../components/Toast';
import type { RootStackParamList } from '../../navigation/routes';
import { type Draft, getDraftCurrency } from '../../store/drafts/draft';
import { type FormFieldName, getFieldError, toFindContent } from '../../store/drafts/validation';
import { useAppDispatch } from '../../store/hooks';
import { discardDraft, startNewDraft } from '../../store/thunks/drafts';
import { detachDraft } from '../../store/thunks/membership';
import { saveFind } from '../../store/thunks/writes';
import { requireDraft, useDraftId } from './editorContext';

interface SubmissionOptions {
  /** In display order. */
  fieldNames: FormFieldName[];
  /** Called with the first invalid field. */
  onInvalid: (name: FormFieldName) => void;
  /** Called before the editor closes. */
  onSaved: () => void;
}

export interface Submission {
  hasSubmitted: boolean;
  hasFailed: boolean;
  submit: () => void;
  /** Turns the edit of a deleted find into the draft of a new one. */
  convertToNewFind: () => void;
}

export function useSubmission({ fieldNames, onInvalid, onSaved }: SubmissionOptions): Submission {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'FindEditor'>>();
  const dispatch = useAppDispatch();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const draftId = useDraftId();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isSavingRef = useRef(false);

  const getDraft = (): Draft =>
    dispatch((_dispatch, getState) => requireDraft(getState(), draftId));

  const logAnotherHere = (draft: Draft): void => {
    const prefill = {
      supplierName: draft.fields.supplierName,
      priceCurrency: getDraftCurrency(draft),
      location: draft.location,
    };
    navigation.navigate('FindEditor', { draftId: dispatch(startNewDraft(prefill)) });
  };

  const closeEditor = (draft: Draft): void => {
    haptics.playFeedback('success');
    onSaved();
    if (draft.original) {
      navigation.goBack();
      showToast({ message: 'Changes saved', icon: CircleCheck });
    } else {
      navigation.popTo('Tabs', { screen: 'Map', params: { focusFindId: draft.id } });
      const action = { label: 'Log another here', onPress: () => logAnotherHere(draft) };
      showToast({ message: 'Find logged', icon: CircleCheck, action });
    }
    dispatch(discardDraft(draft.id));
  };

  const submit = (): void => {
    if (isSavingRef.current) {
      return;
    }
    Keyboard.dismiss();
    const draft = getDraft();
    const invalidName = fieldNames.find(name => getFieldError(draft, name));
    if (invalidName) {
      setHasSubmitted(true);
      haptics.playFeedback('warning');
      onInvalid(invalidName);
      return;
    }
    isSavingRef.current = true;
    dispatch(saveFind(draft.id, toFindContent(draft), draft.original)).then(
      () => closeEditor(draft),
      () => {
        isSavingRef.current = false;
        setHasFailed(true);
      },
    );
  };

  return {
    hasSubmitted,
    hasFailed,
    submit,
    convertToNewFind: () => navigation.setParams({ draftId: dispatch(detachDraft(getDraft())) }),
  };
}
