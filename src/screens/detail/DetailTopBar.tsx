import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundFade } from '../../components/BackgroundFade';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { FADE_DURATION_MS } from '../../theme/motion';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

/** Below the status bar. */
export const TOP_BAR_HEIGHT = 64;

/** Keeps the status bar legible on any photo. */
const PHOTO_FADE_STOPS = [
  { offset: 0, opacity: 0.7 },
  { offset: 0.6, opacity: 0 },
];

interface DetailTopBarProps {
  isOverPhoto: boolean;
  title: string;
  /** Shows the bar's background and title, once the page's text scrolls under the buttons. */
  isOpaque: boolean;
  onOpenActions: () => void;
}

export function DetailTopBar({
  isOverPhoto,
  title,
  isOpaque,
  onOpenActions,
}: DetailTopBarProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View style={[styles.bar, { height: top + TOP_BAR_HEIGHT, paddingTop: top }]}>
      {isOverPhoto && <BackgroundFade stops={PHOTO_FADE_STOPS} />}
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, isOpaque ? null : styles.inert, fadeStyle]}
      >
        <View
          className="flex-1 justify-center border-b border-border bg-background px-[76px]"
          style={{ paddingTop: top }}
        >
          {isOpaque && (
            <Typography
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="text-center"
            >
              {title}
            </Typography>
          )}
        </View>
      </Animated.View>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="floating"
        onPress={() => navigation.goBack()}
      />
      <IconButton icon={Ellipsis} label="More actions" variant="floating" onPress={onOpenActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
});
