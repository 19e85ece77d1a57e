import type { Coordinates } from '../utils/geo';

export type PositionResult =
  | { status: 'located'; position: Coordinates; accuracyMeters: number }
  | { status: 'permission_denied' | 'unavailable' | 'timeout' };

export interface Geolocation {
  /** Resolves with a fresh fix within `timeoutMs`. It never prompts for permission. */
  getCurrentPosition: (timeoutMs: number) => Promise<PositionResult>;
}

export type PermissionName = 'location' | 'camera';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Prompts the user if the system still allows it. */
  request: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}

export interface Connectivity {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

/** The promises also resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Opens the phone's maps app with `destination` as the target. */
  openDirections: (destination: Coordinates) => Promise<void>;
}

export type SocialProvider = 'apple' | 'google';

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  nonce?: string;
  authorizationCode?: string;
  displayName?: string;
}

export interface SocialSignIn {
  /** The providers that this build is configured for on this platform. */
  providers: SocialProvider[];
  /** Resolves to null when the user cancels, and rejects on any other failure. */
  requestCredential: (provider: SocialProvider) => Promise<SocialCredential | null>;
}

export interface Haptics {
  playFeedback: (type: 'success' | 'warning' | 'selection') => void;
}

export interface SystemUi {
  hideSplashScreen: () => Promise<void>;
  /** Applies the theme to system surfaces such as the keyboard and the pickers. */
  setAppearance: (theme: 'system' | 'light' | 'dark') => void;
}
