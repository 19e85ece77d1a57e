import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Typography } from '../../components/Typography';
import type { Visit } from '../../services/apiTypes';
import { formatCount } from '../../utils/text';
import { ExpandableList } from './ExpandableList';
import type { VisitActions } from './useVisitActions';
import { VisitRow } from './VisitRow';

interface VisitsSectionProps {
  visits: Visit[];
  actions: VisitActions;
}

export function VisitsSection({ visits, actions }: VisitsSectionProps): ReactElement {
  const chefCount = new Set(visits.map(visit => visit.userId)).size;
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Typography role="heading" variant="title">
          Visits
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {visits.length > 0
            ? `${formatCount(visits.length, 'visit')} by ${formatCount(chefCount, 'chef')}`
            : 'No visits yet'}
        </Typography>
      </View>
      {visits.length === 0 && (
        <Typography variant="bodySmall" color="textSecondary">
          At the stand? Confirm your visit, so the fleet knows it is still there.
        </Typography>
      )}
      <ExpandableList
        items={visits}
        noun="visit"
        renderItem={visit => (
          <VisitRow key={visit.id} visit={visit} onEdit={() => actions.edit(visit.visitDate)} />
        )}
      />
      {!actions.todaysVisit && (
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Typography variant="caption" color="textSecondary">
            Came and couldn't find it?
          </Typography>
          <Chip
            label="It wasn't there"
            icon={CircleOff}
            onPress={() => actions.record('not_found')}
          />
        </View>
      )}
    </View>
  );
}
