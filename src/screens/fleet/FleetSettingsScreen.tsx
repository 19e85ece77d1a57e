import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFleet } from '../../store/slices/fleet';
import { refreshAccount } from '../../store/thunks/session';
import { FleetDetails } from './FleetDetails';

function FleetPlaceholder(): ReactElement {
  return (
    <>
      <OfflineBanner message="Your fleet appears here when you reconnect." />
      <Skeleton label="Loading your fleet">
        <View className="gap-4">
          <SkeletonBlock className="h-9 w-48 rounded-input" />
          <SkeletonBlock className="h-48 rounded-card" />
          <SkeletonBlock className="h-14 rounded-card" />
        </View>
      </Skeleton>
    </>
  );
}

export function FleetSettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const fleet = useAppSelector(selectFleet);

  // The change feed does not report who has joined or left.
  useEffect(() => void dispatch(refreshAccount()), [dispatch]);

  return (
    <Screen header={<ScreenHeader title="Fleet settings" />}>
      {fleet ? <FleetDetails fleet={fleet} /> : <FleetPlaceholder />}
    </Screen>
  );
}
