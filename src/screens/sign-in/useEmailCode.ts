import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isOutage, toApiFailure } from '../../services/apiFailure';
import { accountApi } from '../../store/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/thunks/session';
import { CODE_LENGTH, extractCode } from './signInInput';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface EmailCodeForm {
  code: string;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  submit: () => void;
  isVerifying: boolean;
  resend: () => void;
  isResending: boolean;
  resendDelaySeconds: number;
  errorMessage: string | undefined;
}

export function useEmailCode(email: string): EmailCodeForm {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [createSession] = accountApi.useCreateEmailSessionMutation();
  const [sendCode] = accountApi.useSendEmailCodeMutation();
  const [code, setCode] = useState('');
  const countdown = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useAsyncAction(async (completeCode: string) => {
    try {
      await dispatch(signIn(await createSession({ email, code: completeCode }).unwrap()));
    } catch (error) {
      // A code that never reached the server is still worth sending again.
      setCode(isOutage(toApiFailure(error)) ? completeCode : '');
      throw error;
    }
  });

  const resending = useAsyncAction(async () => {
    verification.clearError();
    await sendCode({ email }).unwrap();
    setCode('');
    countdown.restart();
    showToast({ message: 'A new code is on its way', icon: MailCheck });
  });

  const changeCode = (text: string): void => {
    const nextCode = extractCode(text);
    setCode(nextCode);
    verification.clearError();
    resending.clearError();
    if (nextCode.length === CODE_LENGTH) {
      void verification.run(nextCode);
    }
  };

  return {
    code,
    changeCode,
    submit: () => changeCode(code),
    isVerifying: verification.isPending,
    resend: resending.run,
    isResending: resending.isPending,
    resendDelaySeconds: countdown.remainingSeconds,
    errorMessage: verification.errorMessage ?? resending.errorMessage,
  };
}
