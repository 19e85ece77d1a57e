import clsx from 'clsx';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
  /** What is loading, for screen readers. */
  label: string;
  children: ReactNode;
}

/** Pulses `SkeletonBlock`s that are laid out in the shape of the loading content. */
export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}
