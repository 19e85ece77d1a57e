import Camera from 'lucide-react-native/icons/camera';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { FactList } from './FactList';
import { Typography } from './Typography';

const DISCLOSURES = [
  {
    icon: Camera,
    title: 'To analyse a photo',
    text: 'That one photo, the name of the town and the month. Never your exact position.',
  },
  {
    icon: ArrowLeftRight,
    title: 'To suggest substitutes',
    text: 'The ingredient, the dish and anything you want to avoid.',
  },
];

interface AiConsentSheetProps {
  isOpen: boolean;
  onAllow: () => void;
  onClose: () => void;
}

export function AiConsentSheet({ onAllow, ...sheetProps }: AiConsentSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Use AI suggestions?"
      message="Suggestions come from Claude, an AI model made by Anthropic. Each time you ask, Quayside sends Anthropic:"
      actions={[{ label: 'Allow', onPress: onAllow }]}
      cancelLabel="Not now"
    >
      <FactList tone="accent" facts={DISCLOSURES} />
      <Typography variant="caption" color="textSecondary">
        Your name and your fleet are not sent. You can withdraw this in Settings.
      </Typography>
    </ConfirmSheet>
  );
}
