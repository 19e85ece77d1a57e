import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectLastSyncedAt } from '../../store/slices/findCache';
import { formatMoment } from '../../utils/dates';
import { useIsCompact } from './useIsCompact';

/** Says why the map may be incomplete: the phone is offline, or the first sync is running. */
export function SyncBanner(): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const isCompact = useIsCompact();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);

  if (isOffline) {
    const reassurance = isCompact ? '' : '\nNew finds are sent when you reconnect.';
    const message = lastSyncedAt
      ? `Last synced ${formatMoment(lastSyncedAt)}.${reassurance}`
      : "Your fleet's finds arrive when you reconnect. You can still log your own.";
    return <OfflineBanner isFloating message={message} />;
  }
  return lastSyncedAt ? null : (
    <Banner
      isFloating
      icon={CloudDownload}
      tone="primary"
      title="Getting your fleet's finds"
      message="They stay on this phone for when you're at sea."
    />
  );
}
