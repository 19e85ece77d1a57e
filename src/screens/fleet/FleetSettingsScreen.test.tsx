import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { pressButton } from '../../../test-utils/editorDriver';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario, type Scenario } from '../../../test-utils/scenario';

async function openFleetSettings(scenario: Scenario) {
  const app = await renderApp(scenario);
  await app.navigate('FleetSettings', undefined);
  await scenario.waitUntilIdle();
}

async function pressInSheet(title: string, name: string) {
  const sheet = await screen.findByLabelText(title);
  await userEvent.press(within(sheet).getByRole('button', { name }));
}

it('lists each member with their role and number of finds', async () => {
  const scenario = await createScenario();
  scenario.addFind({ authorId: scenario.addMember().id });

  await openFleetSettings(scenario);

  expect(screen.getByText('Owner · 0 finds')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Other Chef' })).toHaveTextContent(/Member · 1 find$/);
});

it("shows a member none of the owner's controls", async () => {
  const scenario = await createScenario({ role: 'member' });
  scenario.addMember();

  await openFleetSettings(scenario);

  expect(screen.getByRole('button', { name: 'Leave fleet' })).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /code|Rename|Transfer|Delete|Other Chef/ }),
  ).toEqual([]);
});

it('renames the fleet', async () => {
  await openFleetSettings(await createScenario());

  await pressButton('Rename fleet');
  fireEvent.changeText(await screen.findByLabelText('Fleet name'), ' Southern Cross ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Southern Cross' })).toBeOnTheScreen();
});

it('shares the new code after replacing it', async () => {
  const scenario = await createScenario();
  const oldCode = scenario.fleet.inviteCode;
  await openFleetSettings(scenario);

  await pressButton('Make a new code');
  await pressInSheet('Make a new code?', 'Make a new code');
  await scenario.waitUntilIdle();
  await pressButton('Share code');

  expect(scenario.fleet.inviteCode).not.toBe(oldCode);
  expect(scenario.device.adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(scenario.fleet.inviteCode),
  );
});

it('deletes the fleet only after the confirmation word is typed', async () => {
  const scenario = await createScenario();
  await openFleetSettings(scenario);
  await pressButton('Delete fleet');

  await pressInSheet('Delete North Star?', 'Delete fleet');
  await scenario.waitUntilIdle();
  expect(scenario.database.fleets).toHaveLength(1);
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');
  await pressInSheet('Delete North Star?', 'Delete fleet');

  expect(await screen.findByText('You have left North Star')).toBeOnTheScreen();
  expect(scenario.database.fleets).toEqual([]);
});

it('offers the logbook export before leaving', async () => {
  const scenario = await createScenario({ role: 'member' });
  scenario.addFind();
  await openFleetSettings(scenario);

  await pressButton('Leave fleet');
  await pressButton('Export my logbook');
  await scenario.waitUntilIdle();

  expect(screen.getByText(/Your finds stay with the fleet under your name/)).toBeOnTheScreen();
  expect(scenario.device.adapters.sharing.shareFile).toHaveBeenCalled();
});

it('shows in the sheet why leaving failed', async () => {
  const scenario = await createScenario({ role: 'member' });
  await openFleetSettings(scenario);
  scenario.network.dropRequests('DELETE /fleets/*/members/*');

  await pressButton('Leave fleet');
  await pressInSheet('Leave North Star?', 'Leave fleet');

  expect(await screen.findByText(/Can't reach Quayside/)).toBeOnTheScreen();
});

it('disables changes offline and still shares the code', async () => {
  const scenario = await createScenario();
  await openFleetSettings(scenario);

  scenario.device.setConnected(false);

  expect(await screen.findByText('Changes to the fleet need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rename fleet' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share code' })).toBeEnabled();
});
