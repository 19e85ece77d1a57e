export interface MediaSource {
  /** An API address, or a local URI from `FileSystem.getUri`. */
  uri: string;
  headers?: Record<string, string>;
  /** Shows a remote image only if it is already cached, and otherwise reports an error. */
  isCacheOnly?: boolean;
}

/** The image fills its parent. */
export interface ImageProps {
  source: MediaSource;
  resizeMode: 'cover' | 'contain';
  onLoad?: () => void;
  onError?: () => void;
}

/** The player fills its parent, shows the platform's controls and starts playing when mounted. */
export interface VideoPlayerProps {
  source: MediaSource;
  onError: () => void;
}

export interface ImageCache {
  clear: () => Promise<void>;
}

/** A temporary file, which the system may delete at any time. */
export interface PickedFile {
  uri: string;
  kind: 'photo' | 'video';
  width: number;
  height: number;
  durationSec: number | null;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' | 'permission_denied' | 'unavailable' | 'failed' };

export interface MediaPicker {
  takePhoto: () => Promise<PickResult>;
  recordVideo: (durationLimitSec: number) => Promise<PickResult>;
  /** Offers photos and videos. `selectionLimit` is at least 1. */
  pickFromGallery: (selectionLimit: number) => Promise<PickResult>;
}

export interface ResizedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Writes a temporary upright JPEG without metadata. It never enlarges. `quality` is 0 to 100. */
  resizeToJpeg: (uri: string, maxEdge: number, quality: number) => Promise<ResizedImage>;
}
