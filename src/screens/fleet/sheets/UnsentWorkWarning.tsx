import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../store/hooks';
import { selectUnsentCount } from '../../../store/selectors/syncStates';
import { formatCount } from '../../../utils/text';

export function UnsentWorkWarning(): ReactElement | null {
  const unsentCount = useAppSelector(selectUnsentCount);
  return unsentCount > 0 ? (
    <Banner
      icon={CloudOff}
      tone="warning"
      title={`You have ${formatCount(unsentCount, 'unsent item')}`}
      message="Unsent finds are kept as drafts. Unsent visits and deletions are dropped."
    />
  ) : null;
}
