import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountActions } from '../../components/AccountActions';
import { Banner } from '../../components/Banner';
import { CategoryFan } from '../../components/CategoryFan';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../store/hooks';
import { selectDeparture } from '../../store/slices/fleet';
import { selectUser } from '../../store/slices/session';
import { describeDeparture } from './departureText';
import { SetupOptions } from './SetupOptions';

export function FleetSetupScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  const departure = useAppSelector(selectDeparture);

  return (
    <Screen>
      {departure && (
        <Banner
          icon={Info}
          tone={departure.wasVoluntary ? 'primary' : 'warning'}
          {...describeDeparture(departure)}
        />
      )}
      <View className="grow justify-center gap-4 py-4">
        <ScreenIntro
          illustration={<CategoryFan />}
          title="Find your fleet"
          message="The chefs in a fleet share their finds on one private map."
        />
        <OfflineBanner message="Joining or creating a fleet needs a connection." />
        <SetupOptions />
      </View>
      <View className="gap-2.5">
        <Typography variant="caption" color="textSecondary" numberOfLines={2}>
          Signed in as {user?.email ?? user?.displayName}
        </Typography>
        <AccountActions />
      </View>
    </Screen>
  );
}
