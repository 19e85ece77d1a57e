import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const photo = { uri: 'file:///tmp/a.jpg', width: 4032, height: 3024 };
const video = { uri: 'file:///tmp/b.mov', width: 1920, height: 1080 };

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
  [{ assets: [photo, { fileName: 'b.mov' }] }, 'failed'],
])('reports %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await mediaPicker.takePhoto()).toEqual({ status });
});

it('identifies a video by its duration, even one that Android truncates to 0', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [photo, { ...video, duration: 0 }] });

  expect(await mediaPicker.pickFromGallery(2)).toEqual({
    status: 'picked',
    files: [
      { ...photo, kind: 'photo', durationSec: null },
      { ...video, kind: 'video', durationSec: 0 },
    ],
  });
});

it('limits the duration of a recording', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await mediaPicker.recordVideo(30);

  expect(launchCamera.mock.lastCall[0]).toMatchObject({ mediaType: 'video', durationLimit: 30 });
});
