import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buildFind } from '../../../test-utils/factories';
import { startSyncScenario } from '../../../test-utils/startStore';
import { EMPTY_FILTER } from './findFilter';
import { useMapFinds } from './useMapFinds';

it('is not empty in any render once the first finds have arrived', async () => {
  const { store } = await startSyncScenario();
  const renderedValues = [];
  const { rerender } = renderHook(
    finds => {
      const input = { finds, filter: EMPTY_FILTER, viewport: null, selectedFindId: null };
      renderedValues.push(useMapFinds(input).isEmpty);
    },
    { initialProps: [], wrapper: props => <Provider store={store} {...props} /> },
  );

  rerender([buildFind()]);

  expect(renderedValues).toEqual([true, false, false]);
});
