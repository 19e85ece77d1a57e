import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { MediaImage } from '../../../components/MediaImage';
import { Typography } from '../../../components/Typography';
import type { NewMediaItem } from '../../../services/apiTypes';
import { themes } from '../../../theme/themes';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { formatDuration } from '../../../utils/media';

/** Controls over a photo sit on a dark scrim in both themes. */
const ON_SCRIM_COLOR = themes.dark.colors.text;

function ScrimLabel({ children }: { children: string }): ReactElement {
  return (
    <View className="rounded-pill bg-black/70 px-2.5 py-1">
      <Typography
        variant="badge"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ color: ON_SCRIM_COLOR }}
      >
        {children}
      </Typography>
    </View>
  );
}

interface MediaTileProps {
  item: NewMediaItem;
  /** For example "photo 2". */
  name: string;
  isCover: boolean;
  isAnalysing: boolean;
  onPress: () => void;
  onRemove: () => void;
  onCancelAnalysis: () => void;
}

export function MediaTile({
  item,
  name,
  isCover,
  isAnalysing,
  onPress,
  onRemove,
  onCancelAnalysis,
}: MediaTileProps): ReactElement {
  const isPhoto = item.kind === 'photo';
  const caption = isPhoto ? isCover && 'Cover' : formatDuration(item.durationSec ?? 0);

  return (
    <View className="aspect-square overflow-hidden rounded-card bg-surface-muted">
      <Pressable
        role="button"
        aria-label={isCover ? `Open ${name}, the cover` : `Open ${name}`}
        onPress={onPress}
        className="flex-1 items-center justify-center active:opacity-70"
      >
        {isPhoto ? (
          <>
            <Icon icon={ImageIcon} size={26} color="textSecondary" />
            <MediaImage mediaId={item.id} variant="thumbnail" />
          </>
        ) : (
          <View className="h-10 w-10 items-center justify-center rounded-pill bg-primary">
            <Icon icon={Play} size={18} color="onPrimary" />
          </View>
        )}
        {caption && !isAnalysing ? (
          <View className="absolute bottom-1.5 left-1.5">
            <ScrimLabel>{caption}</ScrimLabel>
          </View>
        ) : null}
      </Pressable>
      {isAnalysing && (
        <Pressable
          role="button"
          aria-label="Cancel analysis"
          onPress={onCancelAnalysis}
          className="absolute bottom-0 left-0 right-0 top-0 items-center justify-center bg-black/60 active:opacity-70"
        >
          <ActivityIndicator aria-hidden color={ON_SCRIM_COLOR} />
          <View className="absolute bottom-1.5">
            <ScrimLabel>Cancel</ScrimLabel>
          </View>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={`Remove ${name}`}
        onPress={onRemove}
        hitSlop={{ bottom: 8, left: 8 }}
        className="absolute right-0 top-0 p-1.5 active:opacity-70"
      >
        <View className="h-7 w-7 items-center justify-center rounded-pill bg-black/70">
          <Icon icon={X} size={16} customColor={ON_SCRIM_COLOR} />
        </View>
      </Pressable>
    </View>
  );
}
