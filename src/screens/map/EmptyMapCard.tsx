import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CategoryFan } from '../../components/CategoryFan';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { useAppSelector } from '../../store/hooks';
import { selectHasSynced } from '../../store/slices/findCache';
import { selectFleet } from '../../store/slices/fleet';
import { shadows } from '../../theme/shadows';
import { useIsCompact } from './useIsCompact';

interface EmptyMapCardProps {
  /** True when the fleet has finds and the filter hides them all. */
  isFiltered: boolean;
  onLogFind: () => void;
  onClearFilter: () => void;
}

/** Renders nothing before the first sync, when it is unknown whether the fleet has finds. */
export function EmptyMapCard({
  isFiltered,
  onLogFind,
  onClearFilter,
}: EmptyMapCardProps): ReactElement | null {
  const hasSynced = useAppSelector(selectHasSynced);
  const fleetName = useAppSelector(state => selectFleet(state)?.name ?? 'your fleet');
  const isCompact = useIsCompact();
  if (!isFiltered && !hasSynced) {
    return null;
  }
  return (
    <View
      className={clsx(
        'shrink rounded-card border border-floating-border bg-surface',
        !isCompact && 'mx-4',
      )}
      style={shadows.floating}
    >
      <ScrollView alwaysBounceVertical={false}>
        {isFiltered ? (
          <EmptyState
            illustration={isCompact ? undefined : <IconCircle icon={SearchX} size={64} />}
            title="No finds match"
            message="Nothing your fleet has logged fits this search and filter."
            action={{ label: 'Show all finds', variant: 'secondary', onPress: onClearFilter }}
          />
        ) : (
          <EmptyState
            illustration={isCompact ? undefined : <CategoryFan />}
            title="No finds yet — log the first one"
            message={`Everything you log appears here for every chef in ${fleetName}.`}
            action={{ label: 'Log a find', icon: Plus, onPress: onLogFind }}
          />
        )}
      </ScrollView>
    </View>
  );
}
