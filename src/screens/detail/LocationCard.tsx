import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { Card } from '../../components/Card';
import { MapSnippet } from '../../components/MapSnippet';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useChefPosition } from '../../hooks/useChefPosition';
import { useFailureToast } from '../../hooks/useFailureToast';
import type { Find } from '../../services/apiTypes';
import { formatDistance, getDistanceMeters } from '../../utils/geo';

export function LocationCard({ find }: { find: Find }): ReactElement {
  const { sharing } = useAdapters();
  const chefPosition = useChefPosition();
  const reportFailure = useFailureToast();
  const position = { lat: find.lat, lng: find.lng };

  return (
    <Card>
      <View className="h-[136px] overflow-hidden">
        <MapSnippet position={position} find={find} />
      </View>
      <View className="min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5">
        <View className="flex-1">
          <Typography variant="label">{find.placeLabel ?? 'Pinned on the map'}</Typography>
          {chefPosition && (
            <Typography variant="caption" color="textSecondary">
              {formatDistance(getDistanceMeters(chefPosition, position))} from you
            </Typography>
          )}
        </View>
        <TextButton
          label="Directions"
          icon={Navigation}
          onPress={() =>
            reportFailure(sharing.openDirections(position), "Couldn't open a maps app.")
          }
        />
      </View>
    </Card>
  );
}
