import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import type { ApiFailure } from '../../../services/apiFailure';
import { formatMoment } from '../../../utils/dates';

interface AnalysisFailureBannerProps {
  failure: ApiFailure;
  /** Omitted while a retry cannot succeed. */
  onRetry?: () => void;
}

export function AnalysisFailureBanner({
  failure,
  onRetry,
}: AnalysisFailureBannerProps): ReactElement {
  const { code, retryAt } = failure;
  if (code === 'daily_limit_reached') {
    return (
      <Banner
        icon={Hourglass}
        tone="warning"
        title="You've used today's photo analyses"
        message={`They start again ${retryAt ? formatMoment(retryAt) : 'tomorrow'}. Until then, fill in the details yourself.`}
      />
    );
  }
  if (code === 'ai_not_configured') {
    return (
      <Banner
        icon={Info}
        tone="neutral"
        title="Photo analysis isn't set up"
        message="Your Quayside server doesn't offer it yet. Fill in the details yourself."
      />
    );
  }
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title="Couldn't read this photo"
      message={
        code === 'unreachable'
          ? 'No answer came in time. You can fill in the details yourself.'
          : 'You can fill in the details yourself.'
      }
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
