import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../../../src/adapters/DeviceAdapters';
import { MapView } from '../map/MapView';
import { getRootElement } from '../rootElement';
import { files } from './files';
import { imageResizer } from './imageResizer';
import { mediaPicker } from './mediaPicker';
import { Image, imageCache, VideoPlayer } from './mediaViews';
import { permissions } from './permissions';
import { connectivity, geolocation } from './sensors';
import { sharing } from './sharing';
import { socialSignIn } from './socialSignIn';

export const browserAdapters: DeviceAdapters = {
  MapView,
  Image,
  VideoPlayer,
  imageCache,
  mediaPicker,
  imageResizer,
  files,
  storage: createAsyncStorage('quayside'),
  geolocation,
  permissions,
  connectivity,
  sharing,
  socialSignIn,
  haptics: { playFeedback: () => undefined },
  systemUi: {
    hideSplashScreen: async () => getRootElement().setAttribute('data-ready', ''),
    setAppearance: theme => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  },
};
