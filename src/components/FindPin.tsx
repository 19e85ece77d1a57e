import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../adapters/map';
import type { Find } from '../services/apiTypes';
import type { SyncState } from '../store/selectors/syncStates';
import { shadows } from '../theme/shadows';
import { useTheme } from '../theme/ThemeProvider';
import { getToneTint } from '../theme/tones';
import { FindThumbnail } from './FindThumbnail';
import { Icon } from './Icon';
import { describeSyncState } from './syncStateDisplay';
import { Typography } from './Typography';

const DIAMETER = 48;
const SELECTED_DIAMETER = 64;
const RING_WIDTH = 3;
const TIP_HEIGHT = 7;
/** Phones clip a marker to its box, so the box includes the shadow and the badge. */
const SHADOW_MARGIN = 4;
const BADGE_MARGIN = 13;
const MAX_EXACT_COUNT = 999;

export interface PinAppearance {
  find: Pick<Find, 'category' | 'media'>;
  /** The number of finds in a cluster, of which `find` is the one pictured. */
  findCount?: number;
  isSelected?: boolean;
  syncState?: SyncState;
}

function getDiameter({ isSelected }: PinAppearance): number {
  return isSelected ? SELECTED_DIAMETER : DIAMETER;
}

export function getPinSize(appearance: PinAppearance): MapMarker['size'] {
  const { findCount = 1, syncState } = appearance;
  const diameter = getDiameter(appearance);
  const sideMargin = findCount > 1 || syncState ? BADGE_MARGIN : SHADOW_MARGIN;
  return { width: diameter + 2 * sideMargin, height: diameter + TIP_HEIGHT + SHADOW_MARGIN };
}

function CountBadge({ count, ringColor }: { count: number; ringColor: string }): ReactElement {
  return (
    <View
      className="absolute right-0 top-0 h-[26px] min-w-[26px] items-center justify-center rounded-pill border-2 bg-primary px-1"
      style={{ borderColor: ringColor }}
    >
      <Typography variant="badge" color="onPrimary" allowFontScaling={false}>
        {count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count}
      </Typography>
    </View>
  );
}

function SyncBadge({ syncState }: { syncState: SyncState }): ReactElement {
  const { icon, tone } = describeSyncState(syncState);
  const { foreground, background } = getToneTint(useTheme(), tone);
  return (
    <View
      className="absolute left-1 top-0.5 h-6 w-6 items-center justify-center rounded-pill border"
      style={{ backgroundColor: background, borderColor: foreground }}
    >
      <Icon icon={icon} size={14} customColor={foreground} />
    </View>
  );
}

interface FindPinProps extends PinAppearance {
  onImageLoad?: () => void;
}

/** A find's cover photo or category icon in a ring, with its tip at the bottom centre. */
export function FindPin({ onImageLoad, ...appearance }: FindPinProps): ReactElement {
  const { find, findCount = 1, isSelected, syncState } = appearance;
  const { colors, scheme } = useTheme();
  const paleColor = scheme === 'dark' ? colors.text : colors.surface;
  const ringColor = isSelected ? colors.accent : paleColor;

  return (
    <View
      collapsable={false}
      className="items-center justify-end"
      style={[getPinSize(appearance), { paddingBottom: TIP_HEIGHT }]}
    >
      <View
        className="absolute bottom-1 h-3.5 w-3.5 rotate-45 self-center rounded-sm"
        style={[shadows.raised, { backgroundColor: ringColor }]}
      />
      <View
        className="rounded-pill"
        style={[shadows.raised, { backgroundColor: ringColor, padding: RING_WIDTH }]}
      >
        <FindThumbnail
          category={find.category}
          media={find.media}
          size={getDiameter(appearance) - 2 * RING_WIDTH}
          className="rounded-pill"
          onImageLoad={onImageLoad}
        />
      </View>
      {findCount > 1 && (
        <CountBadge
          count={findCount}
          ringColor={scheme === 'dark' ? colors.mapLand : colors.surface}
        />
      )}
      {syncState && <SyncBadge syncState={syncState} />}
    </View>
  );
}
