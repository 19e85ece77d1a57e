import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useToast } from '../../../components/Toast';
import type { NewMediaItem } from '../../../services/apiTypes';
import { useAppDispatch } from '../../../store/hooks';
import {
  MAX_MEDIA_COUNT,
  removeDraftMedia,
  restoreDraftMedia,
  setDraftCover,
} from '../../../store/thunks/draftMedia';
import { getCoverPhoto } from '../../../utils/media';
import type { PhotoAnalysisState } from '../analysis/usePhotoAnalysis';
import { useDraftId } from '../editorContext';
import { AddMediaTile } from './AddMediaTile';
import { MediaItemSheet } from './MediaItemSheet';
import { MediaTile } from './MediaTile';
import type { MediaPickerState } from './useMediaPicker';

interface MediaGridProps {
  media: NewMediaItem[];
  picker: MediaPickerState;
  analysis: PhotoAnalysisState;
}

export function MediaGrid({ media, picker, analysis }: MediaGridProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const draftId = useDraftId();
  // The item outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ item: NewMediaItem; isOpen: boolean } | null>(null);
  const coverId = getCoverPhoto(media)?.id;

  const removeItem = ({ id: mediaId, kind }: NewMediaItem): void => {
    if (analysis.attempt?.mediaId === mediaId) {
      analysis.cancel();
    }
    dispatch(removeDraftMedia(draftId, mediaId));
    showToast({
      message: kind === 'photo' ? 'Photo removed' : 'Video removed',
      action: { label: 'Undo', onPress: () => dispatch(restoreDraftMedia(draftId)) },
    });
  };

  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {media.map((item, index) => (
        <View key={item.id} className="w-1/3 p-[5px]">
          <MediaTile
            item={item}
            name={`${item.kind} ${index + 1}`}
            isCover={item.id === coverId}
            isAnalysing={analysis.attempt?.mediaId === item.id && !analysis.attempt.failure}
            onPress={() => setSheet({ item, isOpen: true })}
            onRemove={() => removeItem(item)}
            onCancelAnalysis={analysis.cancel}
          />
        </View>
      ))}
      {media.length < MAX_MEDIA_COUNT && (
        <View className="w-1/3 p-[5px]">
          <AddMediaTile mediaCount={media.length} picker={picker} />
        </View>
      )}
      {sheet && (
        <MediaItemSheet
          {...sheet}
          isCover={sheet.item.id === coverId}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
          onAnalyse={() => analysis.start(sheet.item.id)}
          onMakeCover={() => dispatch(setDraftCover(draftId, sheet.item.id))}
          onRemove={() => removeItem(sheet.item)}
        />
      )}
    </View>
  );
}
