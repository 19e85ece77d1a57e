import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../components/IconCircle';
import { Typography } from '../../components/Typography';
import type { LabelStatus } from './usePickedLocation';

const MOVE_HINT = 'Move the map to pin the stall.';
const ZOOM_HINT = 'Search, or tap the map to zoom in.';

const UNLABELLED_TITLES: Record<LabelStatus, string> = {
  known: 'Pinned location',
  unavailable: 'Pinned location',
  loading: 'Finding the town…',
  no_town: 'No town nearby',
};

interface PickedPlaceSummaryProps {
  placeLabel: string | null;
  labelStatus: LabelStatus;
  isZoomedOut: boolean;
}

export function PickedPlaceSummary({
  placeLabel,
  labelStatus,
  isZoomedOut,
}: PickedPlaceSummaryProps): ReactElement {
  const positionHint =
    labelStatus === 'unavailable' ? 'The town is added when the find is sent.' : MOVE_HINT;
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-3 py-1">
      <IconCircle icon={MapPin} size={44} />
      <View className="flex-1">
        <Typography variant="heading" numberOfLines={1}>
          {isZoomedOut ? 'Where is the find?' : (placeLabel ?? UNLABELLED_TITLES[labelStatus])}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {isZoomedOut ? ZOOM_HINT : positionHint}
        </Typography>
      </View>
    </View>
  );
}
