import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import type { Visit } from '../services/apiTypes';
import { describeFreshness } from '../utils/freshness';
import { formatCount, joinParts } from '../utils/text';
import { Badge } from './Badge';

interface FreshnessBadgeProps {
  /** Newest first. */
  visits: Visit[];
  showsVisitCount?: boolean;
}

export function FreshnessBadge({
  visits,
  showsVisitCount,
}: FreshnessBadgeProps): ReactElement | null {
  const [latestVisit] = visits;
  if (!latestVisit) {
    return null;
  }
  const isFound = latestVisit.outcome === 'found';
  return (
    <Badge
      label={joinParts(
        describeFreshness(latestVisit),
        showsVisitCount && formatCount(visits.length, 'visit'),
      )}
      icon={isFound ? BadgeCheck : CircleOff}
      tone={isFound ? 'success' : 'warning'}
    />
  );
}
