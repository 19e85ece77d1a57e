import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Typography } from '../../../components/Typography';
import type { Draft } from '../../../store/drafts/draft';
import {
  getSuggestion,
  hasAppliedSuggestion,
  undoAnalysis,
} from '../../../store/drafts/suggestions';
import { useDraftId, useDraftSelector, useUpdateDraft } from '../editorContext';

const APPLIED_TEXT = {
  title: 'Filled in from your photo',
  message: 'Check it and change anything.',
  actionLabel: 'Undo',
};
/** The price is below the fold, and a misread one would be logged unseen. */
const APPLIED_PRICE_TEXT = { ...APPLIED_TEXT, message: 'Check it, including the price below.' };
const NOT_APPLIED_TEXT = {
  title: 'Photo analysed',
  message: 'Your own entries are kept.',
  actionLabel: 'Dismiss',
};

function getResultText(draft: Draft): typeof APPLIED_TEXT {
  if (getSuggestion(draft, 'price')?.status === 'filled') {
    return APPLIED_PRICE_TEXT;
  }
  return hasAppliedSuggestion(draft) ? APPLIED_TEXT : NOT_APPLIED_TEXT;
}

export function AnalysisResultBanner({ model }: { model: string }): ReactElement {
  const navigation = useNavigation();
  const draftId = useDraftId();
  const update = useUpdateDraft();
  const { actionLabel, ...text } = useDraftSelector(getResultText);

  return (
    <View className="gap-1.5">
      <Banner
        {...text}
        icon={Sparkles}
        tone="accent"
        action={{ label: actionLabel, onPress: () => update(undoAnalysis) }}
      />
      <View className="flex-row justify-between gap-3 px-3.5">
        <Typography variant="caption" color="textSecondary" className="shrink">
          Analysed by {model}
        </Typography>
        <Pressable
          role="button"
          aria-label="Report this analysis"
          hitSlop={{ top: 6, bottom: 24, left: 12, right: 12 }}
          onPress={() => navigation.navigate('Report', { topic: 'ai_output', subjectId: draftId })}
          className="active:opacity-60"
        >
          <Typography variant="captionStrong" color="primary">
            Report
          </Typography>
        </Pressable>
      </View>
    </View>
  );
}
