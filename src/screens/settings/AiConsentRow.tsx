import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { AiConsentSheet } from '../../components/AiConsentSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, selectHasAiConsent } from '../../store/slices/preferences';

/** Turning the switch on shows the same disclosure as the first use of an AI feature. */
export function AiConsentRow(): ReactElement {
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(selectHasAiConsent);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  const saveConsent = (hasAiConsent: boolean): void => {
    dispatch(preferencesChanged({ hasAiConsent }));
    setIsDisclosureOpen(false);
  };

  return (
    <>
      <SwitchRow
        label="AI suggestions"
        description="Photo analysis and substitutes"
        icon={Sparkles}
        isOn={hasConsent}
        onChange={isOn => (isOn ? setIsDisclosureOpen(true) : saveConsent(false))}
      />
      <AiConsentSheet
        isOpen={isDisclosureOpen}
        onAllow={() => saveConsent(true)}
        onClose={() => setIsDisclosureOpen(false)}
      />
    </>
  );
}
