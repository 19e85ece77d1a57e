import {
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type { MediaPicker, PickedFile, PickResult } from '../media';

const FAILURE_STATUSES = {
  camera_unavailable: 'unavailable',
  permission: 'permission_denied',
  others: 'failed',
} as const satisfies Record<ErrorCode, PickResult['status']>;

/** Returns null for an asset that the system could not export. */
function parseAsset({ uri, width, height, duration }: Asset): PickedFile | null {
  if (!uri || !width || !height) {
    return null;
  }
  // `type` is unreliable on both platforms, and only a video has a duration.
  const kind = duration === undefined ? 'photo' : 'video';
  return { uri, kind, width, height, durationSec: duration ?? null };
}

function parseResponse({ didCancel, errorCode, assets = [] }: ImagePickerResponse): PickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: FAILURE_STATUSES[errorCode] };
  }
  const files = assets.flatMap(asset => parseAsset(asset) ?? []);
  return files.length > 0 && files.length === assets.length
    ? { status: 'picked', files }
    : { status: 'failed' };
}

export const mediaPicker: MediaPicker = {
  takePhoto: () =>
    launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }).then(parseResponse),

  recordVideo: durationLimitSec =>
    launchCamera({
      mediaType: 'video',
      durationLimit: durationLimitSec,
      presentationStyle: 'fullScreen',
    }).then(parseResponse),

  pickFromGallery: selectionLimit =>
    launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit,
      // iOS then exports JPEG and H.264, which every phone in the fleet can show.
      assetRepresentationMode: 'compatible',
    }).then(parseResponse),
};
