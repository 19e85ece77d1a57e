import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import type { NewMediaItem } from '../../../services/apiTypes';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/slices/connection';
import { getCoverPhoto } from '../../../utils/media';
import { useDraftSelector } from '../editorContext';
import { AnalysisFailureBanner } from './AnalysisFailureBanner';
import { AnalysisResultBanner } from './AnalysisResultBanner';
import type { PhotoAnalysisState } from './usePhotoAnalysis';

const OFFLINE_HINT =
  'Analysis needs a connection. Fill in the details yourself, or save a draft for later.';
const SEVERAL_PHOTOS_HINT = 'Uses the cover. Tap another photo to analyse that one.';

interface AnalysisPanelProps {
  media: NewMediaItem[];
  analysis: PhotoAnalysisState;
}

/** The "Analyse photo" button, and in its position the progress, the failure or the result. */
export function AnalysisPanel({ media, analysis }: AnalysisPanelProps): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const model = useDraftSelector(draft => draft.analysis?.model);
  const analysedMediaId = useDraftSelector(draft => draft.analysis?.mediaId);
  const cover = getCoverPhoto(media);
  const { attempt } = analysis;

  if (attempt && !attempt.failure) {
    return (
      <Banner
        icon={Sparkles}
        tone="accent"
        title="Reading your photo…"
        message="Anything you enter is kept."
      />
    );
  }

  const hasSeveralPhotos = media.filter(item => item.kind === 'photo').length > 1;
  const hint = isOffline ? OFFLINE_HINT : hasSeveralPhotos && SEVERAL_PHOTOS_HINT;
  const hasAnalysedPhoto = media.some(({ id }) => id === analysedMediaId);
  const hasButton = !hasAnalysedPhoto && (!attempt || isOffline);
  return (
    <>
      {attempt?.failure && (
        <AnalysisFailureBanner
          failure={attempt.failure}
          onRetry={isOffline ? undefined : () => analysis.start(attempt.mediaId)}
        />
      )}
      {model !== undefined && <AnalysisResultBanner model={model} />}
      {cover && hasButton && (
        <View className="gap-1.5">
          <Button
            label="Analyse photo"
            variant="accent"
            icon={Sparkles}
            isDisabled={isOffline}
            onPress={() => analysis.start(cover.id)}
          />
          {hint ? (
            <Typography variant="caption" color="textSecondary" className="text-center">
              {hint}
            </Typography>
          ) : null}
        </View>
      )}
    </>
  );
}
