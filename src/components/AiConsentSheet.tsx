import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { FactList } from './FactList';
import { Typography } from './Typography';

const DISCLOSURES = [
  {
    icon: Camera,
    title: 'To analyse a photo',
    text: 'The photo, the town and the month.',
  },
  {
    icon: ArrowLeftRight,
    title: 'To suggest substitutes',
    text: 'The ingredient, the dish and what to avoid.',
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
      message="Quayside asks Claude, an AI model made by Anthropic, and sends it:"
      actions={[{ label: 'Allow', onPress: onAllow }]}
      cancelLabel="Not now"
    >
      <FactList tone="accent" facts={DISCLOSURES} />
      <Typography variant="caption" color="textSecondary">
        Your name and exact position aren't sent. You can turn this off in Settings.
      </Typography>
    </ConfirmSheet>
  );
}
