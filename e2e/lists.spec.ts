import { getListRow, logObservation, openTab, pickDate, saveForm } from './support/actions';
import { expect, test } from './support/fixtures';

test('Acceptance 5: five top-100 species and one other give 5 / 100', async ({ openApp }) => {
  const page = await openApp();
  for (const name of ['Talgoxe', 'Blåmes', 'Koltrast', 'Bofink', 'Rödhake', 'Härfågel'])
    await logObservation(page, name);

  await openTab(page, 'My Lists');

  await expect(getListRow(page, '100 most common')).toContainText('5 / 100');
  await expect(getListRow(page, 'Life list')).toContainText('6 / 620');
});

test('Acceptance 6: a trip list counts only the observations within its dates', async ({ openApp }) => {
  const page = await openApp({ path: '/lists' });
  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByLabel('Name').fill('Öland in May');
  await page.getByRole('button', { name: /^Start date/ }).click();
  await pickDate(page, '2026-05-01');
  await page.getByRole('button', { name: /^End date/ }).click();
  await pickDate(page, '2026-05-07');
  await saveForm(page);
  await logObservation(page, 'Talgoxe', '2026-05-03');
  await logObservation(page, 'Blåmes', '2026-05-10');

  await openTab(page, 'My Lists');

  await expect(getListRow(page, 'Öland in May')).toContainText('1 / 620');
  await getListRow(page, 'Öland in May').click();
  await expect(page.getByRole('button', { name: / · Ticked/ })).toHaveText([/^Talgoxe3 May/]);
});

test('Acceptance 10: Stats shows the empty state and no chart without data', async ({ openApp }) => {
  const page = await openApp();

  await openTab(page, 'Stats');

  await expect(page.getByText('Log your first observation to see statistics.')).toBeVisible();
  await expect(page.getByRole('img', { name: /Species/ })).toHaveCount(0);
});

test('a touch on a chart shows the value there', async ({ openApp }) => {
  const page = await openApp();
  await logObservation(page, 'Talgoxe', '2020-05-03');
  await logObservation(page, 'Blåmes', '2024-05-03');
  await openTab(page, 'Stats');

  await page.getByRole('img', { name: /^Species per year/ }).tap({ position: { x: 40, y: 80 } });

  await expect(page.getByText('2020: 1 species', { exact: true })).toBeVisible();
});

test('the introduction leads to past ticks, and the 100 most common take two taps', async ({ openApp }) => {
  const page = await openApp({ device: { skipsIntroduction: false } });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: /^Tick off what you have seen/ }).click();

  await page.getByRole('button', { name: 'Select the 100 most common' }).click();
  await page.getByRole('button', { name: 'Add 100 ticks' }).click();

  await openTab(page, 'My Lists');
  await expect(getListRow(page, '100 most common')).toContainText('100 / 100');
});
