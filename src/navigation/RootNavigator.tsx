import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAdapters } from '../adapters/DeviceAdapters';
import { useNoticeToasts } from '../hooks/useNoticeToasts';
import { AboutScreen } from '../screens/about/AboutScreen';
import { PrivacyScreen } from '../screens/about/PrivacyScreen';
import { ReportScreen } from '../screens/about/ReportScreen';
import { FindDetailScreen } from '../screens/detail/FindDetailScreen';
import { MediaViewerScreen } from '../screens/detail/MediaViewerScreen';
import { FindEditorScreen } from '../screens/editor/FindEditorScreen';
import { FleetCreatedScreen } from '../screens/fleet/FleetCreatedScreen';
import { FleetSettingsScreen } from '../screens/fleet/FleetSettingsScreen';
import { FleetSetupScreen } from '../screens/fleet/FleetSetupScreen';
import { LocationPickerScreen } from '../screens/location/LocationPickerScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DisplayNameScreen } from '../screens/sign-in/DisplayNameScreen';
import { EmailCodeScreen } from '../screens/sign-in/EmailCodeScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { FindSubstitutesScreen } from '../screens/substitutes/FindSubstitutesScreen';
import { UploadsScreen } from '../screens/uploads/UploadsScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsRestored, selectUser } from '../store/slices/session';
import { selectIsFleetNew } from '../store/thunks/fleetActions';
import { restoreSession } from '../store/thunks/session';
import type { RootState } from '../store/types';
import { useTheme } from '../theme/ThemeProvider';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** By default iOS 26 goes back on any rightward drag, which conflicts with maps and carousels. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREENS_BY_STAGE = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </>
  ),
  withoutName: <Stack.Screen name="DisplayName" component={DisplayNameScreen} />,
  withoutFleet: <Stack.Screen name="FleetSetup" component={FleetSetupScreen} />,
  withNewFleet: <Stack.Screen name="FleetCreated" component={FleetCreatedScreen} />,
  member: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FindEditor" component={FindEditorScreen} />
      <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
      <Stack.Screen name="FindDetail" component={FindDetailScreen} />
      <Stack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="FindSubstitutes" component={FindSubstitutesScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Screen name="FleetSettings" component={FleetSettingsScreen} />
    </>
  ),
};

function selectStage(state: RootState): keyof typeof SCREENS_BY_STAGE {
  const user = selectUser(state);
  if (!user) {
    return 'signedOut';
  }
  if (!user.isProfileComplete) {
    return 'withoutName';
  }
  if (!user.fleetId) {
    return 'withoutFleet';
  }
  return selectIsFleetNew(state) ? 'withNewFleet' : 'member';
}

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, scheme],
  );
}

export function RootNavigator(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { systemUi } = useAdapters();
  const { showBoundary } = useErrorBoundary();
  const isRestored = useAppSelector(selectIsRestored);
  const stage = useAppSelector(selectStage);
  const navigationTheme = useNavigationTheme();
  useNoticeToasts();

  useEffect(() => {
    if (!isRestored) {
      dispatch(restoreSession()).catch(showBoundary);
    }
  }, [dispatch, isRestored, showBoundary]);

  if (!isRestored) {
    return null;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => void systemUi.hideSplashScreen()}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {SCREENS_BY_STAGE[stage]}
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
