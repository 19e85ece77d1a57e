import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import bread from '../../../assets/images/bread.jpg';
import cheese from '../../../assets/images/cheese.jpg';
import chillies from '../../../assets/images/chillies.jpg';
import lemons from '../../../assets/images/lemons.jpg';
import limes from '../../../assets/images/limes.jpg';
import olives from '../../../assets/images/olives.jpg';
import sardines from '../../../assets/images/sardines.jpg';
import spices from '../../../assets/images/spices.jpg';
import tomatoes from '../../../assets/images/tomatoes.jpg';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/themes';

const ROWS = [
  [chillies, cheese, limes],
  [olives, sardines, bread],
  [tomatoes, lemons, spices],
];
const TILE_TO_WINDOW_WIDTH_RATIO = 0.42;

/** Fills its parent with tilted market pictures that fade into the background. */
export function Collage(): ReactElement {
  const { background } = useTheme().colors;
  const tileSize = useWindowDimensions().width * TILE_TO_WINDOW_WIDTH_RATIO;
  const tileStyle = { width: tileSize, height: tileSize, borderRadius: radius.sheet };

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-end overflow-hidden">
      <View className="-mb-3 -rotate-[8deg] gap-2.5">
        {ROWS.map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2.5">
            {row.map((source, columnIndex) => (
              <Image key={columnIndex} source={source} style={tileStyle} />
            ))}
          </View>
        ))}
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="collage-fade" x1="0" y1="0" x2="0" y2="1">
            {/* The top is veiled so that the status bar stays legible. */}
            <Stop offset="0" stopColor={background} stopOpacity={0.7} />
            <Stop offset="0.22" stopColor={background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#collage-fade)" />
      </Svg>
    </View>
  );
}
