import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselRef,
  type CarouselRenderItem,
} from 'react-native-reanimated-carousel';
import { Badge } from '../../components/Badge';
import type { Find, MediaItem } from '../../services/apiTypes';
import { mediaOverlay } from '../../theme/themes';
import { PhotoSlide } from './PhotoSlide';
import { useCarouselGesture } from './useCarouselGesture';
import { VideoSlide } from './VideoSlide';

/** The current slide and its neighbours. The other photos are not downloaded yet. */
const RENDERED_SLIDE_COUNT = 3;

interface MediaCarouselProps {
  find: Find;
  height: number;
}

export function MediaCarousel({ find, height }: MediaCarouselProps): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  // The release that ends a drag must not count as a tap on the slide.
  const isMovingRef = useRef(false);
  const [currentIndex, setCurrentIndex] = useState(0);
  const { media, category } = find;
  const handleSnap = useCallback((index: number) => {
    isMovingRef.current = false;
    setCurrentIndex(index);
  }, []);
  const gestureProps = useCarouselGesture(width, handleSnap);

  const renderSlide: CarouselRenderItem<MediaItem> = ({ item, index }) => {
    const slideProps = {
      category,
      position: `${index + 1} of ${media.length}`,
      onOpen: () => {
        if (!isMovingRef.current) {
          navigation.navigate('MediaViewer', { findId: find.id, index });
        }
      },
    };
    return (
      <View className="flex-1">
        {item.kind === 'photo' ? (
          <PhotoSlide mediaId={item.id} {...slideProps} />
        ) : (
          <VideoSlide item={item} {...slideProps} />
        )}
      </View>
    );
  };

  return (
    <View>
      <Carousel
        ref={carouselRef}
        data={media}
        renderItem={renderSlide}
        keyExtractor={item => item.id}
        style={{ width, height }}
        scrollEnabled={media.length > 1}
        overscrollEnabled={false}
        renderWindowSize={RENDERED_SLIDE_COUNT}
        {...gestureProps}
        onScrollStart={() => (isMovingRef.current = true)}
        onSnapToItem={handleSnap}
      />
      {media.length > 1 && (
        <Pressable
          role="button"
          aria-label={`${currentIndex + 1} / ${media.length}, show the next photo or video`}
          onPress={() =>
            carouselRef.current?.scrollTo({ index: (currentIndex + 1) % media.length })
          }
          className="absolute bottom-7 right-2 p-3 active:opacity-70"
        >
          <Badge label={`${currentIndex + 1} / ${media.length}`} tint={mediaOverlay} />
        </Pressable>
      )}
    </View>
  );
}
