import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NewMediaItem } from '../services/apiTypes';
import type { Category } from '../utils/categories';
import { getCoverPhoto } from '../utils/media';
import { CategoryTile } from './CategoryTile';
import { MediaImage } from './MediaImage';

const ICON_SIZE_RATIO = 0.42;

interface FindThumbnailProps {
  category: Category;
  media: NewMediaItem[];
  size: number;
  /** Sets the corner radius. */
  className?: string;
  onImageLoad?: () => void;
}

/** The cover photo, over the category's icon for when there is none or it cannot load. */
export function FindThumbnail({
  category,
  media,
  size,
  className = 'rounded-input',
  onImageLoad,
}: FindThumbnailProps): ReactElement {
  const cover = getCoverPhoto(media);
  return (
    <View className={clsx('overflow-hidden', className)} style={{ width: size, height: size }}>
      <CategoryTile
        category={category}
        iconSize={Math.round(size * ICON_SIZE_RATIO)}
        className="flex-1"
      />
      {cover && (
        <MediaImage key={cover.id} mediaId={cover.id} variant="thumbnail" onLoad={onImageLoad} />
      )}
    </View>
  );
}
