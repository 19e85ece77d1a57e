import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

interface BackgroundFadeProps {
  /** `offset` runs from 0 at the top to 1 at the bottom. */
  stops: { offset: number; opacity: number }[];
}

/** Covers its parent with a vertical gradient of the background colour, and takes no touches. */
export function BackgroundFade({ stops }: BackgroundFadeProps): ReactElement {
  const { background } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={background} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
