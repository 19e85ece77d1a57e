import type { Page } from '@playwright/test';

export async function openLogbook(page: Page) {
  await page.getByRole('tab', { name: 'Logbook' }).click();
}

export async function searchLogbook(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search ingredient, supplier or notes' }).fill(query);
}

export function getLogbookRows(page: Page) {
  return page.getByTestId('logbook-list').getByRole('button');
}

/** Opens Find detail from the Logbook, for a find that is among the first rows of My finds. */
export async function openOwnFind(page: Page, ingredient: string) {
  await openLogbook(page);
  await getLogbookRows(page).filter({ hasText: ingredient }).click();
}

/** Opens Find detail from the Map, for a find whose pin is in view and not in a cluster. */
export async function openFindFromMap(page: Page, ingredient: string) {
  await page.getByRole('button', { name: `${ingredient}, ` }).click();
  await page.getByRole('button', { name: `Open ${ingredient}` }).click();
}
