import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../DeviceAdapters';
import { connectivity } from './connectivity';
import { files } from './files';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { Image, imageCache } from './Image';
import { imageResizer } from './imageResizer';
import { MapView } from './MapView';
import { mediaPicker } from './mediaPicker';
import { createPermissions } from './permissions';
import { sharing } from './sharing';
import { createSocialSignIn } from './socialSignIn';
import { systemUi } from './systemUi';
import { VideoPlayer } from './VideoPlayer';

export const nativeAdapters: DeviceAdapters = {
  MapView,
  Image,
  VideoPlayer,
  imageCache,
  mediaPicker,
  imageResizer,
  files,
  storage: createAsyncStorage('quayside'),
  geolocation,
  permissions: createPermissions(),
  connectivity,
  sharing,
  socialSignIn: createSocialSignIn(),
  haptics,
  systemUi,
};
