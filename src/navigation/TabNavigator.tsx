import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SearchWarmUp } from '../components/SearchWarmUp';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SubstitutesScreen } from '../screens/substitutes/SubstitutesScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <SearchWarmUp />
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Logbook" component={LogbookScreen} />
        <Tab.Screen name="Substitutes" component={SubstitutesScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </>
  );
}
