import {
  openFleetSettings,
  openSettings,
  pressButton,
  pressInSheet,
  requestEmailCode,
  submitFleetName,
  submitInviteCode,
} from '../accountSteps';
import { createEmailAddress } from '../support/Backend';
import { expect, test } from '../support/screenshotFixtures';

const LONGEST_FLEET_NAME = 'Mediterranean and Caribbean Superyacht Galley Brigade Number';
const LONGEST_DISPLAY_NAME = 'Maximiliana Featherstonehaugh-Wolfe Test';

test('sign-in', async ({ page, phone, backend, capture }) => {
  const address = createEmailAddress();
  await phone.open();
  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
  await capture('sign-in', { withSmallScreen: true });

  await requestEmailCode(page, address);
  const code = await backend.readSignInCode(address);
  await page.getByLabel('6-digit code').fill(code.slice(0, 4));
  await capture('code', { withSmallScreen: true });
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await capture('code-wrong');

  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByText('Welcome aboard')).toBeVisible();
  await capture('name');
});

test('sign-in problems', async ({ page, phone, chef, capture }) => {
  await phone.open(undefined, { network: 'airplane' });
  await requestEmailCode(page, 'chef@');
  await capture('sign-in-offline');

  await chef.http.delete('/auth/session');
  await phone.open(chef, { network: 'online' });
  await expect(page.getByText('You have been signed out')).toBeVisible();
  await capture('sign-in-expired');
});

test('fleet setup', async ({ page, phone, backend, capture }) => {
  await phone.open(await backend.createChef());
  await capture('setup', { withSmallScreen: true });

  await pressButton(page, 'Join fleet');
  await submitInviteCode(page, 'K7MQ4XRD');
  await expect(page.getByText('No fleet with that code')).toBeVisible();
  await capture('setup-wrong-code');
  await pressInSheet(page, 'Enter your invite code', 'Close');

  await pressButton(page, 'Create fleet');
  await submitFleetName(page, 'North Star');
  await expect(page.getByText('North Star is ready')).toBeVisible();
  await capture('created', { withSmallScreen: true });
});

test('fleet settings as the owner', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await openFleetSettings(page);
  await capture('fleet-owner', { withSmallScreen: true });

  await pressButton(page, /Bea Test/);
  await capture('fleet-member-actions');
  await pressButton(page, 'Remove from fleet');
  await capture('fleet-remove');
  await pressInSheet(page, 'Remove Bea Test?', 'Cancel');

  await pressButton(page, 'Leave fleet');
  await capture('fleet-owner-leave');
  await pressInSheet(page, 'A fleet needs an owner', 'Transfer ownership');
  await capture('fleet-choose-owner');
  await pressInSheet(page, 'Choose the new owner', 'Close');

  await pressButton(page, 'Delete fleet');
  await capture('fleet-delete');
});

test('fleet settings as a member', async ({ page, phone, seededFleet, capture }) => {
  const { alex, bea } = seededFleet;
  await phone.open(bea);
  await openFleetSettings(page);
  await pressButton(page, 'Leave fleet');
  await capture('fleet-leave');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setDevice({ network: 'airplane' });
  await capture('fleet-offline');

  await alex.http.delete(`/fleets/${alex.user.fleetId}/members/${bea.user.id}`);
  await phone.setDevice({ network: 'online' });
  await expect(page.getByText(/You are no longer in/)).toBeVisible();
  await capture('setup-removed');
});

test('longest names', async ({ page, phone, chef, secondChef, capture }) => {
  await chef.http.patch(`/fleets/${chef.user.fleetId}`, { name: LONGEST_FLEET_NAME });
  await chef.http.patch('/me', { displayName: LONGEST_DISPLAY_NAME });
  await secondChef.http.patch('/me', { displayName: LONGEST_DISPLAY_NAME });
  await phone.open(chef);
  await openSettings(page);
  await expect(page.getByRole('button', { name: LONGEST_FLEET_NAME })).toBeVisible();
  await capture('settings-longest', { withSmallScreen: true });

  await pressButton(page, LONGEST_FLEET_NAME);
  await capture('fleet-longest', { withSmallScreen: true });
});

test('settings', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await openSettings(page);
  await expect(page.getByText('you are the owner')).toBeVisible();
  await capture('settings', { withSmallScreen: true });

  await pressButton(page, 'Edit name');
  await capture('edit-name');
  await pressInSheet(page, 'Edit name', 'Close');

  await pressButton(page, 'Sign out');
  await capture('sign-out');
  await pressInSheet(page, 'Sign out?', 'Cancel');

  await pressButton(page, 'Delete account');
  await capture('delete-account-owner');
});

test('sign out with a draft', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await pressButton(page, 'New find');
  await page.getByRole('textbox', { name: 'Ingredient' }).fill('Saffron');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save draft');
  await phone.setDevice({ network: 'airplane' });
  await openSettings(page);

  await pressButton(page, 'Sign out');
  await expect(page.getByText('You have 1 draft')).toBeVisible();
  await capture('sign-out-draft');
});

test('delete account', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await openSettings(page);
  await pressButton(page, 'Delete account');
  await capture('delete-account');

  await pressButton(page, 'Delete my account');
  await capture('delete-account-confirm');

  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await capture('sign-in-deleted');
});

test('recovery', async ({ page, phone, chef, capture, consoleProblems }) => {
  await phone.open(chef);
  await pressButton(page, 'New find');
  await page.getByRole('textbox', { name: 'Ingredient' }).fill('Saffron');
  // The preview's map calls this constructor as it mounts.
  await page.evaluate(() => Reflect.deleteProperty(window, 'ResizeObserver'));

  await pressButton(page, /^Change location/);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  consoleProblems.splice(0);
  await capture('recovery', { withSmallScreen: true });
});

test('about', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await openSettings(page);
  await pressButton(page, /^About/);
  await capture('about');

  await pressButton(page, /^Privacy$/);
  await capture('privacy');
  await pressButton(page, 'Back');

  await pressButton(page, 'Report a problem');
  await capture('report');
});
