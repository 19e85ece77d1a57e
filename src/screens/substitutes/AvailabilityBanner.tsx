import Hourglass from 'lucide-react-native/icons/hourglass';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { formatMoment } from '../../utils/dates';
import type { RequestAvailability } from './useRequestAvailability';

interface AvailabilityBannerProps {
  availability: RequestAvailability;
}

export function AvailabilityBanner({ availability }: AvailabilityBannerProps): ReactElement | null {
  switch (availability.status) {
    case 'available':
      return null;
    case 'offline':
      return (
        <OfflineBanner message="New substitutes need a connection. Recent ones are still here." />
      );
    case 'not_configured':
      return (
        <Banner
          icon={Unplug}
          tone="neutral"
          title="Substitutes aren't set up"
          message="Ask whoever runs your Quayside server to turn them on."
        />
      );
    case 'limit_reached':
      return (
        <Banner
          icon={Hourglass}
          tone="warning"
          title="You've reached the daily limit"
          message={`You can ask again ${formatMoment(availability.resetsAt)}.`}
        />
      );
  }
}
