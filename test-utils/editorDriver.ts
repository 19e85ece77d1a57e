import { fireEvent, screen } from '@testing-library/react-native';
import { selectDraftsById } from '../src/store/slices/drafts';
import { startEditDraft } from '../src/store/thunks/drafts';
import { renderApp } from './renderApp';
import type { Scenario } from './scenario';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function fillRequiredFields() {
  typeText('Ingredient', 'Saffron');
  fireEvent.press(screen.getByRole('radio', { name: 'Spice' }));
}

/** Starts the app and opens the editor, on a new find or on the find `findId`. */
export async function renderEditor(scenario: Scenario, findId?: string) {
  const app = await renderApp(scenario);
  if (findId) {
    app.store.dispatch(startEditDraft(findId));
    await app.navigate('FindEditor', { draftId: findId });
  } else {
    await pressButton('New find');
    await scenario.waitUntilIdle();
  }
  return { ...app, listDrafts: () => Object.values(selectDraftsById(app.store.getState())) };
}
