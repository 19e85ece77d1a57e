import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { Banner } from './Banner';

/** Accompanies every list of substitutes, and names the `model` that suggested them. */
export function LabelReminder({ model }: { model: string }): ReactElement {
  return (
    <Banner
      icon={ScanText}
      tone="neutral"
      title="Always check the label"
      message={`Suggested by ${model}. AI can miss an allergen, so read the ingredients before you serve.`}
    />
  );
}
