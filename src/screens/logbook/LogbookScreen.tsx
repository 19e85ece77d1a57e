import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LogbookTab, TabParamList } from '../../navigation/routes';
import { CategoryFilter } from './CategoryFilter';
import { LogbookList, type ScrollPosition } from './LogbookList';
import { LogbookPlaceholder } from './LogbookPlaceholder';
import { LogbookTitle } from './LogbookTitle';
import { NoMatches } from './NoMatches';
import { TAB_LABELS, TABS } from './tabs';
import { useLogbook } from './useLogbook';

export function LogbookScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Logbook'>): ReactElement {
  const tab = route.params?.tab ?? 'finds';
  const logbook = useLogbook(tab);
  const { filter, matchCounts, download } = logbook;
  const [scrollPositions] = useState(() => new Map<LogbookTab, ScrollPosition>());
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isComplete = download.status === 'complete';

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-5 pt-3">
        {/* The title gives way to the results while the keyboard covers half of the screen. */}
        {!isKeyboardVisible && (
          <LogbookTitle subtitle={isComplete ? logbook.totals : 'Not fully downloaded yet'} />
        )}
        <SearchField
          placeholder="Search ingredient, supplier or notes"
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
            onChange={value => navigation.setParams({ tab: value })}
          />
          <CategoryFilter value={filter.category} onChange={logbook.setCategory} />
        </View>
      </View>
      <LogbookList
        key={tab}
        tab={tab}
        rows={logbook.rows}
        filter={filter}
        scrollPositions={scrollPositions}
        download={download}
        header={
          <View className="pt-0.5">
            {isComplete && <OfflineBanner message="Search, notes and export all still work." />}
          </View>
        }
        emptyState={
          matchCounts && isComplete ? (
            <NoMatches tab={tab} matchCounts={matchCounts} onClear={logbook.clearFilter} />
          ) : (
            <LogbookPlaceholder tab={tab} download={download} />
          )
        }
      />
    </View>
  );
}
