import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { expect, test } from './support/fixtures';
import { openScreenState } from './support/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

for (const state of SCREEN_STATES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${state.name} has no axe violation in the ${colorScheme} theme`, async ({ openApp }) => {
      const page = await openScreenState(openApp, state, { language: 'en', browser: { colorScheme } });

      expect(await listViolations(page)).toEqual([]);
    });
  }
}
