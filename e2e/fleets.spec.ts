import {
  openFleetSettings,
  pressButton,
  pressInSheet,
  submitFleetName,
  submitInviteCode,
} from './accountSteps';
import { expect, test } from './support/fixtures';

test('shows an 8-character code for a new fleet, then the empty Map', async ({
  page,
  phone,
  backend,
}) => {
  await phone.open(await backend.createChef());

  await pressButton(page, 'Create fleet');
  await submitFleetName(page, 'North Star');

  await expect(page.getByRole('heading', { name: 'North Star is ready' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Invite code' })).toHaveText(/^[A-Z2-9]{8}$/);
  await pressButton(page, 'Open the map');
  await expect(page.getByText('No finds yet — log the first one')).toBeVisible();
});

test("shows the owner's find as a pin to a chef who joins with the code", async ({
  page,
  phone,
  backend,
  chef,
}) => {
  await chef.createFind({ ingredient: 'Menton lemons' });
  const inviteCode = String((await chef.getFleet()).inviteCode).toLowerCase();
  await phone.open(await backend.createChef());

  await pressButton(page, 'Join fleet');
  await submitInviteCode(page, 'AAAAAAAA');
  await expect(page.getByText('No fleet with that code')).toBeVisible();
  await page.getByRole('textbox', { name: 'Invite code' }).click();
  await submitInviteCode(page, ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`);

  await expect(page.getByRole('button', { name: 'Menton lemons, Produce' })).toBeVisible();
});

test('tells a removed member why, and gives the owner a new code to share', async ({
  page,
  phone,
  secondPhone,
  chef,
  secondChef,
}) => {
  const { inviteCode: oldCode } = await chef.getFleet();
  await Promise.all([phone.open(chef), secondPhone.open(secondChef)]);
  await expect(secondPhone.page.getByText(/every chef in North Star/)).toBeVisible();
  await openFleetSettings(page);

  await pressButton(page, /Bea Test/);
  await pressButton(page, 'Remove from fleet');
  await pressInSheet(page, 'Remove Bea Test?', 'Remove');
  await expect(page.getByText('Bea Test was removed')).toBeVisible();
  await pressButton(page, 'Share code');
  await secondPhone.returnToForeground();

  const { inviteCode: newCode } = await chef.getFleet();
  expect(newCode).not.toBe(oldCode);
  expect(await phone.readSharedText()).toContain(newCode);
  await expect(secondPhone.page.getByText('You are no longer in North Star')).toBeVisible();
});

test('leads an owner through a transfer before leaving, and keeps their finds', async ({
  page,
  phone,
  chef,
  secondChef,
}) => {
  await chef.createFind();
  await phone.open(chef);
  await openFleetSettings(page);

  await pressButton(page, 'Leave fleet');
  await pressInSheet(page, 'A fleet needs an owner', 'Transfer ownership');
  await pressInSheet(page, 'Choose the new owner', 'Bea Test');
  await pressInSheet(page, 'Make Bea Test the owner?', 'Transfer ownership');
  await pressInSheet(page, 'Leave North Star?', 'Leave fleet');

  await expect(page.getByText('You have left North Star')).toBeVisible();
  expect(await secondChef.getFleet()).toMatchObject({
    ownerId: secondChef.user.id,
    formerMembers: [{ displayName: 'Alex Test' }],
  });
  expect(await secondChef.listFinds()).toHaveLength(1);
});
