import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemUi } from '../system';

export const systemUi: SystemUi = {
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  setAppearance: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
