import type { MediaPicker, PickedFile, PickResult } from '../../../src/adapters/media';
import { controlApi } from '../controlApi';
import { MediaChooser, type MediaChooserOptions } from '../system/MediaChooser';
import { showSystemDialog } from '../system/showSystemDialog';
import { permissions } from './permissions';

function describeVideo(uri: string): Promise<PickedFile> {
  const video = document.createElement('video');
  return new Promise((resolve, reject) => {
    video.onloadedmetadata = () => {
      const { videoWidth: width, videoHeight: height, duration: durationSec } = video;
      resolve({ uri, kind: 'video', width, height, durationSec });
    };
    video.onerror = () => reject(video.error);
    video.src = uri;
  });
}

async function describeFile(blob: Blob): Promise<PickedFile> {
  const uri = URL.createObjectURL(blob);
  if (blob.type.startsWith('video/')) {
    return describeVideo(uri);
  }
  const { width, height } = await createImageBitmap(blob);
  return { uri, kind: 'photo', width, height, durationSec: null };
}

async function pickMedia(title: string, options: MediaChooserOptions): Promise<PickResult> {
  const { data: sampleNames } = await controlApi.get<string[]>('/sample-images');
  const blobs = await showSystemDialog<Blob[]>({
    title,
    dismissLabel: 'Cancel',
    renderContent: close => (
      <MediaChooser
        {...options}
        sampleNames={options.accept.includes('image') ? sampleNames : []}
        onChoose={close}
      />
    ),
  });
  if (!blobs) {
    return { status: 'cancelled' };
  }
  return Promise.all(blobs.slice(0, options.selectionLimit).map(describeFile)).then(
    files => ({ status: 'picked', files }),
    () => ({ status: 'failed' }),
  );
}

async function captureMedia(accept: string): Promise<PickResult> {
  return (await permissions.request('camera')) === 'granted'
    ? pickMedia('Camera', { accept, selectionLimit: 1, isMultiple: false })
    : { status: 'permission_denied' };
}

export const mediaPicker: MediaPicker = {
  takePhoto: () => captureMedia('image/*'),
  recordVideo: () => captureMedia('video/*'),
  pickFromGallery: selectionLimit =>
    pickMedia('Photo library', { accept: 'image/*,video/*', selectionLimit, isMultiple: true }),
};
