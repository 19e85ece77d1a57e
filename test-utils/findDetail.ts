import { screen, userEvent } from '@testing-library/react-native';
import type { Find } from '../src/services/apiTypes';
import { renderApp } from './renderApp';
import { createScenario } from './scenario';

export async function openFind(getFields: (userId: string) => Partial<Find> = () => ({})) {
  const scenario = await createScenario();
  const find = scenario.addFind(getFields(scenario.user.id));
  const app = await renderApp(scenario);
  await app.navigate('FindDetail', { findId: find.id });
  await screen.findByRole('button', { name: 'Confirm visit' });
  await scenario.waitUntilIdle();
  return { scenario, find, app };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
