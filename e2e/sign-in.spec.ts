import { openSettings, pressButton, requestEmailCode } from './accountSteps';
import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';

test('signs a new chef up with the emailed code and asks for a name once', async ({
  page,
  phone,
  backend,
}) => {
  const address = createEmailAddress();
  await phone.open();

  await requestEmailCode(page, ` ${address.toUpperCase()} `);
  await page.getByLabel('6-digit code').fill(await backend.readSignInCode(address));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Noa Test');
  await pressButton(page, 'Continue');

  await expect(page.getByText(`Signed in as ${address}`)).toBeVisible();
  await phone.restart();
  await expect(page.getByRole('button', { name: 'Create fleet' })).toBeVisible();
});

test('returns a member to the Map after a wrong code and then the right one', async ({
  page,
  phone,
  backend,
  chef,
}) => {
  const address = String(chef.user.email);
  await phone.open();
  await requestEmailCode(page, address);
  const code = await backend.readSignInCode(address);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByText('No finds yet — log the first one')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`signs in with ${provider}`, async ({ page, phone }) => {
    await phone.open();

    await pressButton(page, `Continue with ${provider}`);
    await pressButton(page, /Noa Test/);

    await expect(page.getByRole('heading', { name: 'Find your fleet' })).toBeVisible();
  });
}

test('revokes the session on sign-out', async ({ page, phone, chef }) => {
  await phone.open(chef);
  await openSettings(page);

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect
    .poll(async () => (await chef.http.get('/me', { validateStatus: null })).status)
    .toBe(401);
});
