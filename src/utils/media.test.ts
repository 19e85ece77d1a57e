import { formatByteSize, formatDuration } from './media';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [640_000, '640 KB'],
  [999_999, '1.0 MB'],
  [18_400_000, '18.4 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

it.each([
  [4.4, '0:04'],
  [59.6, '1:00'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
