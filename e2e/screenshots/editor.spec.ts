import {
  analyseWithConsent,
  getButton,
  getInput,
  openEditor,
  pressSheetButton,
  takePhoto,
} from '../editorActions';
import { expect, test } from '../support/screenshotFixtures';

const ANALYSIS_ROUTE = '**/api/photo-analyses';

test('text-only find', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await openEditor(page);
  await expect(getButton(page, /^Change location. Antibes/)).toBeVisible();
  await capture('opened', { withSmallScreen: true });

  await getButton(page, 'Log find').click();
  await capture('errors');

  await getInput(page, 'Ingredient').fill('Saffron');
  await page.getByRole('radio', { name: 'Spice' }).click();
  await getInput(page, 'Price amount').fill('1.234,5');
  await page.getByRole('checkbox', { name: 'per kg' }).click();
  await capture('price');

  await getButton(page, 'Currency: EUR').click();
  await capture('currencies');
  await page.getByRole('radio', { name: /US Dollar/ }).click();

  await getInput(page, 'Sourcing').fill('Ask at the back of the hall. '.repeat(36));
  await capture('longest-text');
  await getInput(page, 'Sourcing').fill('');

  await getButton(page, 'Close').click();
  await capture('leave');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Log find').click();
  await expect(getButton(page, 'Log another here')).toBeVisible();
  await capture('logged');
});

test('photo find', async ({ page, phone, seededFleet, capture }) => {
  await phone.open(seededFleet.alex);
  await openEditor(page);
  await takePhoto(phone, 'lemons');
  await getButton(page, /^Add a photo or video/).click();
  await capture('add-media');
  await getButton(page, 'Take photo').click();
  await phone.takePhoto('limes');
  await expect(getButton(page, 'Open photo 2')).toBeVisible();
  await capture('photos');

  await getButton(page, 'Analyse photo').click();
  await capture('consent');
  await getButton(page, 'Allow').click();
  await expect(page.getByText('Filled in from your photo')).toBeVisible();
  await capture('analysed', { withSmallScreen: true });

  await getButton(page, 'Open photo 2').click();
  await capture('photo-actions');
  await pressSheetButton(page, 'Remove');
  await expect(page.getByText('Photo removed')).toBeVisible();
  await capture('photo-removed');
});

test('analysis in progress, refused and limited', async ({
  page,
  phone,
  chef,
  backend,
  capture,
}) => {
  await phone.open(chef);
  await openEditor(page);
  await takePhoto(phone, 'lemons');
  await backend.setAiMode('timeout');
  await analyseWithConsent(page);
  await capture('analysing', { withSmallScreen: true });
  await getButton(page, 'Cancel analysis').click();

  await backend.setAiMode('refusal');
  await getButton(page, 'Analyse photo').click();
  await expect(page.getByText("Couldn't read this photo")).toBeVisible();
  await capture('analysis-failed');

  const retryAt = new Date(new Date().setUTCHours(24, 0, 0, 0)).toISOString();
  await page.route(ANALYSIS_ROUTE, route =>
    route.fulfill({ status: 429, json: { code: 'daily_limit_reached', message: '', retryAt } }),
  );
  await getButton(page, 'Try again').click();
  await expect(page.getByText("You've used today's photo analyses")).toBeVisible();
  await capture('analysis-limit');
});

test('suggestions beside the chef’s own entries', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await openEditor(page);
  await getInput(page, 'Ingredient').fill('Chillies');
  await getButton(page, 'Gallery').click();
  await phone.pickPhotos('chillies');
  await analyseWithConsent(page);
  await expect(getButton(page, 'Use the suggested ingredient')).toBeVisible();
  await capture('offered', { withSmallScreen: true });
});

test('consent on a small screen', async ({ page, phone, chef, capture }) => {
  await phone.setScreen('small');
  await phone.open(chef);
  await openEditor(page);
  await takePhoto(phone, 'lemons');
  await getButton(page, 'Analyse photo').click();
  await expect(getButton(page, 'Not now')).toBeInViewport({ ratio: 1 });
  await capture('consent-small');
});

test('no GPS fix', async ({ page, phone, chef, capture }) => {
  await phone.open(chef, { position: null });
  await openEditor(page);
  await getButton(page, 'Log find').click();
  await capture('no-fix');
});

test('offline with six photos', async ({ page, phone, chef, capture }) => {
  await phone.open(chef);
  await phone.setDevice({ network: 'airplane' });
  await openEditor(page);
  await getButton(page, 'Gallery').click();
  await phone.pickPhotos('tomatoes', 'sardines', 'cheese', 'bread', 'olives', 'garlic');
  await expect(getButton(page, 'Open photo 6')).toBeVisible();
  await capture('offline');
});

test('permissions denied', async ({ page, phone, chef, capture }) => {
  await phone.open(chef, { locationPermission: 'denied', cameraPermission: 'denied' });
  await openEditor(page);
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('permissions-denied');
});

test('editing a find that is then deleted', async ({ page, phone, chef, capture }) => {
  const find = await chef.createFind({
    photos: ['lemons'],
    priceAmount: '6.5',
    priceCurrency: 'EUR',
  });
  await phone.open(chef);
  await getButton(page, 'Menton lemons, Produce').click();
  await getButton(page, 'Open Menton lemons').click();
  await getButton(page, /^More/).click();
  await pressSheetButton(page, 'Edit');
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await capture('edit');

  await chef.http.delete(`/finds/${find.id}`);
  await phone.returnToForeground();
  await expect(getButton(page, 'Keep as a new find')).toBeVisible();
  await capture('deleted');
});
