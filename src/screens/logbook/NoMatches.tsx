import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { TAB_LABELS, TABS } from './tabs';
import type { MatchCounts } from './useLogbook';

interface NoMatchesProps {
  matchCounts: MatchCounts;
  onClear: () => void;
}

export function NoMatches({ matchCounts, onClear }: NoMatchesProps): ReactElement {
  const otherMatches = TABS.filter(tab => matchCounts[tab] > 0)
    .map(tab => `${matchCounts[tab]} in ${TAB_LABELS[tab]}`)
    .join(' and ');
  return (
    <EmptyState
      illustration={<IconCircle icon={SearchX} size={56} />}
      title={otherMatches ? 'No matches here' : 'No matches'}
      message={
        otherMatches
          ? `You have ${otherMatches}.`
          : 'Try fewer words, another spelling or another category.'
      }
      action={{ label: 'Clear search and filter', variant: 'secondary', onPress: onClear }}
    />
  );
}
