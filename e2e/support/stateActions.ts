import type { Locator, Page } from '@playwright/test';

/** Scrolls `locator` to the top of its list, so that a screenshot shows what follows it. */
export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    // The margin clears a floating header.
    element.style.scrollMarginTop = '90px';
    element.scrollIntoView({ block: 'start' });
  });
}

/** Presses `control`, and waits until the sheet or dialog that it opens has come to rest. */
export async function openDialog(page: Page, control: Locator): Promise<void> {
  await control.click();
  await page.getByRole('dialog').getByRole('button').first().click({ trial: true });
}
