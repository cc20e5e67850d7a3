import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { expect, test } from './support/fixtures';
import { openScreenState } from './support/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The dark theme's `text` token, as the browser writes it. */
const DARK_TEXT_COLOR = 'rgb(241, 244, 248)';

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no axe violation in either theme`, async ({ openApp }) => {
    const page = await openScreenState(openApp, state, { language: 'en', browser: { colorScheme: 'light' } });

    const lightViolations = await listViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator(`[style*="color: ${DARK_TEXT_COLOR}"]`).first()).toBeAttached();
    const darkViolations = await listViolations(page);

    expect({ lightViolations, darkViolations }).toEqual({ lightViolations: [], darkViolations: [] });
  });
}
