import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAdapters } from '../../../adapters/DeviceAdapters';
import { Banner } from '../../../components/Banner';
import {
  MAX_MEDIA_COUNT,
  MAX_VIDEO_DURATION_SEC,
  MAX_VIDEO_MEBIBYTES,
} from '../../../store/thunks/draftMedia';
import type { PickFailure } from './useMediaPicker';

const TEXT_ONLY_MESSAGE = 'You can still log it as text only.';

function describeFailure(failure: PickFailure): { title: string; message: string } {
  const isGallery = failure.source === 'gallery';
  switch (failure.reason) {
    case 'permission_denied':
      return {
        title: `${isGallery ? 'Photo' : 'Camera'} access is off`,
        message: TEXT_ONLY_MESSAGE,
      };
    case 'unavailable':
      return {
        title: `The ${isGallery ? 'gallery' : 'camera'} isn't available`,
        message: TEXT_ONLY_MESSAGE,
      };
    case 'video_too_long':
      return {
        title: `That video is ${failure.durationSec} seconds long`,
        message: `Videos can be up to ${MAX_VIDEO_DURATION_SEC} seconds. Trim it and add it again.`,
      };
    case 'video_too_large':
      return {
        title: 'That video is too large',
        message: `Videos can be up to ${MAX_VIDEO_MEBIBYTES} MB. Trim it and add it again.`,
      };
    case 'too_many':
      return {
        title: 'Not everything fitted',
        message: `A find can have up to ${MAX_MEDIA_COUNT} photos and videos.`,
      };
    case 'failed':
      return {
        title: "Couldn't add that file",
        message: 'It may be damaged, or your phone may be out of space.',
      };
  }
}

interface PickFailureBannerProps {
  failure: PickFailure;
  onDismiss: () => void;
}

export function PickFailureBanner({ failure, onDismiss }: PickFailureBannerProps): ReactElement {
  const { permissions } = useAdapters();
  const isDenied = failure.reason === 'permission_denied';
  return (
    <Banner
      {...describeFailure(failure)}
      icon={isDenied ? CameraOff : CircleAlert}
      tone="warning"
      action={
        isDenied
          ? { label: 'Settings', onPress: () => void permissions.openSystemSettings() }
          : { label: 'OK', onPress: onDismiss }
      }
    />
  );
}
