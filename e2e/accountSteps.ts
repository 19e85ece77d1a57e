import { expect, type Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

/** Scopes the button to one sheet, since the screen below often has another of that name. */
export async function pressInSheet(page: Page, title: string, name: string) {
  await page.getByRole('dialog', { name: title }).getByRole('button', { name }).click();
}

/** A sheet focuses its field once it has slid into view. */
async function fillSheetField(page: Page, name: string, text: string) {
  const field = page.getByRole('textbox', { name });
  await expect(field).toBeFocused();
  await field.fill(text);
}

export async function requestEmailCode(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(address);
  await pressButton(page, 'Email me a code');
}

export async function submitInviteCode(page: Page, inviteCode: string) {
  await fillSheetField(page, 'Invite code', inviteCode);
  await pressInSheet(page, 'Enter your invite code', 'Join fleet');
}

export async function submitFleetName(page: Page, name: string) {
  await fillSheetField(page, 'Fleet name', name);
  await pressInSheet(page, 'Name your fleet', 'Create fleet');
}

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

export async function openFleetSettings(page: Page) {
  await openSettings(page);
  await pressButton(page, /\d chefs?/);
}
