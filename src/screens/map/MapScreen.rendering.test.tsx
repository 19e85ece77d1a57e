import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import Supercluster from 'supercluster';
import { pressButton } from '../../../test-utils/editorDriver';
import { ANTIBES } from '../../../test-utils/factories';
import { FakeMapView } from '../../../test-utils/fakeViews';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { uploadProgressed } from '../../store/slices/transfers';

/** Returns the spies of the map's renders and of clustering, both at zero calls. */
async function renderObservedMap(prepare) {
  const scenario = await createScenario();
  const renderMapView = jest.fn(FakeMapView);
  scenario.device.adapters.MapView = props =>
    props.isStatic ? FakeMapView(props) : renderMapView(props);
  scenario.addFind();
  const app = await renderApp(scenario);
  await screen.findByRole('button', { name: '1 find here' });
  await prepare?.();
  await scenario.waitUntilIdle();
  renderMapView.mockClear();
  const loadClusters = jest.spyOn(Supercluster.prototype, 'load').mockClear();
  return { scenario, app, renderMapView, loadClusters };
}

it('neither renders nor clusters while the chef types in the editor', async () => {
  const { scenario, renderMapView, loadClusters } = await renderObservedMap(() =>
    pressButton('New find'),
  );

  await userEvent.type(await screen.findByLabelText('Ingredient'), 'Sumac');
  await scenario.waitUntilIdle();

  expect(screen.getByDisplayValue('Sumac')).toBeOnTheScreen();
  expect(renderMapView).not.toHaveBeenCalled();
  expect(loadClusters).not.toHaveBeenCalled();
});

it('neither renders nor clusters on upload progress', async () => {
  const { scenario, app, renderMapView, loadClusters } = await renderObservedMap();

  app.store.dispatch(uploadProgressed({ mediaId: 'media', sentByteCount: 1000 }));
  await scenario.waitUntilIdle();

  expect(renderMapView).not.toHaveBeenCalled();
  expect(loadClusters).not.toHaveBeenCalled();
});

it('clusters once after a pan', async () => {
  const { scenario, loadClusters } = await renderObservedMap();

  fireEvent(screen.getByTestId('map'), 'cameraMove', { center: ANTIBES, zoom: 9 });
  await scenario.waitUntilIdle();

  expect(loadClusters).toHaveBeenCalledTimes(1);
});
