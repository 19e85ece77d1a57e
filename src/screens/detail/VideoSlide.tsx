import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import type { MediaItem } from '../../services/apiTypes';
import { useTheme } from '../../theme/ThemeProvider';
import { mediaOverlay } from '../../theme/themes';
import type { Category } from '../../utils/categories';
import { formatDuration } from '../../utils/media';
import { joinParts } from '../../utils/text';

interface VideoSlideProps {
  item: MediaItem;
  category: Category;
  /** Such as "1 of 3". */
  position: string;
  onOpen: () => void;
}

/** Downloads nothing: the video loads in the viewer that a tap opens. */
export function VideoSlide({ item, category, position, onOpen }: VideoSlideProps): ReactElement {
  const { background } = useTheme().getCategoryTint(category);
  const duration = item.durationSec === null ? null : formatDuration(item.durationSec);
  return (
    <Pressable
      role="button"
      aria-label={joinParts(`Play video ${position}`, duration)}
      onPress={onOpen}
      className="flex-1 items-center justify-center gap-3 pt-8 active:opacity-70"
      style={{ backgroundColor: background }}
    >
      <View
        className="h-[72px] w-[72px] items-center justify-center rounded-pill pl-1"
        style={{ backgroundColor: mediaOverlay.background }}
      >
        <Icon icon={Play} size={30} customColor={mediaOverlay.foreground} />
      </View>
      <Badge label={joinParts('Video', duration)} tint={mediaOverlay} />
    </Pressable>
  );
}
