import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['selection', 'selection'],
])('plays %s as %s', (type, expected) => {
  haptics.playFeedback(type);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
