import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test-utils/editorDriver';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { buildSubstituteResult } from '../../../test-utils/substituteFactories';

async function openFindWithNote() {
  const scenario = await createScenario();
  const { id: findId } = scenario.addFind();
  const result = buildSubstituteResult({ findId, excludedIngredients: ['Nuts'] });
  scenario.database.substituteResults.push({ userId: scenario.user.id, result });
  await (await renderApp(scenario)).navigate('FindDetail', { findId });
}

it('shows its exclusions and the reminder to check labels', async () => {
  await openFindWithNote();

  expect(await screen.findByText('Instead of Buttermilk · No nuts')).toBeOnTheScreen();
  expect(screen.getByText('Always check the label')).toBeOnTheScreen();
});

it('is restored by Undo after its removal', async () => {
  await openFindWithNote();
  await pressButton('Remove these substitutes');
  await screen.findByText('Substitutes removed');
  expect(screen.queryByText('Kefir')).toBeNull();

  await pressButton('Undo');

  expect(await screen.findByText('Kefir')).toBeOnTheScreen();
});
