import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import type { SuggestionKey } from '../../../store/drafts/draft';
import { isApplied } from '../../../store/drafts/suggestions';
import { useDraftSelector } from '../editorContext';

function SuggestedMark(): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Sparkles} size={14} color="accent" />
      <Typography variant="captionStrong" color="accent">
        Suggested
      </Typography>
    </View>
  );
}

/** Returns the label accessory of a field that holds an unedited suggestion. */
export function useSuggestedMark(key: SuggestionKey | null): ReactElement | undefined {
  const isSuggested = useDraftSelector(draft =>
    draft.analysis?.suggestions.some(suggestion => suggestion.key === key && isApplied(suggestion)),
  );
  return isSuggested ? <SuggestedMark /> : undefined;
}
