import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import type { LogbookTab } from '../../navigation/routes';
import { TAB_LABELS, TABS } from './tabs';
import type { MatchCounts } from './useLogbook';

interface NoMatchesProps {
  tab: LogbookTab;
  matchCounts: MatchCounts;
  onClear: () => void;
}

export function NoMatches({ tab, matchCounts, onClear }: NoMatchesProps): ReactElement {
  const otherMatches = TABS.filter(other => matchCounts[other] > 0)
    .map(other => `${matchCounts[other]} in ${TAB_LABELS[other]}`)
    .join(' and ');
  return (
    <EmptyState
      illustration={<IconCircle icon={SearchX} size={72} />}
      title={otherMatches ? `No matches in ${TAB_LABELS[tab]}` : 'No matches'}
      message={
        otherMatches
          ? `You have ${otherMatches}.`
          : 'Try fewer words, another spelling or another category.'
      }
      action={{ label: 'Clear search and filter', variant: 'secondary', onPress: onClear }}
    />
  );
}
