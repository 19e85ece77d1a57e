import { expect, type Page } from '@playwright/test';
import type { Phone } from './support/Phone';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Waits for the sheet to slide in, as a chef has to. */
export async function pressSheetButton(page: Page, name: string) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await expect(button).toBeInViewport();
  await button.click();
}

export async function openEditor(page: Page) {
  await getButton(page, 'New find').click();
  await expect(page.getByRole('heading', { name: 'New find' })).toBeVisible();
}

export async function takePhoto(phone: Phone, sampleName: string) {
  await getButton(phone.page, 'Take photo').click();
  await phone.takePhoto(sampleName);
}

/** Taps "Analyse photo" and answers the one-time consent question. */
export async function analyseWithConsent(page: Page) {
  await getButton(page, 'Analyse photo').click();
  await pressSheetButton(page, 'Allow');
}
