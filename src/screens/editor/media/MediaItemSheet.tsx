import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/DeviceAdapters';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MediaImage } from '../../../components/MediaImage';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { useMediaSource } from '../../../hooks/useMediaSource';
import type { NewMediaItem } from '../../../services/apiTypes';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/slices/connection';

function VideoPreview({ mediaId }: { mediaId: string }): ReactElement {
  const { VideoPlayer } = useAdapters();
  const source = useMediaSource(mediaId, 'full.mp4', true);
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <Typography variant="bodySmall" color="textSecondary" className="m-auto">
      This video can't be played just now.
    </Typography>
  ) : (
    <VideoPlayer source={source} onError={() => setHasFailed(true)} />
  );
}

interface MediaItemSheetProps {
  item: NewMediaItem;
  isCover: boolean;
  isOpen: boolean;
  onClose: () => void;
  onAnalyse: () => void;
  onMakeCover: () => void;
  onRemove: () => void;
}

/** Shows one photo or video larger, with what can be done to it. */
export function MediaItemSheet({
  item,
  isCover,
  isOpen,
  onClose,
  onAnalyse,
  onMakeCover,
  onRemove,
}: MediaItemSheetProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const isPhoto = item.kind === 'photo';
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={isPhoto ? 'Photo' : 'Video'}>
      <View className="aspect-[4/3] overflow-hidden rounded-card bg-surface-muted">
        {isPhoto && (
          <MediaImage mediaId={item.id} variant="full" resizeMode="contain" isRequested />
        )}
        {!isPhoto && isOpen && <VideoPreview mediaId={item.id} />}
      </View>
      <ListGroup>
        {isPhoto && (
          <ListRow
            icon={Sparkles}
            label="Analyse this photo"
            description={isOffline ? 'Needs a connection' : undefined}
            disabled={isOffline}
            onPress={closeAndRun(onAnalyse)}
          />
        )}
        {isPhoto && !isCover && (
          <ListRow icon={Star} label="Make cover" onPress={closeAndRun(onMakeCover)} />
        )}
        <ListRow icon={Trash} label="Remove" isDestructive onPress={closeAndRun(onRemove)} />
      </ListGroup>
    </Sheet>
  );
}
