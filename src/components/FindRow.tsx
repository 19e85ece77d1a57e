import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Find } from '../services/apiTypes';
import { useAppSelector } from '../store/hooks';
import { selectSyncState } from '../store/selectors/syncStates';
import { describeFreshness } from '../utils/freshness';
import { formatPrice } from '../utils/price';
import { joinParts } from '../utils/text';
import { Badge } from './Badge';
import { FindThumbnail } from './FindThumbnail';
import { describeSyncState } from './syncStateDisplay';
import { Typography } from './Typography';

interface FindRowProps {
  find: Find;
  /** Leads the last line, such as a date or a distance. */
  detail?: string;
  onPress: (findId: string) => void;
}

export function FindRow({ find, detail, onPress }: FindRowProps): ReactElement {
  const syncState = useAppSelector(state => selectSyncState(state, find.id));
  const [latestVisit] = find.visits;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(find.id)}
      className="flex-row gap-3 py-3 active:opacity-70"
    >
      <FindThumbnail category={find.category} media={find.media} size={64} />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row items-center gap-2">
          <Typography variant="heading" numberOfLines={1} className="flex-1">
            {find.ingredient}
          </Typography>
          <Typography variant="captionStrong">{formatPrice(find)}</Typography>
        </View>
        <Typography variant="caption" color="textSecondary" numberOfLines={1}>
          {joinParts(find.supplierName, find.placeLabel)}
        </Typography>
        {syncState ? (
          <View className="flex-row">
            <Badge {...describeSyncState(syncState)} />
          </View>
        ) : (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {joinParts(detail, latestVisit && describeFreshness(latestVisit))}
          </Typography>
        )}
      </View>
    </Pressable>
  );
}
