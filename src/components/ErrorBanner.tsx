import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';

interface ErrorBannerProps {
  message: string | undefined;
}

/** Renders nothing without a message. */
export function ErrorBanner({ message }: ErrorBannerProps): ReactElement | null {
  useAnnouncement(message);
  return message ? <Banner icon={CircleAlert} tone="danger" title={message} /> : null;
}
