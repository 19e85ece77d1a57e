import List from 'lucide-react-native/icons/list';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { FloatingPill } from '../../components/FloatingPill';
import { formatCount } from '../../utils/text';
import { useIsCompact } from './useIsCompact';

interface FindsHerePillProps {
  visibleCount: number;
  onOpenList: () => void;
  onShowNearest: () => void;
}

export function FindsHerePill({
  visibleCount,
  onOpenList,
  onShowNearest,
}: FindsHerePillProps): ReactElement {
  const isCompact = useIsCompact();
  return visibleCount > 0 ? (
    <FloatingPill
      icon={List}
      label={`${formatCount(visibleCount, 'find')} here`}
      onPress={onOpenList}
    />
  ) : (
    <FloatingPill
      icon={Navigation}
      label={isCompact ? 'Go to nearest find' : 'None here · Go to nearest'}
      onPress={onShowNearest}
    />
  );
}
