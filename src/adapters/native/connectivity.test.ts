import NetInfo from '@react-native-community/netinfo';
import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(notify => notify({ isConnected }));
  const listener = jest.fn();

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
