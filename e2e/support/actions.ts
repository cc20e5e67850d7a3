import { expect, type Locator, type Page } from '@playwright/test';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Chooses `date` in the date picker that is open. */
export async function pickDate(page: Page, date: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await dialog.locator('input[type=date]').fill(date);
  await dialog.getByRole('button', { name: 'Done' }).click();
  await expect(dialog).toBeHidden();
}

/** Opens the log form from the Species tab. `speciesName` is the displayed name, such as Talgoxe. */
export async function openLogForm(page: Page, speciesName: string): Promise<void> {
  await openTab(page, 'Species');
  await page.getByRole('searchbox', { name: 'Search species' }).fill(speciesName);
  await page.getByRole('button', { name: new RegExp(`^(Tick|Ticked. Log) ${speciesName}( again)?$`) }).click();
  await expect(page.getByRole('heading', { name: 'Log observation' })).toBeVisible();
}

export async function saveForm(page: Page): Promise<void> {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Logs one bird at the current location, today unless `date` is given. */
export async function logObservation(page: Page, speciesName: string, date?: string): Promise<void> {
  await openLogForm(page, speciesName);
  if (date) {
    await page.getByRole('radio', { name: 'Pick a date' }).click();
    await pickDate(page, date);
  }
  await saveForm(page);
}

/** A list's row on My Lists, which holds its "ticked / total". */
export function getListRow(page: Page, listName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${listName}`) });
}
