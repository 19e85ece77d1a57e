import FastImage from '@d11/react-native-fast-image';
import { render, screen } from '@testing-library/react-native';
import { Image, imageCache } from './Image';

jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(() => null, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
);

const source = { uri: 'https://api.example.com/a', headers: { Authorization: 'Bearer token' } };

it.each([
  [false, 'immutable'],
  [true, 'cacheOnly'],
])('passes the headers, and isCacheOnly %s as cache %s', (isCacheOnly, cache) => {
  render(<Image source={{ ...source, isCacheOnly }} resizeMode="cover" />);

  expect(screen.UNSAFE_getByType(FastImage).props.source).toEqual({ ...source, cache });
});

it('clears both caches', async () => {
  await imageCache.clear();

  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});
