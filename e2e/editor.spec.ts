import {
  analyseWithConsent,
  getButton,
  getInput,
  openEditor,
  pressSheetButton,
  takePhoto,
} from './editorActions';
import { expect, test } from './support/fixtures';

test('fills ingredient, category and notes from a photo of lemons, and keeps them editable', async ({
  page,
  phone,
  chef,
}) => {
  await phone.open(chef);
  await openEditor(page);
  await takePhoto(phone, 'lemons');

  await analyseWithConsent(page);

  await expect(getInput(page, 'Ingredient')).toHaveValue('Menton lemons');
  await expect(getInput(page, 'Quality')).toHaveValue(/unblemished skins/);
  await getInput(page, 'Ingredient').fill('Preserved lemons');
  await getInput(page, 'Quality').fill('Salted last spring.');
  await getButton(page, 'Category: Produce').click();
  await page.getByRole('radio', { name: 'Pantry' }).click();
  await getButton(page, 'Log find').click();
  await expect
    .poll(() => chef.listFinds())
    .toMatchObject([
      {
        ingredient: 'Preserved lemons',
        category: 'pantry',
        notesQuality: 'Salted last spring.',
        aiAssisted: false,
      },
    ]);
});

test('logs a photo find in four taps once consent is given', async ({ page, phone, chef }) => {
  await phone.open(chef);
  await openEditor(page);
  await takePhoto(phone, 'limes');
  await analyseWithConsent(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Close').click();
  await pressSheetButton(page, 'Discard');

  await getButton(page, 'New find').click();
  await takePhoto(phone, 'lemons');
  await getButton(page, 'Analyse photo').click();
  await expect(page.getByText('Filled in from your photo')).toBeVisible();
  await getButton(page, 'Log find').click();

  await expect(getButton(page, /^Menton lemons, Produce/)).toBeVisible();
  await expect
    .poll(() => chef.listFinds())
    .toMatchObject([
      { placeLabel: 'Antibes, France', aiAssisted: true, media: [{ uploadState: 'uploaded' }] },
    ]);
});

test('lets a second chef open a photo find from its pin', async ({
  page,
  phone,
  chef,
  secondChef,
  secondPhone,
}) => {
  await phone.open(chef);
  await openEditor(page);
  await takePhoto(phone, 'lemons');
  await analyseWithConsent(page);
  await expect(page.getByText('Filled in from your photo')).toBeVisible();
  await getButton(page, 'Log find').click();
  await expect.poll(() => secondChef.listFinds()).toHaveLength(1);

  await secondPhone.open(secondChef);
  await getButton(secondPhone.page, 'Menton lemons, Produce').click();
  await getButton(secondPhone.page, 'Open Menton lemons').click();

  await expect(secondPhone.page.getByText(/unblemished skins/)).toBeVisible();
});

test('analyses later a photo-only draft that survived a kill with the camera open', async ({
  page,
  phone,
  chef,
}) => {
  await phone.open(chef);
  await phone.setDevice({ network: 'airplane' });
  await openEditor(page);
  await takePhoto(phone, 'lemons');
  await getButton(page, /^Add a photo or video/).click();
  await pressSheetButton(page, 'Take photo');
  await expect(page.getByRole('dialog', { name: 'Camera' })).toBeVisible();

  await phone.restart();
  await phone.setDevice({ network: 'online' });
  await page.getByRole('tab', { name: 'Logbook' }).click();
  await page.getByRole('tab', { name: 'My finds' }).click();
  await getButton(page, /^Unnamed find/).click();
  await analyseWithConsent(page);

  await expect(getInput(page, 'Ingredient')).toHaveValue('Menton lemons');
});

test('shows the spice icon on the pin of a text-only find placed with the picker', async ({
  page,
  phone,
  chef,
}) => {
  await phone.open(chef);
  await openEditor(page);
  await getInput(page, 'Ingredient').fill('Saffron');
  await page.getByRole('radio', { name: 'Spice' }).click();
  await getButton(page, /^Change location/).click();
  await page
    .getByTestId('map')
    .last()
    .click({ position: { x: 120, y: 300 } });
  await getButton(page, 'Use this location').click();
  await expect(getButton(page, /Pinned on the map/)).toBeVisible();

  await getButton(page, 'Log find').click();

  await expect(getButton(page, 'Saffron, Spice').getByTestId('category-icon-spice')).toBeVisible();
});

test('disables GPS and finds an address when location permission is denied', async ({
  page,
  phone,
  chef,
}) => {
  await phone.open(chef, { locationPermission: 'denied' });
  await openEditor(page);

  await getButton(page, /^Choose location. Location access is off/).click();

  await expect(getButton(page, 'Use GPS')).toBeDisabled();
  await page.getByRole('searchbox', { name: 'Town, port or address' }).fill('Papeete');
  await getButton(page, /^Papeete/)
    .first()
    .click();
  await getButton(page, 'Use this location').click();
  await expect(getButton(page, /^Change location. Papeete/)).toBeVisible();
  await expect(getButton(page, 'Currency: XPF')).toBeVisible();
});
