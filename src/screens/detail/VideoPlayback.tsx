import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/DeviceAdapters';
import type { MediaSource } from '../../adapters/media';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { useMediaSource } from '../../hooks/useMediaSource';
import { TOP_BAR_HEIGHT } from './DetailTopBar';

export function VideoPlayback({ mediaId }: { mediaId: string }): ReactElement {
  const { VideoPlayer } = useAdapters();
  const { top, bottom } = useSafeAreaInsets();
  const source = useMediaSource(mediaId, 'full.mp4', true);
  // Reconnecting changes `source`, which clears a failure that the lost connection caused.
  const [failedSource, setFailedSource] = useState<MediaSource | null>(null);
  const hasFailed = failedSource === source;

  // A requested source is cache-only just while offline, and the player has no cache.
  if (source.isCacheOnly || hasFailed) {
    return (
      <View className="flex-1 justify-center">
        {source.isCacheOnly ? (
          <EmptyState
            illustration={<IconCircle icon={WifiOff} tone="warning" />}
            title="This video needs a connection"
            message="It will play when you are back online."
          />
        ) : (
          <EmptyState
            illustration={<IconCircle icon={VideoOff} tone="danger" />}
            title="Couldn't play this video"
            message="The connection may be too slow just now."
            action={{ label: 'Retry', variant: 'secondary', onPress: () => setFailedSource(null) }}
          />
        )}
      </View>
    );
  }
  return (
    <View className="flex-1" style={{ marginTop: top + TOP_BAR_HEIGHT, marginBottom: bottom }}>
      <VideoPlayer source={source} onError={() => setFailedSource(source)} />
    </View>
  );
}
