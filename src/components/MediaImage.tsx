import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../adapters/DeviceAdapters';
import type { ImageProps } from '../adapters/media';
import { type MediaVariant, useMediaSource } from '../hooks/useMediaSource';

interface MediaImageProps extends Partial<Omit<ImageProps, 'source'>> {
  mediaId: string;
  variant: MediaVariant;
  /** True once the chef has tapped the photo, which loads it in spite of the media hold. */
  isRequested?: boolean;
}

/** Covers its parent once loaded. Until then, and after an error, the parent shows through. */
export function MediaImage({
  mediaId,
  variant,
  isRequested,
  resizeMode = 'cover',
  ...imageProps
}: MediaImageProps): ReactElement {
  const { Image } = useAdapters();
  const source = useMediaSource(mediaId, variant, isRequested);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Image source={source} resizeMode={resizeMode} {...imageProps} />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
