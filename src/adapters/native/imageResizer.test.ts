import Resizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const resizedImage = { uri: 'file:///cache/out.jpg', width: 1536, height: 2048 };

beforeEach(() => Resizer.createResizedImage.mockResolvedValue({ ...resizedImage, size: 9000 }));

it('resolves to the output file and its dimensions', async () => {
  expect(await imageResizer.resizeToJpeg('file:///in.heic', 2048, 80)).toEqual(resizedImage);
});

it('drops metadata and never enlarges', async () => {
  await imageResizer.resizeToJpeg('file:///in.heic', 2048, 80);

  const [keepMetadata, options] = Resizer.createResizedImage.mock.lastCall.slice(-2);
  expect(keepMetadata).toBe(false);
  expect(options).toEqual({ mode: 'contain', onlyScaleDown: true });
});
