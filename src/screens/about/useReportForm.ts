import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { useToast } from '../../components/Toast';
import { type TextForm, useTextForm } from '../../hooks/useTextForm';
import type { RootStackParamList } from '../../navigation/routes';
import { limits } from '../../services/limits.generated';
import { accountApi } from '../../store/api/accountApi';
import { getLengthError } from '../../utils/text';

export const MESSAGE_MAX_LENGTH = limits.CreateReportRequest.message.maxLength;

interface ReportForm extends TextForm {
  isConfirmingDiscard: boolean;
  discardReport: () => void;
  keepReport: () => void;
}

function validateMessage(message: string): string | undefined {
  return message ? getLengthError(message, MESSAGE_MAX_LENGTH) : 'Write a few words first.';
}

export function useReportForm(subject: RootStackParamList['Report']): ReportForm {
  const navigation = useNavigation();
  const showToast = useToast();
  const [createReport, { isSuccess: isSent }] = accountApi.useCreateReportMutation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const form = useTextForm({
    validate: validateMessage,
    onSubmit: message => createReport({ ...subject, message }).unwrap(),
  });

  const hasUnsentText = !isSent && form.fieldProps.value.trim() !== '';
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));

  // An effect, because the guard must be lifted before the screen can close.
  useEffect(() => {
    if (isSent) {
      showToast({ message: 'Report sent. Thank you.', icon: Check });
      navigation.goBack();
    }
  }, [isSent, navigation, showToast]);

  return {
    ...form,
    isConfirmingDiscard: blockedAction !== null,
    discardReport: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepReport: () => setBlockedAction(null),
  };
}
