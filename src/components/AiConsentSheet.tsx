import Camera from 'lucide-react-native/icons/camera';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';
import { IconCircle } from './IconCircle';
import { ListGroup } from './ListGroup';
import { Typography } from './Typography';

const DISCLOSURES = [
  {
    icon: Camera,
    feature: 'To analyse a photo',
    sentData: 'That one photo, the name of the town and the month. Never your exact position.',
  },
  {
    icon: ArrowLeftRight,
    feature: 'To suggest substitutes',
    sentData: 'The ingredient, the dish and anything you want to avoid.',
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
      <ListGroup>
        {DISCLOSURES.map(({ icon, feature, sentData }) => (
          <View key={feature} className="flex-row items-center gap-3 px-4 py-3">
            <IconCircle icon={icon} tone="accent" size={40} />
            <View className="flex-1 gap-0.5">
              <Typography variant="label">{feature}</Typography>
              <Typography variant="caption" color="textSecondary">
                {sentData}
              </Typography>
            </View>
          </View>
        ))}
      </ListGroup>
      <Typography variant="caption" color="textSecondary">
        Your name and your fleet are not sent. You can withdraw this in Settings.
      </Typography>
    </ConfirmSheet>
  );
}
