import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectFind } from '../../store/selectors/finds';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { DeletedFind } from './DeletedFind';
import { PhotoGallery } from './PhotoGallery';
import { VideoPlayback } from './VideoPlayback';

/** Shows a find's photos, or one of its videos, on a dark background in either theme. */
export function MediaViewerScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'MediaViewer'>): ReactElement {
  const { findId, index } = route.params;
  const { top } = useSafeAreaInsets();
  const find = useAppSelector(state => selectFind(state, findId));
  // An edit that arrives meanwhile must not swap the item that the chef is looking at.
  const [media] = useState(find?.media ?? []);
  const item = media[index];
  const closeViewer = (): void => navigation.goBack();

  if (!find || !item) {
    return <DeletedFind />;
  }
  const photos = media.filter(({ kind }) => kind === 'photo');
  return (
    <ThemeProvider scheme="dark">
      {item.kind === 'video' ? (
        <VideoPlayback mediaId={item.id} />
      ) : (
        <PhotoGallery photos={photos} initialIndex={photos.indexOf(item)} onClose={closeViewer} />
      )}
      <View className="absolute left-4 mt-2" style={{ top }}>
        <IconButton icon={X} label="Close" variant="floating" onPress={closeViewer} />
      </View>
    </ThemeProvider>
  );
}
