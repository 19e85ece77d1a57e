import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { selectSessionEndReason } from '../../store/slices/session';

const BANNERS_BY_REASON = {
  signedOut: null,
  expired: {
    icon: LockKeyhole,
    title: 'You have been signed out',
    message: 'Unsent work is kept on this phone. Sign in to the same account to send it.',
  },
  deleted: { icon: Check, title: 'Your account has been deleted' },
};

export function SessionEndBanner(): ReactElement | null {
  const reason = useAppSelector(selectSessionEndReason);
  const banner = reason && BANNERS_BY_REASON[reason];
  useAnnouncement(banner?.title);
  return banner && <Banner tone="primary" {...banner} />;
}
