import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function DeletedFind(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <View className="grow justify-center pb-16">
        <EmptyState
          illustration={<IconCircle icon={MapPinOff} tone="neutral" />}
          title="This find has been deleted"
          message="It is no longer on the fleet's map or in your logbook."
          action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
        />
      </View>
    </Screen>
  );
}
