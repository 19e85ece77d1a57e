import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import type { LogbookTab } from '../../navigation/routes';
import type { LogbookFilter } from '../../utils/logbookSearch';
import { TAB_LABELS, TABS } from './tabs';
import type { MatchCounts } from './useLogbook';

interface NoMatchesProps {
  filter: LogbookFilter;
  matchCounts: MatchCounts;
  onClear: () => void;
  onTabChange: (tab: LogbookTab) => void;
}

function describeFilter({ words, category }: LogbookFilter): { hint: string; clearLabel: string } {
  if (!category) {
    return { hint: 'Try fewer words or another spelling.', clearLabel: 'Clear the search' };
  }
  return words.length > 0
    ? { hint: 'Try fewer words or another category.', clearLabel: 'Clear search and filter' }
    : { hint: 'Try another category.', clearLabel: 'Clear the filter' };
}

export function NoMatches({
  filter,
  matchCounts,
  onClear,
  onTabChange,
}: NoMatchesProps): ReactElement {
  const { hint, clearLabel } = describeFilter(filter);
  const matchingTabs = TABS.filter(tab => matchCounts[tab] > 0);
  const [firstTab] = matchingTabs;
  const describeMatches = (tab: LogbookTab): string => `${matchCounts[tab]} in ${TAB_LABELS[tab]}`;

  if (!firstTab) {
    return (
      <EmptyState
        illustration={<IconCircle icon={SearchX} size={56} />}
        title="No matches"
        message={hint}
        action={{ label: clearLabel, variant: 'secondary', onPress: onClear }}
      />
    );
  }
  return (
    <>
      <EmptyState
        illustration={<IconCircle icon={SearchX} size={56} />}
        title="No matches here"
        message={`You have ${matchingTabs.map(describeMatches).join(' and ')}.`}
        action={{
          label: `Show ${describeMatches(firstTab)}`,
          variant: 'secondary',
          onPress: () => onTabChange(firstTab),
        }}
      />
      <Button label={clearLabel} variant="plain" onPress={onClear} className="-mt-5" />
    </>
  );
}
