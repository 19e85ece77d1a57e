import List from 'lucide-react-native/icons/list';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { FloatingPill } from '../../components/FloatingPill';
import { formatCount } from '../../utils/text';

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
  return visibleCount > 0 ? (
    <FloatingPill
      icon={List}
      label={`${formatCount(visibleCount, 'find')} here`}
      onPress={onOpenList}
    />
  ) : (
    <FloatingPill icon={Navigation} label="None here · Go to nearest" onPress={onShowNearest} />
  );
}
