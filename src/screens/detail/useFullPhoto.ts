import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import type { MediaSource } from '../../adapters/media';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';

export interface PhotoProblem {
  label: string;
  icon: LucideIcon;
  isRetryable: boolean;
}

const PROBLEMS = {
  offline: { label: 'Full photo needs a connection', icon: WifiOff, isRetryable: false },
  held: { label: 'Tap to load the full photo', icon: Download, isRetryable: true },
  failed: { label: "Couldn't load. Tap to retry", icon: RotateCw, isRetryable: true },
} satisfies Record<string, PhotoProblem>;

export interface FullPhoto {
  isRequested: boolean;
  /** Why the full photo is not shown. Null while it is loading or loaded. */
  problem: PhotoProblem | null;
  onError: () => void;
}

/** Tracks the loading of a full photo that the chef has asked for `requestCount` times. */
export function useFullPhoto(mediaId: string, requestCount: number): FullPhoto {
  const isRequested = requestCount > 0;
  const source = useMediaSource(mediaId, 'full', isRequested);
  const isOffline = useAppSelector(selectIsOffline);
  const [failure, setFailure] = useState<{ source: MediaSource; requestCount: number }>();

  // Reconnecting or lifting the media hold changes `source`, which also clears the failure.
  const hasFailed = failure?.source === source && failure.requestCount === requestCount;
  const onlineProblem = source.isCacheOnly ? PROBLEMS.held : PROBLEMS.failed;
  const problem = isOffline ? PROBLEMS.offline : onlineProblem;

  return {
    isRequested,
    problem: hasFailed ? problem : null,
    onError: () => setFailure({ source, requestCount }),
  };
}
