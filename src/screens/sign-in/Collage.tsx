import type { ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import bread from '../../../assets/images/bread.jpg';
import cheese from '../../../assets/images/cheese.jpg';
import chillies from '../../../assets/images/chillies.jpg';
import lemons from '../../../assets/images/lemons.jpg';
import limes from '../../../assets/images/limes.jpg';
import olives from '../../../assets/images/olives.jpg';
import sardines from '../../../assets/images/sardines.jpg';
import spices from '../../../assets/images/spices.jpg';
import tomatoes from '../../../assets/images/tomatoes.jpg';
import { BackgroundFade } from '../../components/BackgroundFade';
import { radius } from '../../theme/themes';

const ROWS = [
  [chillies, cheese, limes],
  [olives, sardines, bread],
  [tomatoes, lemons, spices],
];
const TILE_TO_WINDOW_WIDTH_RATIO = 0.42;
/** The top is partly covered so that the status bar stays legible. */
const FADE_STOPS = [
  { offset: 0, opacity: 0.7 },
  { offset: 0.22, opacity: 0 },
  { offset: 0.6, opacity: 0 },
  { offset: 0.98, opacity: 1 },
];

/** Fills its parent with tilted market pictures that fade into the background. */
export function Collage(): ReactElement {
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
      <BackgroundFade stops={FADE_STOPS} />
    </View>
  );
}
