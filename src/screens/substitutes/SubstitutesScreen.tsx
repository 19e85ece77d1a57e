import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { Typography } from '../../components/Typography';
import { useSubstituteHistory } from '../../hooks/useSubstituteHistory';
import { SubstitutesLayout } from './SubstitutesLayout';
import { useRequestAvailability } from './useRequestAvailability';
import { useSubstituteRequest } from './useSubstituteRequest';

export function SubstitutesScreen(): ReactElement {
  const request = useSubstituteRequest('');
  const availability = useRequestAvailability();
  const history = useSubstituteHistory();
  const isUnused =
    history.results.length === 0 && !history.isLoading && !request.isLoading && !request.failure;

  return (
    <SubstitutesLayout
      request={request}
      availability={availability}
      recentResults={history.results}
      title={
        <Typography role="heading" variant="display" className="pt-3">
          Substitutes
        </Typography>
      }
    >
      {isUnused && (
        <EmptyState
          illustration={<IconCircle icon={ArrowLeftRight} size={64} />}
          title="Not in this port?"
          message="Get three to five alternatives, with why each works and how much to use."
        />
      )}
    </SubstitutesLayout>
  );
}
