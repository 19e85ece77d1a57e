import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';
import { CategoryTile } from '../../components/CategoryTile';
import type { Category } from '../../utils/categories';
import { joinParts } from '../../utils/text';
import { PhotoLayers } from './PhotoLayers';
import { useFullPhoto } from './useFullPhoto';

interface PhotoSlideProps {
  mediaId: string;
  category: Category;
  /** Such as "1 of 3". */
  position: string;
  onOpen: () => void;
}

export function PhotoSlide({ mediaId, category, position, onOpen }: PhotoSlideProps): ReactElement {
  const [requestCount, setRequestCount] = useState(0);
  const photo = useFullPhoto(mediaId, requestCount);
  return (
    <Pressable
      role="button"
      aria-label={joinParts(`Photo ${position}`, photo.problem?.label)}
      onPress={photo.problem?.isRetryable ? () => setRequestCount(requestCount + 1) : onOpen}
      className="flex-1 active:opacity-90"
    >
      <CategoryTile category={category} iconSize={48} className="flex-1" />
      <PhotoLayers mediaId={mediaId} photo={photo} />
    </Pressable>
  );
}
