import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';

test('shows an arriving sign-in code in a phone-sized window', async ({ page, phone, backend }) => {
  const address = createEmailAddress();
  await phone.open(undefined, { hasMailNotifications: true });

  await page.getByRole('textbox', { name: 'Email' }).fill(address);
  await page.getByRole('button', { name: 'Email me a code' }).click();

  const code = await backend.readSignInCode(address);
  await expect(page.getByText(`${code} is your Quayside sign-in code`)).toBeVisible();
});

test('switches the framed phone to airplane mode from a wide window’s panel', async ({
  page,
  phone,
  chef,
}) => {
  await phone.open(chef);
  // Widening the window reloads the page as the workbench.
  await page.setViewportSize({ width: 1280, height: 900 });
  const app = page.getByTitle('Quayside', { exact: true }).contentFrame();
  await expect(app.getByText('No finds yet')).toBeVisible();

  await page.getByLabel('Network').selectOption('Airplane mode');

  await expect(app.getByText(/^Offline/)).toBeVisible();
});
