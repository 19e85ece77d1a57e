import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/slices/connection';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message: string;
  isFloating?: boolean;
}

/** Renders nothing while online. */
export function OfflineBanner(bannerProps: OfflineBannerProps): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Banner icon={WifiOff} tone="warning" title="Offline" {...bannerProps} />
  ) : null;
}
