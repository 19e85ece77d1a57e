import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../media';

export function VideoPlayer({ source: { uri, headers }, onError }: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);
  return (
    <Video
      controls
      source={source}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={StyleSheet.absoluteFill}
      onError={() => onError()}
    />
  );
}
