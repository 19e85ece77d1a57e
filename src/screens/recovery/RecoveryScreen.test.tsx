import { screen } from '@testing-library/react-native';
import { pressButton, renderEditor, typeText } from '../../../test-utils/editorDriver';
import { createScenario } from '../../../test-utils/scenario';

/** Types an ingredient, then opens the location picker while its map throws on render. */
async function causeRenderErrorInEditor() {
  const scenario = await createScenario();
  const app = await renderEditor(scenario);
  typeText('Ingredient', 'Saffron');
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const mapView = jest.spyOn(scenario.device.adapters, 'MapView').mockImplementation(() => {
    throw new Error('MapView failed to render');
  });
  await pressButton(/^Change location/);
  await screen.findByText('Something went wrong');
  mapView.mockRestore();
  return app;
}

it('keeps the draft through a render error and Try again', async () => {
  await causeRenderErrorInEditor();

  await pressButton('Try again');
  await pressButton(/Finish your draft/);

  expect(await screen.findByLabelText('Ingredient')).toHaveDisplayValue('Saffron');
});

it('keeps the draft through a render error and a restart', async () => {
  const app = await causeRenderErrorInEditor();

  await app.restart();
  await pressButton(/Finish your draft/);

  expect(await screen.findByLabelText('Ingredient')).toHaveDisplayValue('Saffron');
});
