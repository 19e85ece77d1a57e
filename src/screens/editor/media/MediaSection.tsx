import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnalysisPanel } from '../analysis/AnalysisPanel';
import { usePhotoAnalysis } from '../analysis/usePhotoAnalysis';
import { useDraftSelector } from '../editorContext';
import { MediaGrid } from './MediaGrid';
import { MediaSourceButtons } from './MediaSourceButtons';
import { PickFailureBanner } from './PickFailureBanner';
import type { MediaPickerState } from './useMediaPicker';

export function MediaSection({ picker }: { picker: MediaPickerState }): ReactElement {
  const media = useDraftSelector(draft => draft.media);
  const analysis = usePhotoAnalysis();

  return (
    <View className="gap-3.5">
      {media.length > 0 || picker.isImporting ? (
        <MediaGrid media={media} picker={picker} analysis={analysis} />
      ) : (
        <MediaSourceButtons onPick={picker.pick} />
      )}
      {picker.failure && (
        <PickFailureBanner failure={picker.failure} onDismiss={picker.dismissFailure} />
      )}
      <AnalysisPanel media={media} analysis={analysis} />
      {analysis.consentSheet}
    </View>
  );
}
