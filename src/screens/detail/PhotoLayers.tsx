import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { MediaImage } from '../../components/MediaImage';
import { mediaOverlay } from '../../theme/themes';
import type { FullPhoto } from './useFullPhoto';

interface PhotoLayersProps {
  mediaId: string;
  photo: FullPhoto;
}

/** Covers its parent with the thumbnail, then with the full photo or the reason it is missing. */
export function PhotoLayers({ mediaId, photo }: PhotoLayersProps): ReactElement {
  const { isRequested, problem, onError } = photo;
  return (
    <>
      <MediaImage mediaId={mediaId} variant="thumbnail" />
      {problem ? (
        <View className="absolute bottom-10 left-5 right-20 items-start">
          <Badge label={problem.label} icon={problem.icon} tint={mediaOverlay} />
        </View>
      ) : (
        <MediaImage mediaId={mediaId} variant="full" isRequested={isRequested} onError={onError} />
      )}
    </>
  );
}
