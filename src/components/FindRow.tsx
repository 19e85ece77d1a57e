import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Find } from '../services/apiTypes';
import { useAppSelector } from '../store/hooks';
import { selectSyncState } from '../store/selectors/syncStates';
import { describeFreshness } from '../utils/freshness';
import { formatPrice } from '../utils/price';
import { Badge } from './Badge';
import { FindSourceLine } from './FindSourceLine';
import { FindThumbnail } from './FindThumbnail';
import { HighlightedText } from './HighlightedText';
import { describeSyncState } from './syncStateDisplay';
import { Typography } from './Typography';

interface FindRowProps {
  find: Find;
  /** Leads the last line, such as a date or a distance. */
  detail?: string;
  /** Highlighted in the ingredient and the supplier. */
  searchWords?: string[];
  onPress: (findId: string) => void;
  /** Shown under the last line. */
  children?: ReactNode;
}

function StatusLine({ find, detail }: Pick<FindRowProps, 'find' | 'detail'>): ReactElement | null {
  const syncState = useAppSelector(state => selectSyncState(state, find.id));
  const [latestVisit] = find.visits;
  if (syncState) {
    return (
      <View className="flex-row">
        <Badge {...describeSyncState(syncState)} />
      </View>
    );
  }
  if (!detail && !latestVisit) {
    return null;
  }
  return (
    <Typography variant="caption" color="textSecondary">
      {detail}
      {detail && latestVisit ? ' · ' : null}
      {latestVisit && (
        <Typography
          variant="caption"
          color={latestVisit.outcome === 'found' ? 'success' : 'warning'}
        >
          {describeFreshness(latestVisit)}
        </Typography>
      )}
    </Typography>
  );
}

export function FindRow({
  find,
  detail,
  searchWords = [],
  onPress,
  children,
}: FindRowProps): ReactElement {
  const price = formatPrice(find);
  return (
    <Pressable
      role="button"
      onPress={() => onPress(find.id)}
      className="flex-row gap-3 py-3 active:opacity-70"
    >
      <FindThumbnail category={find.category} media={find.media} size={64} />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography
            variant="heading"
            numberOfLines={searchWords.length > 0 ? undefined : 2}
            className="shrink"
          >
            <HighlightedText text={find.ingredient} words={searchWords} isSerif />
          </Typography>
          {price ? <Typography variant="captionStrong">{price}</Typography> : null}
        </View>
        <FindSourceLine find={find} searchWords={searchWords} />
        <StatusLine find={find} detail={detail} />
        {children}
      </View>
    </Pressable>
  );
}
