import type { PermissionStatus } from '../../src/adapters/system';
import type { Account } from '../../src/store/slices/session';
import type { Coordinates } from '../../src/utils/geo';

export const API_PATH = '/api';
export const CONTROL_PATH = '/control';
export const NETWORK_COOKIE = 'quayside-network';

/** Under `unreachable` and `unresponsive` the phone still reports a connection. */
export type NetworkState = 'online' | 'slow' | 'unreachable' | 'unresponsive' | 'airplane';

export interface DeviceState {
  network: NetworkState;
  /** Null means that the GPS gets no fix. */
  position: Coordinates | null;
  accuracyMeters: number;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  hasMailNotifications: boolean;
}

/** Applied before the app starts. They travel as URI-encoded JSON in the address's fragment. */
export interface LaunchOptions {
  account?: Account;
  device?: Partial<DeviceState>;
}

declare global {
  interface Window {
    /** Gives Playwright the panel's switches. */
    updateDeviceState: (changes: Partial<DeviceState>) => void;
  }
}
