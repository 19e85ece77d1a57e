import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { FindThumbnail } from '../../components/FindThumbnail';
import { FreshnessBadge } from '../../components/FreshnessBadge';
import { Icon } from '../../components/Icon';
import { describeSyncState } from '../../components/syncStateDisplay';
import { Typography } from '../../components/Typography';
import { useChefPosition } from '../../hooks/useChefPosition';
import type { Find } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectSyncState, type SyncState } from '../../store/selectors/syncStates';
import { FADE_DURATION_MS } from '../../theme/motion';
import { shadows } from '../../theme/shadows';
import { useTheme } from '../../theme/ThemeProvider';
import { CATEGORY_LABELS } from '../../utils/categories';
import { formatDayInSentence } from '../../utils/dates';
import { describeFreshness } from '../../utils/freshness';
import { formatDistance, getDistanceMeters } from '../../utils/geo';
import { formatPrice } from '../../utils/price';
import { getTownName, joinParts } from '../../utils/text';
import { useIsCompact } from './useIsCompact';

const THUMBNAIL_SIZE = 104;
const COMPACT_THUMBNAIL_SIZE = 64;

function StatusBadge({ find, syncState }: { find: Find; syncState?: SyncState }): ReactElement {
  if (syncState) {
    return <Badge {...describeSyncState(syncState)} />;
  }
  return find.visits.length > 0 ? (
    <FreshnessBadge visits={find.visits} />
  ) : (
    <Badge label={`Logged ${formatDayInSentence(find.createdAt)}`} icon={CalendarDays} />
  );
}

interface PreviewCardProps {
  find: Find;
  onPress: (findId: string) => void;
}

export function PreviewCard({ find, onPress }: PreviewCardProps): ReactElement {
  const { foreground } = useTheme().getCategoryTint(find.category);
  const isCompact = useIsCompact();
  const chefPosition = useChefPosition();
  const distance = chefPosition && formatDistance(getDistanceMeters(chefPosition, find));
  const source = find.supplierName ?? getTownName(find.placeLabel);
  const price = formatPrice(find);
  const syncState = useAppSelector(state => selectSyncState(state, find.id));
  const [latestVisit] = find.visits;
  const status = syncState
    ? describeSyncState(syncState).label
    : latestVisit && describeFreshness(latestVisit);

  return (
    <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS)}>
      <Pressable
        testID="preview-card"
        role="button"
        aria-label={`Open ${find.ingredient}`}
        accessibilityHint={joinParts(source, price, distance, status)}
        onPress={() => onPress(find.id)}
        className="flex-row items-center gap-3 rounded-card border border-floating-border bg-surface p-[11px] active:opacity-90"
        style={shadows.floating}
      >
        <FindThumbnail
          category={find.category}
          media={find.media}
          size={isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
        />
        <View className="flex-1 gap-0.5">
          <Typography variant="overline" numberOfLines={1} style={{ color: foreground }}>
            {joinParts(CATEGORY_LABELS[find.category], distance)}
          </Typography>
          <Typography variant="heading" numberOfLines={isCompact ? 1 : 2}>
            {find.ingredient}
          </Typography>
          <View className="flex-row gap-1">
            {source ? (
              <Typography
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                className="shrink"
              >
                {source}
              </Typography>
            ) : null}
            {price ? (
              <Typography
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                className="max-w-full shrink-0"
              >
                {source ? `· ${price}` : price}
              </Typography>
            ) : null}
          </View>
          <View className="flex-row pt-1">
            <StatusBadge find={find} syncState={syncState} />
          </View>
        </View>
        {!isCompact && (
          <View className="-ml-2">
            <Icon icon={ChevronRight} color="textSecondary" />
          </View>
        )}
      </Pressable>
    </Animated.View>
  );
}
