import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageCache, ImageProps } from '../media';

export function Image({ source, resizeMode, onLoad, onError }: ImageProps): ReactElement {
  const { uri, headers, isCacheOnly } = source;
  return (
    <FastImage
      source={{ uri, headers, cache: isCacheOnly ? 'cacheOnly' : 'immutable' }}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
    />
  );
}

export const imageCache: ImageCache = {
  async clear() {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
};
