import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { MAX_MEDIA_COUNT, MAX_VIDEO_DURATION_SEC } from '../../../store/thunks/draftMedia';
import { useTheme } from '../../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { MediaSourceButtons } from './MediaSourceButtons';
import type { MediaPickerState } from './useMediaPicker';

interface AddMediaTileProps {
  mediaCount: number;
  picker: MediaPickerState;
}

export function AddMediaTile({ mediaCount, picker }: AddMediaTileProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { isImporting } = picker;
  const countText = `${mediaCount} of ${MAX_MEDIA_COUNT}`;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Add a photo or video, ${countText} added`}
        aria-busy={isImporting}
        disabled={isImporting}
        onPress={() => setIsOpen(true)}
        className="aspect-square items-center justify-center gap-1.5 rounded-card border border-dashed border-text-secondary active:opacity-70"
      >
        {isImporting ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon icon={Plus} size={22} color="textSecondary" />
        )}
        <Typography
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {isImporting ? 'Adding…' : countText}
        </Typography>
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Add a photo or video">
        <MediaSourceButtons
          onPick={source => {
            setIsOpen(false);
            picker.pick(source);
          }}
        />
        <Typography variant="caption" color="textSecondary">
          Up to {MAX_MEDIA_COUNT} in all. Videos can be {MAX_VIDEO_DURATION_SEC} seconds long.
        </Typography>
      </Sheet>
    </>
  );
}
