import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { BackgroundFade } from '../components/BackgroundFade';
import { Icon } from '../components/Icon';
import { Typography } from '../components/Typography';
import { getTabBarMargin, TAB_BAR_HEIGHT } from '../hooks/useBottomClearance';
import { SHORT_SPRING } from '../theme/motion';
import { shadows } from '../theme/shadows';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';

const NARROW_WINDOW_WIDTH = 360;
/** Fades scrolling content out behind the bar, so that no text shows around it. */
const SCRIM_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.45, opacity: 1 },
];

const TAB_ICONS: Record<string, LucideIcon> = {
  Map: MapIcon,
  Logbook: BookOpen,
  Substitutes: ArrowLeftRight,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const bottom = getTabBarMargin(insets.bottom);
  const selectedIndex = state.index;
  const tabWidthPercent = 100 / state.routes.length;
  const indicatorIndex = useDerivedValue(() => withSpring(selectedIndex, SHORT_SPRING));
  const indicatorStyle = useAnimatedStyle(() => ({
    left: `${indicatorIndex.value * tabWidthPercent}%`,
    width: `${tabWidthPercent}%`,
  }));

  return (
    <>
      {state.routes[selectedIndex]?.name !== 'Map' && (
        <View style={[styles.scrim, { height: bottom + TAB_BAR_HEIGHT }]}>
          <BackgroundFade stops={SCRIM_STOPS} />
        </View>
      )}
      <View
        className={clsx(
          'absolute rounded-pill border border-border bg-surface',
          isNarrow ? 'left-1.5 right-1.5 p-1' : 'left-4 right-4 p-1.5',
        )}
        style={[shadows.floating, { height: TAB_BAR_HEIGHT, bottom }]}
      >
        <View role="tablist" className="flex-1 flex-row">
          <Animated.View style={[styles.indicator, indicatorStyle]}>
            <View className="flex-1 rounded-pill bg-primary" />
          </Animated.View>
          {state.routes.map((route, index) => {
            const color = index === selectedIndex ? 'onPrimary' : 'textSecondary';
            const selectTab = (): void => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            };
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={index === selectedIndex}
                onPress={selectTab}
                className="flex-1 items-center justify-center gap-0.5 active:opacity-70"
              >
                <Icon icon={TAB_ICONS[route.name] ?? MapIcon} color={color} />
                <Typography
                  variant="tab"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {route.name}
                </Typography>
              </Pressable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  indicator: { position: 'absolute', top: 0, bottom: 0 },
});
