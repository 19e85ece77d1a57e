import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

interface TabBarScrimProps {
  height: number;
}

/** Fades scrolling content out behind the floating tab bar, so that no text shows around it. */
export function TabBarScrim({ height }: TabBarScrimProps): ReactElement {
  const { background } = useTheme().colors;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 left-0 right-0"
      style={{ height }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.45" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarScrim)" />
      </Svg>
    </View>
  );
}
