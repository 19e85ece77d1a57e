import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LogbookTab, TabParamList } from '../../navigation/routes';
import { CategoryFilter } from './CategoryFilter';
import { LogbookList } from './LogbookList';
import { LogbookPlaceholder } from './LogbookPlaceholder';
import { LogbookTitle } from './LogbookTitle';
import { NoMatches } from './NoMatches';
import { TAB_LABELS, TABS } from './tabs';
import { useLogbook } from './useLogbook';

const SEARCH_LABEL = 'Search ingredient, supplier or notes';
/** A smaller window gets the compact layout. In points at the normal font scale. */
const MIN_REGULAR_WINDOW = { width: 375, height: 640 };

export function LogbookScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Logbook'>): ReactElement {
  const tab = route.params?.tab ?? 'finds';
  const logbook = useLogbook(tab);
  const { filter, matchCounts, download } = logbook;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const { width, height, fontScale } = useWindowDimensions();
  const isTitleHidden =
    isKeyboardVisible || (logbook.query !== '' && height / fontScale < MIN_REGULAR_WINDOW.height);
  const selectTab = (value: LogbookTab): void => navigation.setParams({ tab: value });
  const isComplete = download.status === 'complete';

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-5 pt-3">
        {!isTitleHidden && (
          <LogbookTitle subtitle={isComplete ? logbook.totals : 'Not fully downloaded yet'} />
        )}
        <SearchField
          aria-label={SEARCH_LABEL}
          placeholder={
            width / fontScale < MIN_REGULAR_WINDOW.width ? 'Search your logbook' : SEARCH_LABEL
          }
          value={logbook.query}
          onChangeText={logbook.setQuery}
        />
        <View className="gap-2">
          <SegmentedControl
            label="Logbook sections"
            role="tab"
            options={TABS.map(value => ({
              value,
              label: TAB_LABELS[value],
              count: matchCounts?.[value],
            }))}
            value={tab}
            onChange={selectTab}
          />
          <CategoryFilter value={filter.category} onChange={logbook.setCategory} />
        </View>
      </View>
      <LogbookList
        tab={tab}
        rows={logbook.rows}
        filter={filter}
        download={download}
        header={
          <View className="pt-1">
            {isComplete && <OfflineBanner message="Search, notes and export all still work." />}
          </View>
        }
        emptyState={
          matchCounts && isComplete ? (
            <NoMatches
              filter={filter}
              onTabChange={selectTab}
              matchCounts={matchCounts}
              onClear={logbook.clearFilter}
            />
          ) : (
            <LogbookPlaceholder tab={tab} download={download} />
          )
        }
      />
    </View>
  );
}
