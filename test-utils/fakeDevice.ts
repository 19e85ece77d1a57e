import { randomBytes } from 'node:crypto';
import { AppState, type AppStateStatus } from 'react-native';
import type { DeviceAdapters } from '../src/adapters/DeviceAdapters';
import type { PickedFile, PickResult } from '../src/adapters/media';
import type { PermissionName, PermissionStatus, PositionResult } from '../src/adapters/system';
import { ANTIBES } from './factories';
import { FakeFileSystem } from './fakeFileSystem';
import type { FakeNetwork } from './fakeNetwork';
import { FakeStorage } from './fakeStorage';
import { FakeImage, FakeMapView, FakeVideoPlayer } from './fakeViews';

const PHOTO = { kind: 'photo', width: 4032, height: 3024, durationSec: null } as const;
const VIDEO = { kind: 'video', width: 1280, height: 720, durationSec: 12 } as const;

/** A phone. Every adapter function other than storage and files is a `jest.fn`. */
export function createFakeDevice(network: FakeNetwork) {
  const files = new FakeFileSystem(network);
  const storage = new FakeStorage();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  const permissionStatuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    camera: 'granted',
  };

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });

  const createPickedFile = ({
    byteSize = 1000,
    ...fields
  }: Partial<PickedFile> & { byteSize?: number } = {}): PickedFile => ({
    ...(fields.kind === 'video' ? VIDEO : PHOTO),
    uri: files.createTemporaryFile(randomBytes(byteSize)),
    ...fields,
  });
  const createPicker = (kind: PickedFile['kind']) =>
    jest.fn(async (): Promise<PickResult> => ({
      status: 'picked',
      files: [createPickedFile({ kind })],
    }));

  const adapters = {
    MapView: FakeMapView,
    Image: FakeImage,
    VideoPlayer: FakeVideoPlayer,
    files,
    storage,
    imageCache: { clear: jest.fn(async () => undefined) },
    mediaPicker: {
      takePhoto: createPicker('photo'),
      recordVideo: createPicker('video'),
      pickFromGallery: createPicker('photo'),
    },
    imageResizer: {
      resizeToJpeg: jest.fn(async (uri: string, maxEdge: number) => ({
        uri: files.createTemporaryFile(files.readUri(uri)),
        width: maxEdge,
        height: Math.round((maxEdge * PHOTO.height) / PHOTO.width),
      })),
    },
    geolocation: {
      getCurrentPosition: jest.fn(async (): Promise<PositionResult> =>
        permissionStatuses.location === 'granted'
          ? { status: 'located', position: ANTIBES, accuracyMeters: 8 }
          : { status: 'permission_denied' },
      ),
    },
    permissions: {
      getStatus: jest.fn(async (name: PermissionName) => permissionStatuses[name]),
      request: jest.fn(async (name: PermissionName) => {
        permissionStatuses[name] = permissionStatuses[name] === 'denied' ? 'denied' : 'granted';
        return permissionStatuses[name];
      }),
      openSystemSettings: jest.fn(async () => undefined),
    },
    connectivity: {
      subscribe: (listener: (isConnected: boolean) => void) => {
        connectivityListeners.add(listener);
        listener(network.isConnected);
        return () => void connectivityListeners.delete(listener);
      },
    },
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      openDirections: jest.fn(async () => undefined),
    },
    socialSignIn: {
      providers: ['apple', 'google'],
      requestCredential: jest.fn(async provider => ({ provider, idToken: 'test-id-token' })),
    },
    haptics: { playFeedback: jest.fn() },
    systemUi: { hideSplashScreen: jest.fn(async () => undefined), setAppearance: jest.fn() },
  } satisfies DeviceAdapters;

  return {
    adapters,
    files,
    storage,
    permissionStatuses,
    createPickedFile,
    /** Switches airplane mode. */
    setConnected: (isConnected: boolean): void => {
      network.isConnected = isConnected;
      connectivityListeners.forEach(listener => listener(isConnected));
    },
    setAppState: (state: AppStateStatus): void => {
      AppState.currentState = state;
      appStateListeners.forEach(listener => listener(state));
    },
  };
}
