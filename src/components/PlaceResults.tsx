import Anchor from 'lucide-react-native/icons/anchor';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlaceResult, PlaceSearch } from '../hooks/usePlaceSearch';
import { formatCount } from '../utils/text';
import { Banner } from './Banner';
import { Card } from './Card';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { OfflineBanner } from './OfflineBanner';
import { SectionLabel } from './SectionLabel';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Typography } from './Typography';

interface PlaceResultsProps {
  search: PlaceSearch;
  onPlacePress: (place: PlaceResult) => void;
}

/** The ports section of a search, in each of its states. */
export function PlaceResults({ search, onPlacePress }: PlaceResultsProps): ReactElement | null {
  const { status, places } = search;
  if (status === 'idle' && places.length === 0) {
    return null;
  }
  return (
    <View className="gap-2">
      <SectionLabel>{status === 'idle' ? "Your fleet's ports" : 'Ports and towns'}</SectionLabel>
      {places.length > 0 && (
        <ListGroup>
          {places.map(place => (
            <ListRow
              key={`${place.label}/${place.lat}/${place.lng}`}
              icon={place.findCount ? Anchor : MapPin}
              label={place.label}
              description={place.findCount ? formatCount(place.findCount, 'find') : undefined}
              onPress={() => onPlacePress(place)}
            />
          ))}
        </ListGroup>
      )}
      {places.length === 0 && (status === 'found' || status === 'offline') && (
        <Card role="status" className="gap-0.5 px-4 py-3">
          <Typography variant="label">No place found</Typography>
          <Typography variant="caption" color="textSecondary">
            Check the spelling, or try the nearest town.
          </Typography>
        </Card>
      )}
      {status === 'loading' && (
        <Skeleton label="Searching places">
          <SkeletonBlock className="h-14 rounded-card" />
        </Skeleton>
      )}
      {status === 'offline' && (
        <OfflineBanner message="Only places where your fleet has logged a find can be searched." />
      )}
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title="Couldn't search places"
          message={search.failureMessage}
          action={{ label: 'Retry', onPress: search.retry }}
        />
      )}
    </View>
  );
}
