import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../services/apiTypes';
import { Badge } from './Badge';
import { Typography } from './Typography';

interface SuggestionSummaryProps {
  suggestion: Schemas['SubstituteSuggestion'];
}

/** A substitute's name, ratio and reasoning. A long ratio wraps onto a line of its own. */
export function SuggestionSummary({ suggestion }: SuggestionSummaryProps): ReactElement {
  return (
    <View className="gap-1.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <Typography role="heading" variant="heading" className="shrink">
          {suggestion.name}
        </Typography>
        <Badge label={suggestion.ratio} icon={Scale} tone="primary" />
      </View>
      <Typography variant="bodySmall" color="textSecondary">
        {suggestion.reasoning}
      </Typography>
    </View>
  );
}
