import { Appearance } from 'react-native';
import { systemUi } from './systemUi';

jest.mock('react-native-bootsplash', () => ({}));

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s theme as colour scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemUi.setAppearance(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
