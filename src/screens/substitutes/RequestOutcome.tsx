import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { getFailureMessage } from '../../services/failureMessages';
import { SuggestionList } from './SuggestionList';
import { SuggestionsSkeleton } from './SuggestionsSkeleton';
import type { SubstituteRequest } from './useSubstituteRequest';

interface RequestOutcomeProps {
  request: SubstituteRequest;
  isAvailable: boolean;
}

export function RequestOutcome({ request, isAvailable }: RequestOutcomeProps): ReactElement | null {
  const { result, failure, isLoading, submit } = request;
  if (isLoading) {
    return <SuggestionsSkeleton />;
  }
  // While requests are unavailable, the banner above the form already gives the reason.
  if (failure && isAvailable) {
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title="No substitutes this time"
        message={getFailureMessage(failure)}
        action={{ label: 'Retry', onPress: submit }}
      />
    );
  }
  return result && <SuggestionList result={result} onRetry={isAvailable ? submit : undefined} />;
}
