import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  RefreshControl,
  View,
} from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useToday } from '../../hooks/useToday';
import type { LogbookTab } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import type { LogbookFilter } from '../../utils/logbookSearch';
import { getRowKey, getRowType, type LogbookRow } from './logbookRows';
import { LogbookRowView } from './LogbookRowView';
import type { LogbookDownload } from './useLogbookDownload';

const GUTTER = 20;
/** With it on, a new first row would be inserted out of sight above the old one. */
const NO_POSITION_ANCHORING = { disabled: true };

/** Rows differ in height and are measured only when drawn, so a pixel offset alone would drift. */
interface ScrollPosition {
  index: number;
  viewOffset: number;
  /** The position means nothing in the results of another filter. */
  filter: LogbookFilter;
}

interface LogbookListProps {
  tab: LogbookTab;
  rows: LogbookRow[];
  filter: LogbookFilter;
  download: LogbookDownload;
  header: ReactElement;
  emptyState: ReactElement;
}

interface TabListProps extends LogbookListProps {
  /** Outlives the list, which is mounted anew for each tab. */
  scrollPositions: Map<LogbookTab, ScrollPosition>;
}

function TabList(props: TabListProps): ReactElement {
  const { tab, rows, filter, scrollPositions, download, header, emptyState } = props;
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const listRef = useRef<FlashListRef<LogbookRow>>(null);
  const filterRef = useRef(filter);
  const [initialPosition] = useState(() => {
    const position = scrollPositions.get(tab);
    return position?.filter === filter && position.index < rows.length ? position : undefined;
  });
  useScrollToTop(listRef);

  useEffect(() => {
    if (filterRef.current !== filter) {
      filterRef.current = filter;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [filter]);

  const storePosition = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const list = listRef.current;
    if (list && rows.length > 0) {
      const index = list.getFirstVisibleIndex();
      const rowTop = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
      scrollPositions.set(tab, { index, viewOffset: nativeEvent.contentOffset.y - rowTop, filter });
    }
  };

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<LogbookRow>) => (
      <LogbookRowView row={item} searchWords={filter.words} />
    ),
    [filter],
  );

  return (
    <FlashList
      ref={listRef}
      testID="logbook-list"
      data={rows}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      initialScrollIndex={initialPosition?.index}
      initialScrollIndexParams={initialPosition}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      onScroll={storePosition}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomClearance + GUTTER }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl
          refreshing={download.isRefreshing}
          onRefresh={download.refresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

/**
 * A navigator can collapse a hidden screen, where a mounted FlashList would measure its rows as
 * empty and lose its offset. Mounting it again restores the stored position.
 */
export function LogbookList(props: LogbookListProps): ReactElement {
  // Rows are memoised, so a new date must mount them again to correct "Today".
  const listKey = `${props.tab}/${useToday()}`;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [scrollPositions] = useState(() => new Map<LogbookTab, ScrollPosition>());
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setIsCollapsed(nativeEvent.layout.height === 0)}
    >
      {!isCollapsed && <TabList key={listKey} scrollPositions={scrollPositions} {...props} />}
    </View>
  );
}
