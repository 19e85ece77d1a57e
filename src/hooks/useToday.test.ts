import { act, renderHook } from '@testing-library/react-native';
import { createScenario } from '../../test-utils/scenario';
import { useToday } from './useToday';

it('returns the new date when the app is resumed after midnight', async () => {
  const { device } = await createScenario();
  jest.useFakeTimers({ now: new Date(2027, 1, 3, 23), doNotFake: ['nextTick', 'setImmediate'] });
  const { result } = await renderHook(useToday);

  jest.setSystemTime(new Date(2027, 1, 4, 7));
  await act(() => device.setAppState('active'));

  expect(result.current).toBe('2027-02-04');
});
