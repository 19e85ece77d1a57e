import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test-utils/editorDriver';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario, type Scenario } from '../../../test-utils/scenario';
import { selectFleet } from '../../store/slices/fleet';
import { preferencesChanged } from '../../store/slices/preferences';
import { deleteFind } from '../../store/thunks/writes';

async function openSettings(scenario: Scenario) {
  const app = await renderApp(scenario);
  await app.navigate('Tabs', { screen: 'Settings' });
  return app;
}

function getAiSwitch() {
  return screen.getByRole('switch', { name: /AI suggestions/ });
}

describe('Settings', () => {
  it("changes the name on the profile and in the fleet's member list", async () => {
    const scenario = await createScenario();
    const { store } = await openSettings(scenario);

    await pressButton('Edit name');
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Renamed Chef');
    await pressButton('Save');
    await scenario.waitUntilIdle();

    expect(await screen.findByText('Renamed Chef')).toBeOnTheScreen();
    expect(selectFleet(store.getState())?.members).toMatchObject([{ displayName: 'Renamed Chef' }]);
  });

  it('grants AI consent only through the disclosure', async () => {
    await openSettings(await createScenario());

    await userEvent.press(getAiSwitch());
    await pressButton('Not now');
    expect(getAiSwitch()).not.toBeChecked();
    await userEvent.press(getAiSwitch());
    await pressButton('Allow');

    await waitFor(() => expect(getAiSwitch()).toBeChecked());
  });

  it('withdraws AI consent in one tap', async () => {
    const { store } = await openSettings(await createScenario());
    store.dispatch(preferencesChanged({ hasAiConsent: true }));

    await userEvent.press(await screen.findByRole('switch', { checked: true }));

    await waitFor(() => expect(getAiSwitch()).not.toBeChecked());
  });

  it('counts unsent work in Uploads and in the sign-out warning', async () => {
    const scenario = await createScenario();
    const find = scenario.addFind();
    const { store } = await openSettings(scenario);
    scenario.device.setConnected(false);
    await store.dispatch(deleteFind(find.id));

    expect(await screen.findByText('1 to send')).toBeOnTheScreen();
    await pressButton('Sign out');

    expect(await screen.findByText('You have 1 unsent item')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('leads an owner with members to the fleet first', async () => {
    const scenario = await createScenario();
    scenario.addMember();
    await openSettings(scenario);

    await pressButton('Delete account');
    await screen.findByText('You own North Star');
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
    await pressButton('Open fleet settings');

    expect(await screen.findByRole('button', { name: 'Transfer ownership' })).toBeOnTheScreen();
  });

  it('tells a sole owner that the fleet goes too', async () => {
    await openSettings(await createScenario());

    await pressButton('Delete account');

    expect(await screen.findByText('Your fleet, North Star')).toBeOnTheScreen();
  });

  it('is available to a chef without a fleet', async () => {
    const scenario = await createScenario({ role: 'none' });
    await renderApp(scenario);

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(scenario.database.users).not.toContain(scenario.user);
  });
});

describe('Report', () => {
  it('sends the topic, the subject and the message', async () => {
    const scenario = await createScenario();
    const subject = { topic: 'content', subjectId: scenario.addFind().id } as const;
    await (await renderApp(scenario)).navigate('Report', subject);

    fireEvent.changeText(screen.getByLabelText('What is wrong, and where?'), 'Not food');
    await pressButton('Send report');

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
    expect(scenario.database.reports).toEqual([{ ...subject, message: 'Not food' }]);
    await waitFor(() => expect(screen.queryByText('Report content')).not.toBeOnTheScreen());
  });

  it('keeps the text after a failure, and asks before discarding it', async () => {
    const scenario = await createScenario();
    scenario.network.respondWithError('POST /reports', 502, 'mail_failed');
    await (await renderApp(scenario)).navigate('Report', { topic: 'problem' });
    fireEvent.changeText(screen.getByLabelText('What went wrong?'), 'The map is blank');
    await pressButton('Send report');
    await screen.findByText(/couldn't be sent/);

    await pressButton('Back');
    await pressButton('Keep writing');

    expect(screen.getByLabelText('What went wrong?')).toHaveDisplayValue('The map is blank');
  });
});
