import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import type { MediaItem } from '../../services/apiTypes';
import { mediaOverlay } from '../../theme/themes';
import { PhotoLayers } from './PhotoLayers';
import { useFullPhoto } from './useFullPhoto';

const MAX_ZOOM_SCALE = 5;
const RENDERED_PHOTO_COUNT = 3;
const PAGER_MARGIN = 16;

interface GalleryPhotoProps {
  item: MediaItem;
  requestCount: number;
}

function GalleryPhoto({ item, requestCount }: GalleryPhotoProps): ReactElement {
  const size = fitContainer(item.width / item.height, useWindowDimensions());
  const photo = useFullPhoto(item.id, requestCount);
  return (
    <View testID="gallery-photo" className="bg-surface" style={size}>
      <PhotoLayers mediaId={item.id} photo={photo} />
    </View>
  );
}

interface PhotoGalleryProps {
  photos: MediaItem[];
  initialIndex: number;
  onClose: () => void;
}

/** Pinch or double-tap to zoom, swipe sideways for the next photo, and swipe down to close. */
export function PhotoGallery({ photos, initialIndex, onClose }: PhotoGalleryProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const { bottom } = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  // The gallery takes every touch, so a retry is counted here and not on the photo.
  const [requestCount, setRequestCount] = useState(1);
  const movePhoto = (step: number): void =>
    galleryRef.current?.setIndex((currentIndex + step + photos.length) % photos.length);

  return (
    <>
      <Gallery
        ref={galleryRef}
        data={photos}
        keyExtractor={item => item.id}
        renderItem={(item, index) => (
          <GalleryPhoto item={item} requestCount={index === currentIndex ? requestCount : 0} />
        )}
        initialIndex={initialIndex}
        windowSize={RENDERED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        onIndexChange={setCurrentIndex}
        onTap={() => setRequestCount(requestCount + 1)}
        onSwipe={direction => direction === 'down' && onClose()}
      />
      {photos.length > 1 && (
        <View
          className="absolute flex-row items-center gap-4 self-center"
          style={{ bottom: bottom + PAGER_MARGIN }}
        >
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            variant="floating"
            onPress={() => movePhoto(-1)}
          />
          <Badge label={`Photo ${currentIndex + 1} of ${photos.length}`} tint={mediaOverlay} />
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            variant="floating"
            onPress={() => movePhoto(1)}
          />
        </View>
      )}
    </>
  );
}
