import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` and does not leave the screen. */
export function useHardwareBack(isActive: boolean, onBack: () => void): void {
  // Android calls the newest listener first, so a new `onBack` must not subscribe again.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
