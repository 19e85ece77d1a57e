import { type ComponentType, createContext, useContext } from 'react';
import type { FileSystem, KeyValueStorage } from './files';
import type { MapViewProps } from './map';
import type { ImageCache, ImageProps, ImageResizer, MediaPicker, VideoPlayerProps } from './media';
import type {
  Connectivity,
  Geolocation,
  Haptics,
  Permissions,
  Sharing,
  SocialSignIn,
  SystemUi,
} from './system';

/** What only a phone can do. The entry point passes an implementation to `App`. */
export interface DeviceAdapters {
  MapView: ComponentType<MapViewProps>;
  Image: ComponentType<ImageProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  imageCache: ImageCache;
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
  files: FileSystem;
  storage: KeyValueStorage;
  geolocation: Geolocation;
  permissions: Permissions;
  connectivity: Connectivity;
  sharing: Sharing;
  socialSignIn: SocialSignIn;
  haptics: Haptics;
  systemUi: SystemUi;
}

export interface AppConfig {
  /** The API's absolute base address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

interface AppEnvironment {
  adapters: DeviceAdapters;
  config: AppConfig;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

function useAppEnvironment(): AppEnvironment {
  const environment = useContext(AppEnvironmentContext);
  if (!environment) {
    throw new Error('AppEnvironmentContext has no provider above this component.');
  }
  return environment;
}

export function useAdapters(): DeviceAdapters {
  return useAppEnvironment().adapters;
}

export function useAppConfig(): AppConfig {
  return useAppEnvironment().config;
}
