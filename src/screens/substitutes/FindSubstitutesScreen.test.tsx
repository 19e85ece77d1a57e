import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test-utils/editorDriver';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario } from '../../../test-utils/scenario';
import { preferencesChanged } from '../../store/slices/preferences';

async function openFromFind(scenario, fields) {
  const find = scenario.addFind({ ingredient: 'Buttermilk', ...fields });
  const app = await renderApp(scenario);
  app.store.dispatch(preferencesChanged({ hasAiConsent: true }));
  await app.navigate('FindSubstitutes', { findId: find.id });
  return find;
}

describe("Save to the find's notes", () => {
  it("appends to the availability notes of the chef's own find", async () => {
    const scenario = await createScenario();
    const find = await openFromFind(scenario, { notesAvailability: 'Saturdays only.' });

    await pressButton("Save to the find's notes");
    await scenario.waitUntilIdle();

    expect(find.notesAvailability).toMatch(
      /^Saturdays only\.\n\nSubstitutes for Buttermilk:\n• Kefir/,
    );
  });

  it('saves a private note when the notes have no room', async () => {
    const scenario = await createScenario();
    const find = await openFromFind(scenario, { notesAvailability: 'x'.repeat(990) });

    await pressButton("Save to the find's notes");
    await screen.findByText('Saved as your private note on this find.');

    expect(find.notesAvailability).toBe('x'.repeat(990));
  });

  it("saves a private note on another chef's find", async () => {
    const scenario = await createScenario();
    const find = await openFromFind(scenario, {
      authorId: scenario.addMember({ displayName: 'Second Chef' }).id,
    });

    await pressButton("Save to the find's notes");
    await screen.findByText('Saved as your private note on this find.');

    expect(scenario.database.substituteResults[0].result.findId).toBe(find.id);
  });
});
