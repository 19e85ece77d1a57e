import { type ReactElement, useCallback, useRef, useState } from 'react';
import { AiConsentSheet } from '../components/AiConsentSheet';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferencesChanged, selectHasAiConsent } from '../store/slices/preferences';

interface AiConsent {
  /** Calls `action` at once if the chef has consented, and otherwise only after they allow it. */
  runWithConsent: (action: () => void) => void;
  /** Must be rendered by the caller. */
  consentSheet: ReactElement;
}

export function useAiConsent(): AiConsent {
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(selectHasAiConsent);
  const [isOpen, setIsOpen] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);

  const runWithConsent = useCallback(
    (action: () => void) => {
      if (hasConsent) {
        action();
      } else {
        pendingActionRef.current = action;
        setIsOpen(true);
      }
    },
    [hasConsent],
  );

  const closeSheet = (): void => {
    pendingActionRef.current = null;
    setIsOpen(false);
  };

  const grantConsent = (): void => {
    dispatch(preferencesChanged({ hasAiConsent: true }));
    pendingActionRef.current?.();
    closeSheet();
  };

  return {
    runWithConsent,
    consentSheet: <AiConsentSheet isOpen={isOpen} onAllow={grantConsent} onClose={closeSheet} />,
  };
}
