import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { useAdapters } from '../adapters/DeviceAdapters';
import { ToastProvider } from '../components/Toast';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useAppSelector } from '../store/hooks';
import { selectThemePreference } from '../store/slices/session';
import { ThemeProvider } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';

/** Applies the theme and hosts what floats above every screen: sheets, toasts and recovery. */
export function AppShell(): ReactElement {
  const { systemUi } = useAdapters();
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => systemUi.setAppearance(preference), [preference, systemUi]);

  return (
    <ThemeProvider scheme={preference === 'system' ? systemScheme : preference}>
      <ErrorBoundary
        FallbackComponent={RecoveryScreen}
        onError={() => void systemUi.hideSplashScreen()}
      >
        <ToastProvider>
          <BottomSheetModalProvider>
            <RootNavigator />
          </BottomSheetModalProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
