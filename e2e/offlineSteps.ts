import { expect, type Page } from '@playwright/test';
import { openSettings } from './accountSteps';
import { getButton, getInput, openEditor, takePhoto } from './editorActions';
import type { Phone } from './support/Phone';

/** Logs a produce find at the GPS position, starting from the Map. */
export async function logFind(phone: Phone, ingredient: string, sampleName?: string) {
  const { page } = phone;
  await openEditor(page);
  if (sampleName) {
    await takePhoto(phone, sampleName);
    await expect(getButton(page, 'Analyse photo')).toBeVisible();
  }
  await getInput(page, 'Ingredient').fill(ingredient);
  await page.getByRole('radio', { name: 'Produce' }).click();
  await getButton(page, 'Log find').click();
  await expect(getButton(page, 'Log find')).toBeHidden();
}

export async function openUploads(page: Page) {
  await openSettings(page);
  await getButton(page, /^Uploads/).click();
  await expect(page.getByRole('heading', { name: 'Uploads' })).toBeVisible();
}
