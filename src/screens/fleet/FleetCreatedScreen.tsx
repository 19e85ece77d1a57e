import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFleet } from '../../store/slices/fleet';
import { acknowledgeNewFleet } from '../../store/thunks/fleetActions';
import { InviteCode } from './InviteCode';
import { ShareCodeButton } from './ShareCodeButton';

export function FleetCreatedScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const fleet = useAppSelector(selectFleet);
  if (!fleet) {
    return null;
  }

  return (
    <Screen
      footer={
        <>
          <ShareCodeButton fleet={fleet} />
          <Button label="Open the map" onPress={() => dispatch(acknowledgeNewFleet())} />
        </>
      }
    >
      <View className="grow justify-center gap-4 pt-2">
        <ScreenIntro
          illustration={<IconCircle icon={Sailboat} size={104} />}
          title={`${fleet.name} is ready`}
          message="Chefs who join with this code see your finds, and you see theirs."
        />
        <Card className="p-4">
          <InviteCode code={fleet.inviteCode} />
        </Card>
      </View>
    </Screen>
  );
}
