import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { startSyncScenario } from '../../../test-utils/startStore';
import { useRemoval } from './useRemoval';

it('runs the action once when its button is tapped twice', async () => {
  const { store } = await startSyncScenario();
  const { result } = renderHook(useRemoval, {
    wrapper: props => <Provider store={store} {...props} />,
  });
  const action = jest.fn();
  act(() =>
    result.current.requestRemoval({ title: 'Discard?', message: '', actionLabel: 'Yes', action }),
  );

  act(() => result.current.sheetProps.actions[0].onPress());
  act(() => result.current.sheetProps.actions[0].onPress());

  expect(action).toHaveBeenCalledTimes(1);
});
