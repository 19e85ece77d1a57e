import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CategoryTile } from '../../components/CategoryTile';
import type { Find } from '../../services/apiTypes';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/themes';
import { MediaCarousel } from './MediaCarousel';

const MEDIA_HEIGHT_RATIO = 0.38;
/** Below the status bar. */
const CATEGORY_BAND_HEIGHT = 84;

/** Includes the strip that the rounded top of the page covers. */
export function useHeroHeight({ media }: Find): number {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return media.length > 0
    ? Math.round(height * MEDIA_HEIGHT_RATIO)
    : top + CATEGORY_BAND_HEIGHT + radius.sheet;
}

export function FindHero({ find }: { find: Find }): ReactElement {
  const height = useHeroHeight(find);
  const { top } = useSafeAreaInsets();
  const { background } = useTheme().getCategoryTint(find.category);
  if (find.media.length > 0) {
    // An edit can remove the current slide, so a new set of media starts from the first.
    return (
      <MediaCarousel key={find.media.map(({ id }) => id).join()} find={find} height={height} />
    );
  }
  return (
    <View style={{ height, paddingTop: top, backgroundColor: background }}>
      <CategoryTile category={find.category} iconSize={52} className="flex-1 pb-7" />
    </View>
  );
}
